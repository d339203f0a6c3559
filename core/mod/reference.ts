import { z } from 'zod';

/** Names an item, a block or a mob: one of the game's by identifier, or one of the mod's by element id. */
export const referenceSchema = z.discriminatedUnion('source', [
    z.object({ source: z.literal('vanilla'), id: z.string().regex(/^minecraft:[a-z0-9_]+$/) }),
    z.object({ source: z.literal('mod'), id: z.uuid() }),
]);

export type Reference = z.infer<typeof referenceSchema>;

/** What a field must name. A block also counts as an item. */
export type ReferenceType = 'item' | 'block' | 'mob';

/** A reference together with the path of the form field that holds it. */
export type FieldReference = { field: string; reference: Reference; expectedType: ReferenceType };

/** `name` is the identifier without its `minecraft:` prefix. */
export function createVanillaReference(name: string): Reference {
    return { source: 'vanilla', id: `minecraft:${name}` };
}

export function createElementReference(elementId: string): Reference {
    return { source: 'mod', id: elementId };
}
