import Apple from 'lucide-react-native/icons/apple';
import Bomb from 'lucide-react-native/icons/bomb';
import BowArrow from 'lucide-react-native/icons/bow-arrow';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flame from 'lucide-react-native/icons/flame';
import FlaskRound from 'lucide-react-native/icons/flask-round';
import Footprints from 'lucide-react-native/icons/footprints';
import Gift from 'lucide-react-native/icons/gift';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Music from 'lucide-react-native/icons/music';
import Orbit from 'lucide-react-native/icons/orbit';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import Skull from 'lucide-react-native/icons/skull';
import Swords from 'lucide-react-native/icons/swords';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import Zap from 'lucide-react-native/icons/zap';

import type { ColoredIcon } from '@/components/ui/IconTile';
import { accentColors } from '@/components/ui/theme';
import type { ActionType, TriggerEvent } from '@/core/mod/mechanic/ruleSchema';

export const TRIGGER_ICONS: Record<TriggerEvent, ColoredIcon> = {
    itemUsed: { icon: WandSparkles, color: accentColors.purple },
    mobHit: { icon: Swords, color: accentColors.orange },
    foodEaten: { icon: Apple, color: accentColors.red },
    mobDefeated: { icon: Skull, color: accentColors.green },
    blockSteppedOn: { icon: Footprints, color: accentColors.blue },
    blockBroken: { icon: Pickaxe, color: accentColors.orange },
    playerJoined: { icon: DoorOpen, color: accentColors.green },
};

export const ACTION_ICONS: Record<ActionType, ColoredIcon> = {
    effect: { icon: FlaskRound, color: accentColors.purple },
    lightning: { icon: Zap, color: accentColors.orange },
    explosion: { icon: Bomb, color: accentColors.red },
    summon: { icon: PawPrint, color: accentColors.green },
    give: { icon: Gift, color: accentColors.blue },
    message: { icon: MessageSquareText, color: accentColors.purple },
    sound: { icon: Music, color: accentColors.green },
    projectile: { icon: BowArrow, color: accentColors.orange },
    teleport: { icon: Orbit, color: accentColors.blue },
    ignite: { icon: Flame, color: accentColors.red },
};
