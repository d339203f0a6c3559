import type { ImageSourcePropType } from 'react-native';

import { SPRITE_IMAGES } from '@/assets/generated/spriteImages';
import type { Catalog } from '@/components/common/CatalogBrowser';
import { SquareImage } from '@/components/ui/SquareImage';
import {
    getItemSpriteNameId,
    listItemSpriteIds,
    type ItemSpriteId,
} from '@/core/catalog/defaultTextures/itemSpriteIds';
import type { Item, ItemType } from '@/core/mod/item/itemSchema';
import type { Translate } from '@/core/text/message';

export type SpriteChoice = { itemType: ItemType; spriteId: ItemSpriteId };

const IMAGES_BY_KEY: Record<string, ImageSourcePropType> = SPRITE_IMAGES;

/** Returns the key of a sprite's catalog entry, which is also the name of its generated image. */
export function getSpriteKey({ itemType, spriteId }: Pick<Item, 'itemType' | 'spriteId'>): string {
    return `${itemType}_${spriteId}`;
}

/** Lists the default textures of `itemTypes`, with one category per type. */
export function createSpriteCatalog(itemTypes: readonly ItemType[], translate: Translate): Catalog<SpriteChoice> {
    const categories = itemTypes.map((value) => ({ value, label: translate(`itemType.${value}`) }));
    const choices = itemTypes.flatMap((itemType) =>
        listItemSpriteIds(itemType).map((spriteId) => ({ itemType, spriteId })),
    );
    return {
        searchLabel: translate('defaultTexture.search'),
        categories,
        entries: choices.map((choice) => ({
            key: getSpriteKey(choice),
            value: choice,
            label: translate(getItemSpriteNameId(choice.itemType, choice.spriteId)),
            keywords: translate(`itemType.${choice.itemType}`),
            categories: [choice.itemType],
            renderImage: (size) => <SquareImage source={IMAGES_BY_KEY[getSpriteKey(choice)]} size={size} />,
        })),
    };
}
