import { showUndoToast } from '@/components/ui/toasts';
import type { MechanicOf, MechanicTemplate } from '@/core/mod/mechanic/mechanicSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { useEditMechanic } from './useEditMechanic';

/**
 * Returns a function that removes an entry from the list that `getEntries` selects, and offers Undo.
 * Undo keeps the edits made since, and does nothing if the list has reached `maxCount` again.
 */
export function useRemoveEntry<Template extends MechanicTemplate, Entry>(
    mechanic: MechanicOf<Template> & { id: string; template: Template },
    getEntries: (mechanic: MechanicOf<Template>) => Entry[],
    maxCount: number,
): (index: number, name: string) => void {
    const translate = useTranslate();
    const { editElement } = useEditMechanic<Template>(mechanic);

    return (index, name) => {
        const entry = getEntries(mechanic)[index];
        editElement((draft) => getEntries(draft).splice(index, 1));
        showUndoToast(translate('common.deleted', { name }), () =>
            editElement((draft) => {
                const entries = getEntries(draft);
                if (entries.length < maxCount) entries.splice(index, 0, entry);
            }),
        );
    };
}
