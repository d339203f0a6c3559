import { NewElementPicker } from '@/components/editor/NewElementPicker';
import { useOpenNewElement } from '@/components/editor/useOpenNewElement';
import { createItem } from '@/core/mod/item/itemEdits';
import { QUEST_ITEM_TYPES, TOOL_TYPES } from '@/core/mod/item/itemSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { createSpriteCatalog } from './createSpriteCatalog';

type NewItemPickerProps = { category: keyof typeof ITEM_TYPES_BY_CATEGORY; modId?: string };

const ITEM_TYPES_BY_CATEGORY = {
    weapon: ['sword', ...TOOL_TYPES, 'shield'],
    questItem: QUEST_ITEM_TYPES,
    food: ['food'],
} as const;

export function NewItemPicker({ category, modId }: NewItemPickerProps) {
    const translate = useTranslate();
    const openNewElement = useOpenNewElement(modId);

    return (
        <NewElementPicker
            title={translate(`category.${category}`)}
            catalog={createSpriteCatalog(ITEM_TYPES_BY_CATEGORY[category], translate)}
            onSelect={({ itemType, spriteId }) =>
                openNewElement((context) => [createItem(itemType, spriteId, context)])
            }
        />
    );
}
