import { z } from 'zod';

import { elementBaseSchema } from '@/core/mod/elementBaseSchema';
import { BIOMES, SPAWN_RARITIES } from '@/core/mod/mob/mobSchema';
import { createRangeSchema, type NumberRange } from '@/core/mod/numberRange';
import { referenceSchema } from '@/core/mod/reference';
import { CELL_COUNT } from '@/core/structure/grid';
import { TILES } from '@/core/structure/tiles';

export const MAX_FLOOR_COUNT = 10;
export const MAX_CHESTS_PER_FLOOR = 20;
export const MAX_RESIDENTS_PER_FLOOR = 20;
export const MAX_LOOT_ENTRY_COUNT = 12;

export const RESIDENT_COUNT_RANGE: NumberRange = { min: 1, max: 10, step: 1 };
export const LOOT_QUANTITY_RANGE: NumberRange = { min: 1, max: 64, step: 1 };
export const LOOT_WEIGHT_RANGE: NumberRange = { min: 1, max: 20, step: 1 };
export const ROLL_COUNT_RANGE: NumberRange = { min: 1, max: 8, step: 1 };

export const THEMES = ['wood', 'castle', 'dungeon', 'brick', 'desert', 'nether', 'cherry'] as const;
export const ROOF_STYLES = ['gable', 'pyramid', 'battlements', 'flat'] as const;

// The index of a hidden trap or a lock colour is part of exported identifiers, so new values go at the end.
export const HIDDEN_TRAP_KINDS = ['spikes', 'poison', 'freeze', 'ambush'] as const;
export const LOCK_COLORS = [
    'gold',
    'red',
    'blue',
    'green',
    'purple',
    'pink',
    'orange',
    'cyan',
    'silver',
    'brown',
] as const;
export const TRAP_KINDS = [...HIDDEN_TRAP_KINDS, 'arrows', 'magma', 'web', 'tnt'] as const;

/** Generation places a building on the highest block, which excludes water and biomes without an open surface. */
const surfaceBiomeSchema = z.enum(BIOMES).exclude(['river', 'ocean', 'caves', 'nether', 'end']);
export const SURFACE_BIOMES = surfaceBiomeSchema.options;

const cellIndexSchema = z
    .int()
    .min(0)
    .max(CELL_COUNT - 1);

const lootEntrySchema = z.object({
    item: referenceSchema,
    minCount: createRangeSchema(LOOT_QUANTITY_RANGE),
    maxCount: createRangeSchema(LOOT_QUANTITY_RANGE),
    weight: createRangeSchema(LOOT_WEIGHT_RANGE),
});

const chestSchema = z.object({
    id: z.uuid(),
    cellIndex: cellIndexSchema,
    /** How many times the game draws from `lootEntries`. */
    rollCount: createRangeSchema(ROLL_COUNT_RANGE),
    lootEntries: z.array(lootEntrySchema).max(MAX_LOOT_ENTRY_COUNT),
});

/** Rooms are not stored. A resident belongs to whichever room contains its cell. */
const residentSchema = z.object({
    id: z.uuid(),
    cellIndex: cellIndexSchema,
    mob: referenceSchema,
    count: createRangeSchema(RESIDENT_COUNT_RANGE),
});

const trapSchema = z.object({ cellIndex: cellIndexSchema, kind: z.enum(TRAP_KINDS) });

const keyDoorSchema = z.object({
    cellIndex: cellIndexSchema,
    /** Unique within the structure. */
    color: z.enum(LOCK_COLORS),
    /** The id of the chest or the resident that has the key. */
    keyHolderId: z.uuid().nullable(),
});

/** `chests`, `traps` and `keyDoors` hold the settings of the matching characters of `tiles`. */
const floorSchema = z.object({
    tiles: z
        .string()
        .length(CELL_COUNT)
        .regex(new RegExp(`^[${Object.values(TILES).join('')}]*$`)),
    chests: z.array(chestSchema).max(MAX_CHESTS_PER_FLOOR),
    traps: z.array(trapSchema).max(CELL_COUNT),
    keyDoors: z.array(keyDoorSchema).max(LOCK_COLORS.length),
    residents: z.array(residentSchema).max(MAX_RESIDENTS_PER_FLOOR),
});

export const structureSchema = z.object({
    ...elementBaseSchema.shape,
    kind: z.literal('structure'),
    theme: z.enum(THEMES),
    roofStyle: z.enum(ROOF_STYLES),
    /** From the ground up. */
    floors: z.array(floorSchema).min(1).max(MAX_FLOOR_COUNT),
    generatesNaturally: z.boolean(),
    generationBiomes: z.array(surfaceBiomeSchema),
    generationRarity: z.enum(SPAWN_RARITIES),
});

export type Structure = z.infer<typeof structureSchema>;
/** The fields that determine a structure's blocks. */
export type StructurePlan = Pick<Structure, 'theme' | 'roofStyle' | 'floors'>;
export type Floor = z.infer<typeof floorSchema>;
export type Chest = z.infer<typeof chestSchema>;
export type LootEntry = z.infer<typeof lootEntrySchema>;
export type Resident = z.infer<typeof residentSchema>;
export type Trap = z.infer<typeof trapSchema>;
export type KeyDoor = z.infer<typeof keyDoorSchema>;
export type Theme = Structure['theme'];
export type RoofStyle = Structure['roofStyle'];
export type TrapKind = Trap['kind'];
export type HiddenTrapKind = (typeof HIDDEN_TRAP_KINDS)[number];
export type LockColor = KeyDoor['color'];
