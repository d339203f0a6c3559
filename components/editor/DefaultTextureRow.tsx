import { useState } from 'react';

import type { Catalog } from '@/components/common/CatalogBrowser';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { showUndoToast } from '@/components/ui/toasts';
import { useTranslate } from '@/hooks/useTranslate';
import { CatalogSheet } from '@/sheets/CatalogSheet';
import { ConfirmSheet } from '@/sheets/ConfirmSheet';

import { PictureTile, TILE_PICTURE_SIZE } from './PictureTile';

type DefaultTextureRowProps<Value> = {
    catalog: Catalog<Value>;
    selectedKey: string;
    /** Asks before a change, because the change replaces that texture. */
    hasTexture: boolean;
    onChange: (value: Value) => void;
    /** Restores what the element had when this prop was rendered. */
    onUndo: () => void;
};

/** Shows an element's default texture, and opens a picker to start again from another one. */
export function DefaultTextureRow<Value>({
    catalog,
    selectedKey,
    hasTexture,
    onChange,
    onUndo,
}: DefaultTextureRowProps<Value>) {
    const translate = useTranslate();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const [unconfirmedValue, setUnconfirmedValue] = useState<Value | null>(null);
    const selectedEntry = catalog.entries.find(({ key }) => key === selectedKey);

    function applyChange(value: Value): void {
        onChange(value);
        showUndoToast(translate('defaultTexture.changed'), onUndo);
    }

    return (
        <>
            <RowGroup>
                <ListRow
                    title={translate('defaultTexture.label')}
                    subtitle={selectedEntry?.label}
                    leading={<PictureTile>{selectedEntry?.renderImage(TILE_PICTURE_SIZE)}</PictureTile>}
                    onPress={() => setIsPickerOpen(true)}
                />
            </RowGroup>
            {isPickerOpen && (
                <CatalogSheet
                    title={translate('defaultTexture.pickerTitle')}
                    catalog={catalog}
                    selectedKey={selectedKey}
                    onSelect={hasTexture ? setUnconfirmedValue : applyChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
            {unconfirmedValue !== null && (
                <ConfirmSheet
                    title={translate('defaultTexture.change.title')}
                    description={translate('defaultTexture.change.description')}
                    confirmLabel={translate('defaultTexture.change.confirm')}
                    onConfirm={() => applyChange(unconfirmedValue)}
                    onClose={() => setUnconfirmedValue(null)}
                />
            )}
        </>
    );
}
