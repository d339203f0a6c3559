import { listRecipeReferences } from '@/core/mod/recipe/ingredients';
import type { FieldReference } from '@/core/mod/reference';

import type { Item } from './itemSchema';

export function listItemReferences({ recipe }: Item): FieldReference[] {
    return listRecipeReferences(recipe);
}
