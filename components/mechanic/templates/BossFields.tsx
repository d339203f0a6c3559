import { range } from 'es-toolkit/math/range';
import Layers from 'lucide-react-native/icons/layers';
import Users from 'lucide-react-native/icons/users';

import { FormField } from '@/components/editor/EditorForm';
import { HealthSlider } from '@/components/editor/HealthSlider';
import { accentColors } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import { MAX_PHASE_COUNT, MINIONS_PER_PHASE_RANGE } from '@/core/mod/mechanic/mechanicSchema';
import { isMob } from '@/core/mod/mob/isMob';
import { findModMob } from '@/core/mod/mob/mobReference';
import { useEditElement } from '@/hooks/mutations/useEditElement';

import { IconSlider } from '../fields/IconSlider';
import { MobField } from '../fields/MobField';
import { RewardField } from '../fields/RewardField';
import { RoleMobField } from '../fields/RoleMobField';
import { SegmentedNumberField } from '../fields/SegmentedNumberField';
import { useEditMechanic, type MechanicProps } from '../useEditMechanic';

export function BossFields({ mechanic }: MechanicProps<'necromancer'>) {
    const mod = useOpenMod();
    const { setFields } = useEditMechanic(mechanic);
    const { setFields: setMobFields } = useEditElement(mod.id, mechanic.mob.id, isMob);
    const mob = findModMob(mechanic.mob, mod);

    return (
        <>
            <RoleMobField mechanic={mechanic} />
            {mob && (
                <HealthSlider value={mob.healthHearts} onChange={(healthHearts) => setMobFields({ healthHearts })} />
            )}
            <FormField name="phaseCount">
                <SegmentedNumberField
                    labelId="mechanic.necromancer.phaseCount"
                    icon={Layers}
                    color={accentColors.purple}
                    values={range(1, MAX_PHASE_COUNT + 1)}
                    value={mechanic.phaseCount}
                    onChange={(phaseCount) => setFields({ phaseCount })}
                />
            </FormField>
            <IconSlider
                labelId="mechanic.necromancer.minionsPerPhase"
                icon={Users}
                color={accentColors.green}
                range={MINIONS_PER_PHASE_RANGE}
                value={mechanic.minionsPerPhase}
                onChange={(minionsPerPhase) => setFields({ minionsPerPhase })}
            />
            <MobField
                name="minion"
                subtitleId="mechanic.necromancer.minion"
                mob={mechanic.minion}
                onChange={(minion) => setFields({ minion })}
            />
            <RewardField mechanic={mechanic} />
        </>
    );
}
