import type { ArmorType, ItemType } from '@/core/mod/item/itemSchema';
import type { MessageId } from '@/core/text/message';

import { DEFAULT_ITEM_SPRITES } from './defaultItemSprites';
import type { Sprite } from '../sprites/sprite';

export type ItemSpriteId<Type extends ItemType = ItemType> = {
    [Key in ItemType]: keyof (typeof DEFAULT_ITEM_SPRITES)[Key];
}[Type];

export type ArmorSetId = ItemSpriteId<ArmorType>;

function isSpriteId<Type extends ItemType>(itemType: Type, id: PropertyKey): id is ItemSpriteId<Type> {
    return Object.hasOwn(DEFAULT_ITEM_SPRITES[itemType], id);
}

export function listItemSpriteIds<Type extends ItemType>(itemType: Type): ItemSpriteId<Type>[] {
    const keys: PropertyKey[] = Object.keys(DEFAULT_ITEM_SPRITES[itemType]);
    return keys.filter((key) => isSpriteId(itemType, key));
}

/** A `spriteId` that this version of the app lacks, as a restored backup can hold, gives the type's first sprite. */
export function getItemSprite(itemType: ItemType, spriteId: string): Sprite {
    const sprites: Record<string, Sprite> = DEFAULT_ITEM_SPRITES[itemType];
    return isSpriteId(itemType, spriteId) ? sprites[spriteId] : Object.values(sprites)[0];
}

/** Returns the message that names an item with this sprite. */
export function getItemSpriteNameId(itemType: ItemType, spriteId: string): MessageId {
    const isArmorType =
        itemType === 'helmet' || itemType === 'chestplate' || itemType === 'leggings' || itemType === 'boots';
    if (isArmorType && isSpriteId(itemType, spriteId)) return `armorSprite.${spriteId}.${itemType}`;
    if (!isArmorType && isSpriteId(itemType, spriteId)) return `sprite.${spriteId}`;
    return `itemType.${itemType}`;
}
