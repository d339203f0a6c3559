import { upperFirst } from 'es-toolkit/string/upperFirst';

import { VANILLA_BLOCK_NAMES, VANILLA_NON_BLOCK_NAMES } from '@/assets/generated/vanillaItemNames';

import { findCommonItemName } from './commonItems';

const addNamespace = (name: string) => `minecraft:${name}`;

/** Every item that a player can obtain in Survival at the packs' minimum engine version. */
export const VANILLA_ITEM_IDS: ReadonlySet<string> = new Set(
    [...VANILLA_NON_BLOCK_NAMES, ...VANILLA_BLOCK_NAMES].map(addNamespace),
);

/** The items without an icon and a translated name of their own, in alphabetical order. */
export const SEARCH_ONLY_ITEM_IDS = [...VANILLA_ITEM_IDS].filter((id) => !findCommonItemName(id)).sort();

/** The items whose identifier is also that of a block. */
export const VANILLA_BLOCK_IDS: ReadonlySet<string> = new Set(VANILLA_BLOCK_NAMES.map(addNamespace));

/** The items that a player eats or drinks from the hand, which excludes cake. */
export const VANILLA_FOOD_IDS: ReadonlySet<string> = new Set(
    [
        ...['beef', 'chicken', 'cod', 'mutton', 'porkchop', 'rabbit', 'salmon'].flatMap((meat) => [
            meat,
            `cooked_${meat}`,
        ]),
        ...['apple', 'golden_apple', 'enchanted_golden_apple', 'melon_slice', 'chorus_fruit'],
        ...['sweet_berries', 'glow_berries', 'dried_kelp', 'beetroot', 'carrot', 'golden_carrot'],
        ...['potato', 'baked_potato', 'poisonous_potato', 'bread', 'cookie', 'pumpkin_pie'],
        ...['beetroot_soup', 'mushroom_stew', 'rabbit_stew', 'honey_bottle', 'milk_bucket'],
        ...['tropical_fish', 'pufferfish', 'rotten_flesh', 'spider_eye'],
    ].map(addNamespace),
);

/** The last words of the identifiers of items that do not stack. No published data lists stack sizes. */
const UNSTACKABLE_SUFFIXES = [
    ...['sword', 'spear', 'mace', 'trident', 'bow', 'crossbow', 'shield', 'totem_of_undying'],
    ...['pickaxe', 'axe', 'shovel', 'hoe', 'shears', 'brush', 'spyglass', 'fishing_rod', 'flint_and_steel'],
    ...['helmet', 'chestplate', 'leggings', 'boots', 'elytra', 'armor', 'saddle', 'harness', 'on_a_stick'],
    ...['boat', 'raft', 'minecart', 'shulker_box', 'bundle', 'stew', 'soup', 'bed'],
];
const UNSTACKABLE_ID_PATTERN = new RegExp(`[:_](${UNSTACKABLE_SUFFIXES.join('|')})$|_bucket$|:music_disc_`);

const LIGHTABLE_BLOCK_IDS = [
    'redstone_ore',
    'deepslate_redstone_ore',
    'redstone_lamp',
    'furnace',
    'blast_furnace',
    'smoker',
].map(addNamespace);

/** The game's English names for the items that their identifiers would misname. */
const IRREGULAR_NAMES: Partial<Record<string, string>> = {
    deadbush: 'Dead Bush',
    fence_gate: 'Oak Fence Gate',
    frame: 'Item Frame',
    glow_frame: 'Glow Item Frame',
    golden_rail: 'Powered Rail',
    hardened_clay: 'Terracotta',
    hay_block: 'Hay Bale',
    lit_pumpkin: 'Jack o’Lantern',
    mutton: 'Raw Mutton',
    nether_brick: 'Nether Bricks',
    netherbrick: 'Nether Brick',
    normal_stone_stairs: 'Stone Stairs',
    noteblock: 'Note Block',
    rabbit: 'Raw Rabbit',
    stone_stairs: 'Cobblestone Stairs',
    trapdoor: 'Oak Trapdoor',
    waterlily: 'Lily Pad',
    wooden_button: 'Oak Button',
    wooden_door: 'Oak Door',
    wooden_pressure_plate: 'Oak Pressure Plate',
    writable_book: 'Book and Quill',
};

export function isUnstackableVanillaItem(itemId: string): boolean {
    return UNSTACKABLE_ID_PATTERN.test(itemId);
}

/** Lists the identifiers that a placed block can have. Redstone ore becomes its lit form as soon as it is touched. */
export function listPlacedBlockIds(blockId: string): string[] {
    return LIGHTABLE_BLOCK_IDS.includes(blockId) ? [blockId, blockId.replace(':', ':lit_')] : [blockId];
}

/** Derives an English name for an item that the message catalog does not name. */
export function formatVanillaItemId(itemId: string): string {
    const name = itemId.replace('minecraft:', '');
    return IRREGULAR_NAMES[name] ?? name.split('_').map(upperFirst).join(' ');
}
