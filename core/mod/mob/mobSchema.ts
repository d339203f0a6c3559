import { z } from 'zod';

import { dropsSchema } from '@/core/mod/dropSchema';
import { elementBaseSchema } from '@/core/mod/elementBaseSchema';
import { createRangeSchema, type NumberRange } from '@/core/mod/numberRange';
import { referenceSchema } from '@/core/mod/reference';
import { textureSchema } from '@/core/mod/textureSchema';
import { modelSchema } from '@/core/model/modelSchema';

export const HEALTH_HEARTS_RANGE: NumberRange = { min: 0.5, max: 500, step: 0.5 };
export const ATTACK_DAMAGE_RANGE: NumberRange = { min: 0, max: 100, step: 1 };
export const SPEED_BPS_RANGE: NumberRange = { min: 0, max: 20, step: 0.1 };
export const SCALE_RANGE: NumberRange = { min: 0.2, max: 6, step: 0.1 };

export const HEALTH_POINTS_PER_HEART = 2;

export const BEHAVIORS = ['hostile', 'neutral', 'peaceful', 'tameable'] as const;
export const LOCOMOTIONS = ['walk', 'hop', 'climb', 'swim'] as const;
export const ATTACK_STYLES = ['melee', 'arrow', 'fireball', 'snowball', 'explode'] as const;
export const SPAWN_TIMES = ['day', 'night', 'always'] as const;
export const SPAWN_RARITIES = ['rare', 'uncommon', 'common'] as const;
export const BIOMES = [
    'plains',
    'forest',
    'taiga',
    'jungle',
    'desert',
    'savanna',
    'swamp',
    'badlands',
    'snow',
    'mountains',
    'beach',
    'river',
    'ocean',
    'caves',
    'cherryGrove',
    'nether',
    'end',
] as const;

/** Everything about a mob except its identity and appearance. A base supplies the defaults. */
const mobSettingsSchema = z.object({
    healthHearts: createRangeSchema(HEALTH_HEARTS_RANGE),
    attackDamage: createRangeSchema(ATTACK_DAMAGE_RANGE),
    speedBps: createRangeSchema(SPEED_BPS_RANGE),
    scale: createRangeSchema(SCALE_RANGE),
    behavior: z.enum(BEHAVIORS),
    tameItem: referenceSchema,
    attackStyle: z.enum(ATTACK_STYLES),
    explosionBreaksBlocks: z.boolean(),
    canFly: z.boolean(),
    /** How the mob moves unless `canFly` is set. */
    locomotion: z.enum(LOCOMOTIONS),
    isRideable: z.boolean(),
    burnsInDaylight: z.boolean(),
    isFireImmune: z.boolean(),
    /** The id of the base whose sounds the mob makes, or null for a silent mob. */
    soundSetId: z.string().nullable(),
    spawnsNaturally: z.boolean(),
    spawnBiomes: z.array(z.enum(BIOMES)),
    spawnTime: z.enum(SPAWN_TIMES),
    spawnRarity: z.enum(SPAWN_RARITIES),
    drops: dropsSchema,
});

/** A creature is a mob whose `model` the user edits. */
export const mobSchema = z
    .object({
        ...elementBaseSchema.shape,
        ...mobSettingsSchema.shape,
        kind: z.enum(['mob', 'creature']),
        /** The mob base or body plan that `model` was copied from. */
        baseId: z.string(),
        model: modelSchema,
        skin: textureSchema.nullable(),
    })
    .refine(
        ({ model, skin }) =>
            skin === null || (skin.width === model.textureWidth && skin.height === model.textureHeight),
        'skin must measure model.textureWidth × model.textureHeight',
    );

export type MobSettings = z.infer<typeof mobSettingsSchema>;
export type Mob = z.infer<typeof mobSchema>;
export type Biome = (typeof BIOMES)[number];
