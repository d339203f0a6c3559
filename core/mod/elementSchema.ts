import { z } from 'zod';

import { blockSchema } from './block/blockSchema';
import { itemSchema } from './item/itemSchema';
import { mechanicSchema } from './mechanic/mechanicSchema';
import { mobSchema } from './mob/mobSchema';
import { structureSchema } from './structure/structureSchema';

export const elementSchema = z.discriminatedUnion('kind', [
    mobSchema,
    itemSchema,
    blockSchema,
    mechanicSchema,
    structureSchema,
]);

export type ModElement = z.infer<typeof elementSchema>;
export type ElementKind = ModElement['kind'];
