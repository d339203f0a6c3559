import { uniq } from 'es-toolkit/array/uniq';

import { findElement } from '@/core/mod/elementEdits';
import type { ModElement } from '@/core/mod/elementSchema';
import { listReferences } from '@/core/mod/listReferences';
import type { Mod } from '@/core/mod/modSchema';

import { createError } from './createProblem';
import type { ElementProblem } from './problem';

/** Reports each field of `element` that refers to a deleted element. */
export function checkReferences(element: ModElement, mod: Mod): ElementProblem[] {
    const danglingFields = listReferences(element)
        .filter(({ reference }) => reference.source === 'mod' && !findElement(mod, reference.id))
        .map(({ field }) => field);

    return uniq(danglingFields).map((field) => createError('deletedReference', field));
}
