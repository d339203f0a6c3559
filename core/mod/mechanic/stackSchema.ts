import { z } from 'zod';

import { createRangeSchema, type NumberRange } from '@/core/mod/numberRange';
import { createVanillaReference, referenceSchema } from '@/core/mod/reference';

export const STACK_COUNT_RANGE: NumberRange = { min: 1, max: 64, step: 1 };

export const stackSchema = z.object({ item: referenceSchema, count: createRangeSchema(STACK_COUNT_RANGE) });

export type Stack = z.infer<typeof stackSchema>;

export function createVanillaStack(itemName: string, count: number): Stack {
    return { item: createVanillaReference(itemName), count };
}
