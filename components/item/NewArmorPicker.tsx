import { ARMOR_IMAGES } from '@/assets/generated/armorImages';
import type { Catalog } from '@/components/common/CatalogBrowser';
import { NewElementPicker } from '@/components/editor/NewElementPicker';
import { useOpenNewElement } from '@/components/editor/useOpenNewElement';
import { SquareImage } from '@/components/ui/SquareImage';
import { listItemSpriteIds, type ArmorSetId } from '@/core/catalog/defaultTextures/itemSpriteIds';
import { createArmorSet, createItem } from '@/core/mod/item/itemEdits';
import { ARMOR_TYPES } from '@/core/mod/item/itemSchema';
import type { Translate } from '@/core/text/message';
import { useTranslate } from '@/hooks/useTranslate';

import { createSpriteCatalog, type SpriteChoice } from './createSpriteCatalog';

type NewArmorPickerProps = { modId?: string };

type ArmorChoice = SpriteChoice | { setId: ArmorSetId };

export function NewArmorPicker({ modId }: NewArmorPickerProps) {
    const translate = useTranslate();
    const openNewElement = useOpenNewElement(modId);

    function handleSelect(choice: ArmorChoice): void {
        if ('setId' in choice) {
            openNewElement((context) => createArmorSet(choice.setId, context), translate(`armorSet.${choice.setId}`));
        } else {
            openNewElement((context) => [createItem(choice.itemType, choice.spriteId, context)]);
        }
    }

    return (
        <NewElementPicker
            title={translate('category.armor')}
            catalog={createArmorCatalog(translate)}
            onSelect={handleSelect}
        />
    );
}

function createArmorCatalog(translate: Translate): Catalog<ArmorChoice> {
    const pieces = createSpriteCatalog(ARMOR_TYPES, translate);
    const setEntries = listItemSpriteIds('helmet').map((setId) => ({
        key: setId,
        value: { setId },
        label: translate(`armorSet.${setId}`),
        keywords: translate('armorSet.category'),
        categories: ['set'],
        renderImage: (size: number) => <SquareImage source={ARMOR_IMAGES[setId]} size={size} />,
    }));
    return {
        searchLabel: pieces.searchLabel,
        categories: [{ value: 'set', label: translate('armorSet.category') }, ...pieces.categories],
        entries: [...setEntries, ...pieces.entries],
    };
}
