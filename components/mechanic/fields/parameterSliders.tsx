import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Flame from 'lucide-react-native/icons/flame';
import Radar from 'lucide-react-native/icons/radar';
import Timer from 'lucide-react-native/icons/timer';

import { accentColors } from '@/components/ui/theme';
import { BURN_SECONDS_RANGE, RADIUS_BLOCKS_RANGE } from '@/core/mod/mechanic/ruleSchema';
import type { NumberRange } from '@/core/mod/numberRange';

import { IconSlider } from './IconSlider';

type SliderProps = { value: number; onChange: (value: number) => void };
type RangedSliderProps = SliderProps & { range: NumberRange };

export function BurnTimeSlider(props: SliderProps) {
    return (
        <IconSlider
            labelId="mechanic.burnTime"
            valueId="mechanic.seconds"
            icon={Flame}
            color={accentColors.orange}
            range={BURN_SECONDS_RANGE}
            {...props}
        />
    );
}

export function RadiusSlider(props: SliderProps) {
    return (
        <IconSlider
            labelId="mechanic.radius"
            valueId="mechanic.blocks"
            icon={Radar}
            color={accentColors.green}
            range={RADIUS_BLOCKS_RANGE}
            {...props}
        />
    );
}

export function CooldownSlider(props: RangedSliderProps) {
    return (
        <IconSlider
            labelId="mechanic.cooldown"
            valueId="mechanic.seconds"
            icon={BatteryCharging}
            color={accentColors.orange}
            {...props}
        />
    );
}

export function DurationSlider(props: RangedSliderProps) {
    return (
        <IconSlider
            labelId="effectField.duration"
            valueId="mechanic.seconds"
            icon={Timer}
            color={accentColors.blue}
            {...props}
        />
    );
}
