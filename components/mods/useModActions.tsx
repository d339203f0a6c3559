import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactNode } from 'react';

import { showToast, showUndoToast } from '@/components/ui/toasts';
import type { Mod } from '@/core/mod/modSchema';
import { useDeleteMod } from '@/hooks/mutations/useDeleteMod';
import { useDuplicateMod } from '@/hooks/mutations/useDuplicateMod';
import { useTranslate } from '@/hooks/useTranslate';
import { StorageFullError } from '@/services/FileStore';
import { ConfirmSheet } from '@/sheets/ConfirmSheet';
import { MenuSheet, type MenuItem } from '@/sheets/MenuSheet';
import { ModDetailsSheet } from '@/sheets/ModDetailsSheet';

type ModSheetName = 'menu' | 'details' | 'delete';
type NamedMod = Pick<Mod, 'id' | 'name'>;

type ModActions = {
    openModSheet: (sheetName: ModSheetName, mod: NamedMod) => void;
    /** The open sheet. Render it outside any list row, because a row unmounts when its mod is deleted. */
    modSheet: ReactNode;
};

/**
 * Renaming, duplicating and deleting a mod. `onDelete` is called just before a deletion, and `extraMenuItems` come
 * first in the menu.
 */
export function useModActions(onDelete?: () => void, extraMenuItems: MenuItem[] = []): ModActions {
    const translate = useTranslate();
    const { mutateAsync: duplicateMod } = useDuplicateMod();
    const { mutateAsync: deleteMod } = useDeleteMod();
    const [openSheet, setOpenSheet] = useState<{ sheetName: ModSheetName; mod: NamedMod } | null>(null);

    const openModSheet = useCallback((sheetName: ModSheetName, mod: NamedMod) => setOpenSheet({ sheetName, mod }), []);
    const closeSheet = () => setOpenSheet(null);

    function showFailure(error: unknown): void {
        showToast(translate(error instanceof StorageFullError ? 'failure.storageFull' : 'failure.action'), 'error');
    }

    function handleDuplicate({ id, name }: NamedMod): void {
        duplicateMod(id).then(() => showToast(translate('common.duplicated', { name })), showFailure);
    }

    function handleDelete({ id, name }: NamedMod): void {
        onDelete?.();
        deleteMod(id).then((undoDeletion) => {
            showUndoToast(translate('common.deleted', { name }), () => void undoDeletion().catch(showFailure));
        }, showFailure);
    }

    function listMenuItems(mod: NamedMod): MenuItem[] {
        return [
            ...extraMenuItems,
            { label: translate('common.rename'), icon: Pencil, onSelect: () => openModSheet('details', mod) },
            { label: translate('common.duplicate'), icon: Copy, onSelect: () => handleDuplicate(mod) },
            {
                label: translate('common.delete'),
                icon: Trash,
                isDestructive: true,
                onSelect: () => openModSheet('delete', mod),
            },
        ];
    }

    function renderSheet(sheetName: ModSheetName, mod: NamedMod) {
        switch (sheetName) {
            case 'menu':
                return <MenuSheet title={mod.name} items={listMenuItems(mod)} onClose={closeSheet} />;
            case 'details':
                return <ModDetailsSheet modId={mod.id} onClose={closeSheet} />;
            case 'delete':
                return (
                    <ConfirmSheet
                        isDestructive
                        title={translate('mod.delete.title', { name: mod.name })}
                        description={translate('mod.delete.description')}
                        confirmLabel={translate('mod.delete.confirm')}
                        onConfirm={() => handleDelete(mod)}
                        onClose={closeSheet}
                    />
                );
        }
    }

    return { openModSheet, modSheet: openSheet && renderSheet(openSheet.sheetName, openSheet.mod) };
}
