import { uniqBy } from 'es-toolkit/array/uniqBy';

import { VANILLA_BLOCK_IDS, VANILLA_ITEM_IDS } from '@/core/catalog/items/vanillaItems';
import { findVanillaMob } from '@/core/catalog/mobs/vanillaMobs';
import { isBlock } from '@/core/mod/block/isBlock';
import { findElement } from '@/core/mod/elementEdits';
import type { ModElement } from '@/core/mod/elementSchema';
import { listReferences } from '@/core/mod/listReferences';
import { isMob } from '@/core/mod/mob/isMob';
import type { Mod } from '@/core/mod/modSchema';
import { isCraftable } from '@/core/mod/recipe/craftable';
import type { FieldReference, ReferenceType } from '@/core/mod/reference';

import { createError } from './createProblem';
import type { ElementProblem } from './problem';

/**
 * Reports each field that names something other than the item, block or mob that it needs. The game would refuse
 * the whole function that holds such an identifier. `checkReferences` covers deleted elements.
 */
export function checkReferenceTypes(element: ModElement, mod: Mod): ElementProblem[] {
    const mistypedReferences = listReferences(element).filter((reference) => isMistyped(reference, mod));
    return uniqBy(mistypedReferences, ({ field }) => field).map(({ field, expectedType }) =>
        expectedType === 'mob'
            ? { ...createError('deletedReference', field), titleId: 'problem.unknownMob.title' }
            : createError('unknownItem', field),
    );
}

function isMistyped({ reference, expectedType }: FieldReference, mod: Mod): boolean {
    if (reference.source === 'vanilla') return !isVanillaIdOfType(reference.id, expectedType);
    const element = findElement(mod, reference.id);
    return element !== undefined && !isElementOfType(element, expectedType);
}

function isVanillaIdOfType(id: string, type: ReferenceType): boolean {
    switch (type) {
        case 'item':
            return VANILLA_ITEM_IDS.has(id);
        case 'block':
            return VANILLA_BLOCK_IDS.has(id);
        case 'mob':
            return findVanillaMob(id) !== undefined;
    }
}

function isElementOfType(element: ModElement, type: ReferenceType): boolean {
    switch (type) {
        case 'item':
            return isCraftable(element);
        case 'block':
            return isBlock(element);
        case 'mob':
            return isMob(element);
    }
}
