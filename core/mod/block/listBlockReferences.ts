import { listDropReferences } from '@/core/mod/listDropReferences';
import { listRecipeReferences } from '@/core/mod/recipe/ingredients';
import type { FieldReference } from '@/core/mod/reference';

import type { Block } from './blockSchema';

export function listBlockReferences({ dropsItself, drops, recipe }: Block): FieldReference[] {
    return [...(dropsItself ? [] : listDropReferences(drops)), ...listRecipeReferences(recipe)];
}
