import { z } from 'zod';

import { createRangeSchema, type NumberRange } from '@/core/mod/numberRange';

export const MAX_PART_COUNT = 64;
export const PART_SIZE_RANGE: NumberRange = { min: 1, max: 32, step: 1 };
export const PIXELS_PER_BLOCK = 16;
export const PART_TYPES = ['head', 'body', 'arm', 'leg', 'tail', 'wing', 'other'] as const;

const vector3Schema = z.tuple([z.number(), z.number(), z.number()]);
const partSizeSchema = createRangeSchema(PART_SIZE_RANGE);
// A part id is also the name of its bone in the exported geometry.
const partIdSchema = z.string().regex(/^[a-z][a-z0-9_]*$/);

/**
 * One box, in Bedrock model space: units are pixels, the feet are at y = 0, the mob faces −Z and its right
 * side is −X. Coordinates are absolute, never relative to the parent.
 */
const partSchema = z.object({
    id: partIdSchema,
    type: z.enum(PART_TYPES),
    parentId: partIdSchema.nullable(),
    /** The other half of a mirrored pair. Both halves name each other. */
    mirrorPartId: partIdSchema.nullable(),
    size: z.tuple([partSizeSchema, partSizeSchema, partSizeSchema]),
    /** The minimum corner before rotation. */
    origin: vector3Schema,
    /** Degrees about the pivot, applied in the order X, Y, Z. */
    rotation: vector3Schema,
    /** The pivot as a fraction of `size` on each axis, or null to derive it from `type`. */
    pivotRatio: vector3Schema.nullable(),
    /** The top left texel of the box's UV net. */
    uv: z.tuple([z.int().nonnegative(), z.int().nonnegative()]),
});

export const modelSchema = z.object({
    parts: z.array(partSchema).max(MAX_PART_COUNT),
    textureWidth: z.int().positive(),
    textureHeight: z.int().positive(),
});

export type Vector3 = z.infer<typeof vector3Schema>;
export type Part = z.infer<typeof partSchema>;
export type PartType = Part['type'];
export type Model = z.infer<typeof modelSchema>;
