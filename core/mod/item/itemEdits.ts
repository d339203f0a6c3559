import { getItemSpriteNameId, type ArmorSetId, type ItemSpriteId } from '@/core/catalog/defaultTextures/itemSpriteIds';
import type { EditContext } from '@/core/mod/modEdit';

import type { Item, ItemType } from './itemSchema';
import { createDefaultItemBitmap } from './itemTextures';

// New equipment has the values of the game's diamond equipment.
const TOOL_DURABILITY = 1561;
const TOOL_DAMAGES = { axe: 6, pickaxe: 5, shovel: 4 };
const ARMOR_STATS = {
    helmet: { armorPoints: 3, durability: 363 },
    chestplate: { armorPoints: 8, durability: 528 },
    leggings: { armorPoints: 6, durability: 495 },
    boots: { armorPoints: 3, durability: 429 },
};
const DRINK_SPRITE_IDS: ItemSpriteId[] = ['soda', 'potion'];

/** Creates an item that has no texture yet. */
export function createItem(itemType: ItemType, spriteId: ItemSpriteId, { generateId, translate }: EditContext): Item {
    const base = {
        id: generateId(),
        displayName: translate(getItemSpriteNameId(itemType, spriteId)),
        exportedName: null,
        spriteId,
        texture: null,
        hasGlint: false,
        recipe: null,
    };
    switch (itemType) {
        case 'sword':
            return { ...base, kind: 'weapon', itemType, durability: TOOL_DURABILITY, attackDamage: 7 };
        case 'axe':
        case 'pickaxe':
        case 'shovel': {
            const attackDamage = TOOL_DAMAGES[itemType];
            return { ...base, kind: 'tool', itemType, durability: TOOL_DURABILITY, attackDamage, miningSpeed: 8 };
        }
        case 'shield':
            return { ...base, kind: 'shield', itemType, durability: 336 };
        case 'helmet':
        case 'chestplate':
        case 'leggings':
        case 'boots':
            return { ...base, kind: 'armor', itemType, ...ARMOR_STATS[itemType], wornTexture: null };
        case 'shard':
        case 'staff':
        case 'token':
            return { ...base, kind: 'questItem', itemType, rarity: 'rare' };
        case 'food': {
            const useAnimation = DRINK_SPRITE_IDS.includes(spriteId) ? 'drink' : 'eat';
            return { ...base, kind: 'food', itemType, nutrition: 6, useAnimation, effects: [] };
        }
    }
}

export function applyDefaultItemTexture(item: Item, { addTexture }: EditContext): void {
    item.texture = addTexture(createDefaultItemBitmap(item));
}

/** Creates an item with its default texture, which is ready for export. */
export function createTexturedItem(itemType: ItemType, spriteId: ItemSpriteId, context: EditContext): Item {
    const item = createItem(itemType, spriteId, context);
    applyDefaultItemTexture(item, context);
    return item;
}

/** The pieces come with their textures, because the user opens only one of the four editors. */
export function createArmorSet(setId: ArmorSetId, context: EditContext): [Item, Item, Item, Item] {
    const createPiece = (itemType: ItemType) => createTexturedItem(itemType, setId, context);
    return [createPiece('helmet'), createPiece('chestplate'), createPiece('leggings'), createPiece('boots')];
}

/** Replaces the texture with another default one. A name that the user has not changed follows it. */
export function changeItemSprite(item: Item, spriteId: ItemSpriteId, context: EditContext): void {
    const getDefaultName = (id: string) => context.translate(getItemSpriteNameId(item.itemType, id));
    if (item.displayName === getDefaultName(item.spriteId)) item.displayName = getDefaultName(spriteId);
    item.spriteId = spriteId;
    applyDefaultItemTexture(item, context);
}
