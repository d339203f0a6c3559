import { z } from 'zod';

export const MAX_NAME_LENGTH = 32;

/** The fields that every kind of element has. */
export const elementBaseSchema = z.object({
    id: z.uuid(),
    displayName: z.string().max(MAX_NAME_LENGTH),
    /** The identifier without its namespace, frozen by the first export. Until then it follows `displayName`. */
    exportedName: z
        .string()
        .regex(/^[a-z][a-z0-9_]{1,15}$/)
        .nullable(),
});
