import { z } from 'zod';

import { dropsSchema } from '@/core/mod/dropSchema';
import { elementBaseSchema } from '@/core/mod/elementBaseSchema';
import { TOOL_TYPES } from '@/core/mod/item/itemSchema';
import { createRangeSchema, type NumberRange } from '@/core/mod/numberRange';
import { recipeSchema } from '@/core/mod/recipe/recipeSchema';
import { textureSchema } from '@/core/mod/textureSchema';

export const HARDNESS_RANGE: NumberRange = { min: 0, max: 50, step: 0.1 };
export const LIGHT_LEVEL_RANGE: NumberRange = { min: 0, max: 15, step: 1 };

export const BLOCK_FACES = ['top', 'side', 'bottom'] as const;
/** Names of the game's block sound sets. */
export const BLOCK_SOUNDS = [
    'stone',
    'wood',
    'metal',
    'glass',
    'amethyst_block',
    'grass',
    'gravel',
    'sand',
    'cloth',
    'snow',
    'slime',
] as const;

const blockSettingsSchema = z.object({
    hardness: createRangeSchema(HARDNESS_RANGE),
    /** The type of tool that mines the block faster than a hand. */
    preferredTool: z.enum(TOOL_TYPES),
    lightLevel: createRangeSchema(LIGHT_LEVEL_RANGE),
    sound: z.enum(BLOCK_SOUNDS),
});

export const blockSchema = z.object({
    ...elementBaseSchema.shape,
    ...blockSettingsSchema.shape,
    kind: z.literal('block'),
    /** The id of the block's default textures. */
    spriteId: z.string(),
    /** While this is false, `textures.side` covers all six faces. */
    hasSeparateFaces: z.boolean(),
    /** A null `top` or `bottom` shows `side`. */
    textures: z.record(z.enum(BLOCK_FACES), textureSchema.nullable()),
    dropsItself: z.boolean(),
    /** What the block leaves unless `dropsItself` is set. */
    drops: dropsSchema,
    recipe: recipeSchema.nullable(),
});

export type BlockSettings = z.infer<typeof blockSettingsSchema>;
export type Block = z.infer<typeof blockSchema>;
export type BlockFace = (typeof BLOCK_FACES)[number];
