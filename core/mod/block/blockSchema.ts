import { z } from 'zod';

import { elementBaseSchema } from '@/core/mod/elementBaseSchema';

export const blockSchema = z.object({ ...elementBaseSchema.shape, kind: z.literal('block') });

export type Block = z.infer<typeof blockSchema>;
