import { compact } from 'es-toolkit/array/compact';
import { minBy } from 'es-toolkit/array/minBy';

import type { Mod } from '@/core/mod/modSchema';

import { isArmor } from './isItem';
import { ARMOR_TYPES, type Armor } from './itemSchema';

/** Lists `armor` and, for each other slot, a piece of `mod` that has the same default texture set. */
export function listMatchingArmor(armor: Armor, mod: Mod): Armor[] {
    const candidates = mod.elements.filter(isArmor).filter(({ spriteId }) => spriteId === armor.spriteId);
    // A set is created in the order of `ARMOR_TYPES`, which tells two sets with the same textures apart.
    const helmetIndex = candidates.indexOf(armor) - ARMOR_TYPES.indexOf(armor.itemType);
    const pieces = ARMOR_TYPES.map((armorType, typeIndex) =>
        minBy(
            candidates.filter(({ itemType }) => itemType === armorType),
            (piece) => Math.abs(candidates.indexOf(piece) - helmetIndex - typeIndex),
        ),
    );
    return compact(pieces);
}
