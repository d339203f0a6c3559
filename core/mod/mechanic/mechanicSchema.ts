import { z } from 'zod';

import { elementBaseSchema } from '@/core/mod/elementBaseSchema';

export const mechanicSchema = z.object({ ...elementBaseSchema.shape, kind: z.literal('mechanic') });

export type Mechanic = z.infer<typeof mechanicSchema>;
