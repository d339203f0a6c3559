import { z } from 'zod';

import { effectSchema } from '@/core/mod/effectSchema';
import { elementBaseSchema } from '@/core/mod/elementBaseSchema';
import { ATTACK_DAMAGE_RANGE } from '@/core/mod/mob/mobSchema';
import { createRangeSchema, type NumberRange } from '@/core/mod/numberRange';
import { recipeSchema } from '@/core/mod/recipe/recipeSchema';
import { textureSchema } from '@/core/mod/textureSchema';

export const DURABILITY_RANGE: NumberRange = { min: 1, max: 5000, step: 1 };
export const MINING_SPEED_RANGE: NumberRange = { min: 1, max: 50, step: 1 };
export const ARMOR_POINTS_RANGE: NumberRange = { min: 0, max: 20, step: 1 };
export const NUTRITION_RANGE: NumberRange = { min: 1, max: 20, step: 1 };
export const MAX_FOOD_EFFECT_COUNT = 5;

export const TOOL_TYPES = ['axe', 'pickaxe', 'shovel'] as const;
export const ARMOR_TYPES = ['helmet', 'chestplate', 'leggings', 'boots'] as const;
export const QUEST_ITEM_TYPES = ['shard', 'staff', 'token'] as const;
export const ITEM_TYPES = ['sword', ...TOOL_TYPES, 'shield', ...ARMOR_TYPES, ...QUEST_ITEM_TYPES, 'food'] as const;
export const RARITIES = ['common', 'uncommon', 'rare', 'epic'] as const;
export const USE_ANIMATIONS = ['eat', 'drink'] as const;

const itemBaseSchema = elementBaseSchema.extend({
    /** The id of the item's default texture among the sprites of its `itemType`. */
    spriteId: z.string(),
    /** The 16×16 icon. */
    texture: textureSchema.nullable(),
    hasGlint: z.boolean(),
    recipe: recipeSchema.nullable(),
});

const equipmentSchema = itemBaseSchema.extend({ durability: createRangeSchema(DURABILITY_RANGE) });

/** Added to the 1 damage of a bare hand, as the game's tooltip shows it. */
const attackDamageSchema = createRangeSchema(ATTACK_DAMAGE_RANGE);

export const itemSchema = z.discriminatedUnion('kind', [
    equipmentSchema.extend({
        kind: z.literal('weapon'),
        itemType: z.literal('sword'),
        attackDamage: attackDamageSchema,
    }),
    equipmentSchema.extend({
        kind: z.literal('tool'),
        itemType: z.enum(TOOL_TYPES),
        attackDamage: attackDamageSchema,
        /** A multiple of the speed of a bare hand. */
        miningSpeed: createRangeSchema(MINING_SPEED_RANGE),
    }),
    equipmentSchema.extend({ kind: z.literal('shield'), itemType: z.literal('shield') }),
    equipmentSchema.extend({
        kind: z.literal('armor'),
        itemType: z.enum(ARMOR_TYPES),
        armorPoints: createRangeSchema(ARMOR_POINTS_RANGE),
        /** The painted 64×32 texture on the wearer, or null to derive one from `texture`. */
        wornTexture: textureSchema.nullable(),
    }),
    itemBaseSchema.extend({
        kind: z.literal('questItem'),
        itemType: z.enum(QUEST_ITEM_TYPES),
        rarity: z.enum(RARITIES),
    }),
    itemBaseSchema.extend({
        kind: z.literal('food'),
        itemType: z.literal('food'),
        nutrition: createRangeSchema(NUTRITION_RANGE),
        useAnimation: z.enum(USE_ANIMATIONS),
        effects: z.array(effectSchema).max(MAX_FOOD_EFFECT_COUNT),
    }),
]);

export type Item = z.infer<typeof itemSchema>;
export type ItemType = Item['itemType'];
export type Equipment = Extract<Item, { durability: number }>;
export type WeaponOrTool = Extract<Item, { kind: 'weapon' | 'tool' }>;
export type Armor = Extract<Item, { kind: 'armor' }>;
export type ArmorType = Armor['itemType'];
export type Food = Extract<Item, { kind: 'food' }>;
export type QuestItem = Extract<Item, { kind: 'questItem' }>;
