import { z } from 'zod';

import { elementBaseSchema } from '@/core/mod/elementBaseSchema';

export const itemSchema = z.object({
    ...elementBaseSchema.shape,
    kind: z.enum(['weapon', 'tool', 'shield', 'armor', 'questItem', 'food']),
});

export type Item = z.infer<typeof itemSchema>;
