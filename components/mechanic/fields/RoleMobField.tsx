import Plus from 'lucide-react-native/icons/plus';

import { FormField } from '@/components/editor/EditorForm';
import { Button } from '@/components/ui/Button';
import { useOpenMod } from '@/context/OpenModContext';
import { addRoleMob } from '@/core/mod/mechanic/roleMob';
import { isMob } from '@/core/mod/mob/isMob';
import { findModMob } from '@/core/mod/mob/mobReference';
import { MAX_ELEMENT_COUNT } from '@/core/mod/modSchema';
import { useEditMod } from '@/hooks/mutations/useEditMod';
import { useTranslate } from '@/hooks/useTranslate';

import { useEditMechanic, type MechanicProps } from '../useEditMechanic';
import { MobField } from './MobField';

/** Picks the boss or the trader among the mod's mobs. If its mob was deleted, it also offers a new one. */
export function RoleMobField({ mechanic }: MechanicProps<'necromancer' | 'trader'>) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const editMod = useEditMod(mod.id);
    const { setFields } = useEditMechanic(mechanic);
    const addButton = !findModMob(mechanic.mob, mod) && (
        <Button
            label={translate(`mechanic.${mechanic.template}.addMob`)}
            icon={Plus}
            isDisabled={mod.elements.length >= MAX_ELEMENT_COUNT}
            onPress={() => editMod((draft, context) => addRoleMob(draft, mechanic.id, context))}
        />
    );

    if (!mod.elements.some(isMob)) return <FormField name="mob">{addButton}</FormField>;
    return (
        <>
            <MobField
                isModOnly
                name="mob"
                subtitleId={`mechanic.${mechanic.template}.mob`}
                mob={mechanic.mob}
                onChange={(mob) => setFields({ mob })}
            />
            {addButton}
        </>
    );
}
