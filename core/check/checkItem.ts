import { createElementEdit } from '@/core/mod/elementEdits';
import { isArmor, isItem } from '@/core/mod/item/isItem';
import { applyDefaultItemTexture } from '@/core/mod/item/itemEdits';
import type { Item } from '@/core/mod/item/itemSchema';
import type { Mod } from '@/core/mod/modSchema';

import { checkRecipe } from './checkRecipe';
import { checkTexture } from './checkTexture';
import type { ElementProblem } from './problem';

export function checkItem(item: Item, mod: Mod): ElementProblem[] {
    return [
        ...checkTexture(item.texture, 'texture', createElementEdit(item.id, isItem, applyDefaultItemTexture)),
        ...checkWornTexture(item),
        ...checkRecipe(item, mod),
    ];
}

function checkWornTexture(item: Item): ElementProblem[] {
    if (!isArmor(item) || item.wornTexture === null) return [];
    const resetWornTexture = createElementEdit(item.id, isArmor, (draft) => (draft.wornTexture = null));
    return checkTexture(item.wornTexture, 'wornTexture', resetWornTexture);
}
