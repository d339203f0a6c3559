import Crown from 'lucide-react-native/icons/crown';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useOpenMod } from '@/context/OpenModContext';
import { insertElement } from '@/core/mod/elementEdits';
import { MAX_ELEMENT_COUNT } from '@/core/mod/modSchema';
import type { Reference } from '@/core/mod/reference';
import { BOSS_ELEMENT_COUNT, createBoss } from '@/core/mod/structure/createBoss';
import { useEditMod } from '@/hooks/mutations/useEditMod';
import { useEditContext } from '@/hooks/useEditContext';
import { useTranslate } from '@/hooks/useTranslate';

type AddBossButtonProps = { onAdd: (mob: Reference) => void };

/** Adds the elements of a new boss to the mod, then reports its mob. */
export function AddBossButton({ onAdd }: AddBossButtonProps) {
    const translate = useTranslate();
    const context = useEditContext();
    const mod = useOpenMod();
    const editMod = useEditMod(mod.id);
    const isModFull = mod.elements.length + BOSS_ELEMENT_COUNT > MAX_ELEMENT_COUNT;

    function addBoss(): void {
        const boss = createBoss(context);
        editMod((draft) => boss.elements.forEach((element) => insertElement(draft, element)));
        onAdd(boss.mob);
    }

    return (
        <>
            <Button
                label={translate('structure.resident.addBoss')}
                icon={Crown}
                isDisabled={isModFull}
                onPress={addBoss}
            />
            {isModFull && <Notice tone="info" text={translate('mod.elements.limit', { max: MAX_ELEMENT_COUNT })} />}
        </>
    );
}
