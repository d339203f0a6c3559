import { uniqBy } from 'es-toolkit';

import { VANILLA_ITEM_IDS } from '@/core/catalog/items/vanillaItems';
import { findElement } from '@/core/mod/elementEdits';
import type { Mod } from '@/core/mod/modSchema';
import { isCraftable } from '@/core/mod/recipe/craftable';
import type { FieldReference, Reference } from '@/core/mod/reference';

import type { ElementProblem } from './problem';

/** Reports each field whose reference must name an item and does not. `checkReferences` covers deleted elements. */
export function checkItemReferences(references: FieldReference[], mod: Mod): ElementProblem[] {
    const unknownReferences = references.filter(({ reference }) => isUnknownItem(reference, mod));
    return uniqBy(unknownReferences, ({ field }) => field).map(({ field }) => ({
        severity: 'error',
        field,
        titleId: 'problem.unknownItem.title',
        detailId: 'problem.unknownItem.detail',
    }));
}

function isUnknownItem({ source, id }: Reference, mod: Mod): boolean {
    if (source === 'vanilla') return !VANILLA_ITEM_IDS.has(id);
    const element = findElement(mod, id);
    return element !== undefined && !isCraftable(element);
}
