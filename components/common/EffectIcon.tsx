import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Feather from 'lucide-react-native/icons/feather';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import FlaskRound from 'lucide-react-native/icons/flask-round';
import Ghost from 'lucide-react-native/icons/ghost';
import Heart from 'lucide-react-native/icons/heart';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import HeartPlus from 'lucide-react-native/icons/heart-plus';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Shield from 'lucide-react-native/icons/shield';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Skull from 'lucide-react-native/icons/skull';
import Snail from 'lucide-react-native/icons/snail';
import Tornado from 'lucide-react-native/icons/tornado';
import Zap from 'lucide-react-native/icons/zap';

import type { IconSource } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { accentColors } from '@/components/ui/theme';
import type { EffectId } from '@/core/mod/effectSchema';

type EffectIconProps = { effectId: EffectId; size: number };

const EFFECT_ICONS: Record<EffectId, [icon: IconSource, color: string]> = {
    speed: [Zap, accentColors.blue],
    jump_boost: [Rabbit, accentColors.green],
    strength: [BicepsFlexed, accentColors.orange],
    regeneration: [HeartPulse, accentColors.red],
    instant_health: [Heart, accentColors.red],
    absorption: [ShieldPlus, accentColors.orange],
    health_boost: [HeartPlus, accentColors.red],
    resistance: [Shield, accentColors.purple],
    fire_resistance: [Flame, accentColors.orange],
    water_breathing: [Fish, accentColors.blue],
    night_vision: [Eye, accentColors.green],
    invisibility: [Ghost, accentColors.purple],
    haste: [Pickaxe, accentColors.orange],
    slow_falling: [Feather, accentColors.blue],
    levitation: [ArrowUpFromLine, accentColors.purple],
    slowness: [Snail, accentColors.blue],
    weakness: [BatteryLow, accentColors.red],
    mining_fatigue: [Hourglass, accentColors.orange],
    hunger: [Drumstick, accentColors.green],
    nausea: [Tornado, accentColors.green],
    blindness: [EyeOff, accentColors.purple],
    darkness: [Moon, accentColors.blue],
    poison: [FlaskRound, accentColors.green],
    wither: [Skull, accentColors.purple],
    instant_damage: [HeartCrack, accentColors.red],
};

export function EffectIcon({ effectId, size }: EffectIconProps) {
    const [icon, color] = EFFECT_ICONS[effectId];

    return <IconTile icon={icon} color={color} size={size} />;
}
