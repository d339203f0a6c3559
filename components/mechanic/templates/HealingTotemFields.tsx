import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { accentColors } from '@/components/ui/theme';
import { TOTEM_HEALING_LEVEL_RANGE, TOTEM_HEALING_SECONDS_RANGE } from '@/core/mod/mechanic/mechanicSchema';
import { ITEM_USE_COOLDOWN_SECONDS_RANGE } from '@/core/mod/mechanic/ruleSchema';

import { IconSlider } from '../fields/IconSlider';
import { ItemField } from '../fields/ItemField';
import { CooldownSlider, DurationSlider, RadiusSlider } from '../fields/parameterSliders';
import { useEditMechanic, type MechanicProps } from '../useEditMechanic';

export function HealingTotemFields({ mechanic }: MechanicProps<'healingTotem'>) {
    const { setFields } = useEditMechanic(mechanic);

    return (
        <>
            <ItemField
                name="item"
                subtitleId="mechanic.healingTotem.item"
                item={mechanic.item}
                onChange={(item) => setFields({ item })}
            />
            <IconSlider
                labelId="mechanic.healingTotem.healingLevel"
                valueId="mechanic.level"
                icon={HeartPulse}
                color={accentColors.red}
                range={TOTEM_HEALING_LEVEL_RANGE}
                value={mechanic.healingLevel}
                onChange={(healingLevel) => setFields({ healingLevel })}
            />
            <DurationSlider
                range={TOTEM_HEALING_SECONDS_RANGE}
                value={mechanic.healingSeconds}
                onChange={(healingSeconds) => setFields({ healingSeconds })}
            />
            <RadiusSlider value={mechanic.radiusBlocks} onChange={(radiusBlocks) => setFields({ radiusBlocks })} />
            <CooldownSlider
                range={ITEM_USE_COOLDOWN_SECONDS_RANGE}
                value={mechanic.cooldownSeconds}
                onChange={(cooldownSeconds) => setFields({ cooldownSeconds })}
            />
        </>
    );
}
