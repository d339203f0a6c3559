import { z } from 'zod';

import { createRangeSchema, type NumberRange } from '@/core/mod/numberRange';
import { referenceSchema } from '@/core/mod/reference';

export const GRID_SIZE = 3;
export const GRID_CELL_COUNT = GRID_SIZE * GRID_SIZE;
export const RESULT_COUNT_RANGE: NumberRange = { min: 1, max: 64, step: 1 };

/** Makes the element that holds it. `grid` and `furnaceInput` are both kept, so that changing `mode` loses nothing. */
export const recipeSchema = z.object({
    mode: z.enum(['shaped', 'shapeless', 'furnace']),
    /** The cells of the crafting table, row by row from the top left. */
    grid: z.array(referenceSchema.nullable()).length(GRID_CELL_COUNT),
    furnaceInput: referenceSchema.nullable(),
    resultCount: createRangeSchema(RESULT_COUNT_RANGE),
});

export type Recipe = z.infer<typeof recipeSchema>;
