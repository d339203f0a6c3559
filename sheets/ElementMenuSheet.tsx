import { setStringAsync } from 'expo-clipboard';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';

import { showToast, showUndoToast } from '@/components/ui/toasts';
import { useOpenMod } from '@/context/OpenModContext';
import { duplicateElement, moveElement, removeElement } from '@/core/mod/elementEdits';
import type { ModElement } from '@/core/mod/elementSchema';
import { getNamespace, listElementNames } from '@/core/mod/identifiers';
import { listReferrers } from '@/core/mod/listReferrers';
import { MAX_ELEMENT_COUNT } from '@/core/mod/modSchema';
import { useEditMod } from '@/hooks/mutations/useEditMod';
import { useModDrafts } from '@/hooks/mutations/useModDrafts';
import { useTranslate } from '@/hooks/useTranslate';

import { ElementInUseSheet } from './ElementInUseSheet';
import { MenuSheet, type MenuItem } from './MenuSheet';

type ElementMenuSheetProps = {
    element: ModElement;
    /** Offers to move the element, which makes sense only beside the list. */
    canReorder?: boolean;
    /** Called just before the element is deleted. */
    onDelete?: () => void;
    onClose: () => void;
};

export function ElementMenuSheet({ element, canReorder, onDelete, onClose }: ElementMenuSheetProps) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const editMod = useEditMod(mod.id);
    const { findDraft } = useModDrafts();
    const index = mod.elements.findIndex(({ id }) => id === element.id);
    const name = element.displayName;
    const referrers = listReferrers(mod, element.id);
    const [step, setStep] = useState<'menu' | 'confirmation' | 'closed'>('menu');

    // The menu closes before its action runs, and the action may still open the confirmation.
    useEffect(() => {
        if (step === 'closed') onClose();
    }, [step, onClose]);

    function handleDuplicate(): void {
        editMod((draft, { generateId }) => duplicateElement(draft, element.id, generateId()));
        showToast(translate('common.duplicated', { name }));
    }

    async function copyIdentifier(): Promise<void> {
        const identifier = `${getNamespace(mod)}:${listElementNames(mod)[index]}`;
        const isCopied = await setStringAsync(identifier).catch(() => false);
        if (isCopied) showToast(translate('element.identifierCopied', { identifier }));
        else showToast(translate('failure.action'), 'error');
    }

    function handleDelete(): void {
        onDelete?.();
        editMod((draft) => removeElement(draft, element.id));
        showUndoToast(translate('common.deleted', { name }), undoDeletion);
    }

    // The mod can fill up while Undo is offered, and the schema rejects a mod above the limit.
    function undoDeletion(): void {
        const isFull = findDraft(mod.id)?.elements.length === MAX_ELEMENT_COUNT;
        if (isFull) showToast(translate('mod.elements.limit', { max: MAX_ELEMENT_COUNT }), 'error');
        else editMod((draft) => draft.elements.splice(index, 0, element));
    }

    const moveBy = (indexOffset: number) => editMod((draft) => moveElement(draft, element.id, indexOffset));
    const reorderItems: MenuItem[] = [
        { label: translate('element.moveUp'), icon: ArrowUp, isDisabled: index === 0, onSelect: () => moveBy(-1) },
        {
            label: translate('element.moveDown'),
            icon: ArrowDown,
            isDisabled: index === mod.elements.length - 1,
            onSelect: () => moveBy(1),
        },
    ];
    const items: MenuItem[] = [
        {
            label: translate('common.duplicate'),
            icon: Copy,
            isDisabled: mod.elements.length >= MAX_ELEMENT_COUNT,
            onSelect: handleDuplicate,
        },
        ...(canReorder && mod.elements.length > 1 ? reorderItems : []),
        { label: translate('element.copyIdentifier'), icon: ClipboardCopy, onSelect: () => void copyIdentifier() },
        {
            label: translate('common.delete'),
            icon: Trash,
            isDestructive: true,
            onSelect: referrers.length > 0 ? () => setStep('confirmation') : handleDelete,
        },
    ];

    if (step === 'confirmation') {
        return <ElementInUseSheet name={name} referrers={referrers} onDelete={handleDelete} onClose={onClose} />;
    }
    return <MenuSheet title={name} items={items} onClose={() => setStep('closed')} />;
}
