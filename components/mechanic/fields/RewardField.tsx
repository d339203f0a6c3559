import { FormField } from '@/components/editor/EditorForm';

import { useEditMechanic, type MechanicProps } from '../useEditMechanic';
import { StackField } from './StackField';

export function RewardField({ mechanic }: MechanicProps<'necromancer' | 'shards' | 'nightWaves' | 'hunt'>) {
    const { setFields } = useEditMechanic(mechanic);

    return (
        <FormField name="reward">
            <StackField
                subtitleId="mechanic.reward"
                stack={mechanic.reward}
                onChange={(reward) => setFields({ reward })}
            />
        </FormField>
    );
}
