import { range } from 'es-toolkit/math/range';
import HeartPlus from 'lucide-react-native/icons/heart-plus';

import { EffectRow } from '@/components/editor/EffectRow';
import { accentColors } from '@/components/ui/theme';
import { HEARTS_PER_HEALING_LEVEL } from '@/core/mod/mechanic/describeMechanic';
import { BLADE_HEALING_LEVEL_RANGE, CURSE_SECONDS_RANGE } from '@/core/mod/mechanic/mechanicSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { DurationSlider } from '../fields/parameterSliders';
import { SegmentedNumberField } from '../fields/SegmentedNumberField';
import { WeaponField } from '../fields/WeaponField';
import { useEditMechanic, type MechanicProps } from '../useEditMechanic';

const HEALED_HEARTS = range(BLADE_HEALING_LEVEL_RANGE.max + 1).map((level) => level * HEARTS_PER_HEALING_LEVEL);

export function CursedBladeFields({ mechanic }: MechanicProps<'cursedBlade'>) {
    const translate = useTranslate();
    const { setFields } = useEditMechanic(mechanic);

    return (
        <>
            <WeaponField mechanic={mechanic} />
            <EffectRow
                effectId={mechanic.victimEffectId}
                subtitle={translate('mechanic.cursedBlade.victimEffect')}
                onChange={(victimEffectId) => setFields({ victimEffectId })}
            />
            <EffectRow
                effectId={mechanic.wielderEffectId}
                subtitle={translate('mechanic.cursedBlade.wielderEffect')}
                onChange={(wielderEffectId) => setFields({ wielderEffectId })}
            />
            <DurationSlider
                range={CURSE_SECONDS_RANGE}
                value={mechanic.curseSeconds}
                onChange={(curseSeconds) => setFields({ curseSeconds })}
            />
            <SegmentedNumberField
                labelId="mechanic.cursedBlade.healing"
                icon={HeartPlus}
                color={accentColors.red}
                values={HEALED_HEARTS}
                value={HEALED_HEARTS[mechanic.healingLevel]}
                onChange={(hearts) => setFields({ healingLevel: HEALED_HEARTS.indexOf(hearts) })}
            />
        </>
    );
}
