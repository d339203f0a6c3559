import { z } from 'zod';

import { createRangeSchema, type NumberRange } from './numberRange';
import { referenceSchema } from './reference';

export const MAX_DROP_ENTRY_COUNT = 12;
export const DROP_QUANTITY_RANGE: NumberRange = { min: 0, max: 64, step: 1 };
export const CHANCE_PERCENT_RANGE: NumberRange = { min: 1, max: 100, step: 1 };

const dropSchema = z.object({
    item: referenceSchema,
    minCount: createRangeSchema(DROP_QUANTITY_RANGE),
    maxCount: createRangeSchema(DROP_QUANTITY_RANGE),
    chancePercent: createRangeSchema(CHANCE_PERCENT_RANGE),
});

export const dropsSchema = z.array(dropSchema).max(MAX_DROP_ENTRY_COUNT);

export type Drop = z.infer<typeof dropSchema>;
