import { z } from 'zod';

import { mobSchema } from './mob/mobSchema';

export const elementSchema = z.discriminatedUnion('kind', [mobSchema]);

export type ModElement = z.infer<typeof elementSchema>;
export type ElementKind = ModElement['kind'];
