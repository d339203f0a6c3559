import { listRecipeReferences } from '@/core/mod/recipe/ingredients';
import type { FieldReference } from '@/core/mod/reference';

import type { Block } from './blockSchema';

export function listBlockReferences({ dropsItself, drops, recipe }: Block): FieldReference[] {
    const dropReferences = drops.map(({ item }, index) => ({ field: `drops.${index}`, reference: item }));
    return [...(dropsItself ? [] : dropReferences), ...listRecipeReferences(recipe)];
}
