import { z } from 'zod';

import { elementBaseSchema } from '@/core/mod/elementBaseSchema';

export const structureSchema = z.object({ ...elementBaseSchema.shape, kind: z.literal('structure') });

export type Structure = z.infer<typeof structureSchema>;
