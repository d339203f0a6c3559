import { useState, type ReactNode } from 'react';

import { ItemImage } from '@/components/common/ItemImage';
import type { ItemFilter } from '@/components/common/useItemCatalog';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Reference } from '@/core/mod/reference';
import { useItemName } from '@/hooks/useItemName';
import { useTranslate } from '@/hooks/useTranslate';
import { ItemPickerSheet } from '@/sheets/ItemPickerSheet';

type ItemRowProps = {
    item: Reference;
    /** What the item is for. */
    subtitle: string;
    /** Limits what the picker offers. */
    filter?: ItemFilter;
    trailing?: ReactNode;
    onChange: (item: Reference) => void;
};

/** Shows an item, and opens the item picker to replace it. */
export function ItemRow({ item, subtitle, filter, trailing, onChange }: ItemRowProps) {
    const translate = useTranslate();
    const itemName = useItemName(item);
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    return (
        <>
            <RowGroup>
                <ListRow
                    title={itemName}
                    subtitle={subtitle}
                    leading={<ItemImage item={item} size={48} />}
                    trailing={trailing}
                    onPress={() => setIsPickerOpen(true)}
                />
            </RowGroup>
            {isPickerOpen && (
                <ItemPickerSheet
                    title={translate('itemPicker.title')}
                    filter={filter}
                    selectedKey={item.id}
                    onSelect={onChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
