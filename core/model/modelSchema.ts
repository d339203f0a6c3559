import { z } from 'zod';

import { createRangeSchema, type NumberRange } from '@/core/mod/numberRange';
import { textureSizeSchema } from '@/core/mod/textureSchema';

export const MAX_PART_COUNT = 64;
export const PART_SIZE_RANGE: NumberRange = { min: 1, max: 32, step: 1 };
export const MAX_ORIGIN_DISTANCE_PX = 256;
export const MAX_ROTATION_DEGREES = 180;
export const PIXELS_PER_BLOCK = 16;
export const PART_TYPES = ['head', 'body', 'arm', 'leg', 'tail', 'wing', 'other'] as const;

const MAX_PIVOT_RATIO = 32;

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
    origin: createVectorSchema(MAX_ORIGIN_DISTANCE_PX),
    /** Degrees about the pivot, applied in the order X, Y, Z. */
    rotation: createVectorSchema(MAX_ROTATION_DEGREES),
    /** The pivot as a fraction of `size` on each axis, or null to derive it from `type`. */
    pivotRatio: createVectorSchema(MAX_PIVOT_RATIO).nullable(),
    /** The top left texel of the box's UV net. */
    uv: z.tuple([z.int().nonnegative(), z.int().nonnegative()]),
});

const partsSchema = z
    .array(partSchema)
    .max(MAX_PART_COUNT, { abort: true })
    .refine((parts) => new Set(parts.map(({ id }) => id)).size === parts.length, 'part ids must be unique')
    .refine(
        (parts) => parts.every((part) => hasRootAncestor(part, parts)),
        'parentId must name a part and form no cycle',
    )
    .refine(
        (parts) => parts.every((part) => hasValidMirrorPart(part, parts)),
        'the halves of a pair must name each other in mirrorPartId, and have one parent or paired parents',
    );

export const modelSchema = z
    .object({ parts: partsSchema, textureWidth: textureSizeSchema, textureHeight: textureSizeSchema })
    .refine(
        ({ parts, textureWidth, textureHeight }) =>
            parts.every((part) => isNetInside(part, textureWidth, textureHeight)),
        'the UV net of each part must lie inside textureWidth × textureHeight',
    );

export type Vector3 = [number, number, number];
export type Part = z.infer<typeof partSchema>;
export type PartType = Part['type'];
export type Model = z.infer<typeof modelSchema>;

/** Returns the size in texels of the UV net of a box of `size`. */
export function getNetSize([width, height, depth]: Vector3): { width: number; height: number } {
    return { width: 2 * (width + depth), height: depth + height };
}

function createVectorSchema(maxMagnitude: number) {
    const componentSchema = z.number().min(-maxMagnitude).max(maxMagnitude);
    return z.tuple([componentSchema, componentSchema, componentSchema]);
}

function hasRootAncestor(part: Part, parts: Part[], depth = 0): boolean {
    if (part.parentId === null) return true;
    const parent = parts.find(({ id }) => id === part.parentId);
    return parent !== undefined && depth < parts.length && hasRootAncestor(parent, parts, depth + 1);
}

function hasValidMirrorPart(part: Part, parts: Part[]): boolean {
    if (part.mirrorPartId === null) return true;
    const mirrorPart = parts.find(({ id }) => id === part.mirrorPartId);
    if (mirrorPart === part || mirrorPart?.mirrorPartId !== part.id) return false;
    const parent = parts.find(({ id }) => id === part.parentId);
    return [part.parentId, parent?.mirrorPartId ?? part.parentId].includes(mirrorPart.parentId);
}

function isNetInside({ size, uv: [u, v] }: Part, textureWidth: number, textureHeight: number): boolean {
    const { width, height } = getNetSize(size);
    return u + width <= textureWidth && v + height <= textureHeight;
}
