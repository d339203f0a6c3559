import { createElementEdit } from '@/core/mod/elementEdits';
import type { PaintTarget } from '@/core/mod/paintTarget';

import { ARMOR_MODELS } from './armorModel';
import { createWornBitmap } from './createWornBitmap';
import { isArmor, isItem } from './isItem';
import type { Armor, Item } from './itemSchema';
import { createDefaultItemBitmap } from './itemTextures';

export function findItemPaintTarget(item: Item, field: string): PaintTarget | undefined {
    if (field === 'texture') return getIconPaintTarget(item);
    return field === 'wornTexture' && isArmor(item) ? getWornPaintTarget(item) : undefined;
}

function getIconPaintTarget(item: Item): PaintTarget {
    return {
        texture: item.texture,
        model: null,
        allowsPartialAlpha: false,
        createDefaultBitmap: () => createDefaultItemBitmap(item),
        createTextureEdit: (texture) => createElementEdit(item.id, isItem, (draft) => (draft.texture = texture)),
    };
}

function getWornPaintTarget(armor: Armor): PaintTarget {
    return {
        texture: armor.wornTexture,
        model: ARMOR_MODELS[armor.itemType],
        allowsPartialAlpha: false,
        createDefaultBitmap: () => createWornBitmap(armor),
        createTextureEdit: (texture) => createElementEdit(armor.id, isArmor, (draft) => (draft.wornTexture = texture)),
    };
}
