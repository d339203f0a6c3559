import { BUILDING_BLOCK_ICONS } from '@/core/catalog/items/icons/buildingBlocks';
import { PLANT_BLOCK_ICONS } from '@/core/catalog/items/icons/plantBlocks';
import { TERRAIN_BLOCK_ICONS } from '@/core/catalog/items/icons/terrainBlocks';
import { UTILITY_BLOCK_ICONS } from '@/core/catalog/items/icons/utilityBlocks';
import type { ItemIcon } from '@/core/catalog/items/itemIcon';
import { createRampSprite, type RampColors } from '@/core/catalog/items/rampSprite';
import type { Sprite } from '@/core/catalog/sprites/sprite';
import type { Theme } from '@/core/mod/structure/structureSchema';

/** `name` is the game's identifier without its namespace, and `sprite` is our picture of that block. */
type Material = { name: string; sprite: Sprite };

type ThemeMaterials = {
    wall: Material;
    corner: Material;
    floor: Material;
    /** The game's blocks are `<prefix>_stairs` and `<prefix>_slab`. */
    roof: { prefix: string; color: string };
    door: { name: string; color: string };
};

const PLANKS = getIconSprite(BUILDING_BLOCK_ICONS.oak_planks);
const LARGE_BRICKS = getIconSprite(BUILDING_BLOCK_ICONS.stone_bricks);
const SMALL_BRICKS = getIconSprite(BUILDING_BLOCK_ICONS.brick_block);
const BARK = getIconSprite(PLANT_BLOCK_ICONS.oak_log);
const STONE = getIconSprite(TERRAIN_BLOCK_ICONS.stone);
const COBBLES = getIconSprite(TERRAIN_BLOCK_ICONS.cobblestone);
const POLISHED = getIconSprite(UTILITY_BLOCK_ICONS.furnace, 'top');

export const THEME_MATERIALS: Record<Theme, ThemeMaterials> = {
    wood: {
        wall: createMaterial('oak_planks', PLANKS, ['#D3A866']),
        corner: createMaterial('oak_log', BARK, ['#7A5230', '#D3A866']),
        floor: createMaterial('spruce_planks', PLANKS, ['#86603A']),
        roof: { prefix: 'brick', color: '#C24A3A' },
        door: { name: 'wooden_door', color: '#9A6231' },
    },
    castle: {
        wall: createMaterial('stone_bricks', LARGE_BRICKS, ['#9A9FAE', '#737887']),
        corner: createMaterial('chiseled_stone_bricks', POLISHED, ['#808594']),
        floor: createMaterial('polished_andesite', POLISHED, ['#757B80']),
        roof: { prefix: 'stone_brick', color: '#7C8294' },
        door: { name: 'spruce_door', color: '#7D5632' },
    },
    dungeon: {
        wall: createMaterial('deepslate_bricks', LARGE_BRICKS, ['#6F7387', '#4A4D5E']),
        corner: createMaterial('polished_deepslate', POLISHED, ['#4E5060']),
        floor: createMaterial('mossy_cobblestone', COBBLES, ['#728769']),
        roof: { prefix: 'deepslate_tile', color: '#484A5C' },
        door: { name: 'dark_oak_door', color: '#654022' },
    },
    brick: {
        wall: createMaterial('brick_block', SMALL_BRICKS, ['#B5553F', '#D6C6B6']),
        corner: createMaterial('stone_bricks', LARGE_BRICKS, ['#9A9FAE', '#737887']),
        floor: createMaterial('oak_planks', PLANKS, ['#D3A866']),
        roof: { prefix: 'deepslate_tile', color: '#484A5C' },
        door: { name: 'birch_door', color: '#DECB92' },
    },
    desert: {
        wall: createMaterial('sandstone', STONE, ['#E3CE94']),
        corner: createMaterial('cut_sandstone', POLISHED, ['#D6BA78']),
        floor: createMaterial('smooth_sandstone', POLISHED, ['#EADBAE']),
        roof: { prefix: 'sandstone', color: '#D9BD7C' },
        door: { name: 'acacia_door', color: '#C4672F' },
    },
    nether: {
        wall: createMaterial('nether_brick', SMALL_BRICKS, ['#5A2C36', '#2E161D']),
        corner: createMaterial('red_nether_brick', SMALL_BRICKS, ['#8F1F24', '#4A1013']),
        floor: createMaterial('polished_blackstone_bricks', LARGE_BRICKS, ['#47414F', '#28242E']),
        roof: { prefix: 'nether_brick', color: '#52262F' },
        door: { name: 'crimson_door', color: '#93405F' },
    },
    cherry: {
        wall: createMaterial('quartz_bricks', LARGE_BRICKS, ['#EBE5DE', '#CFC6BC']),
        corner: createMaterial('cherry_log', BARK, ['#56303D', '#E8ABA8']),
        floor: createMaterial('cherry_planks', PLANKS, ['#E8ABA8']),
        roof: { prefix: 'cherry', color: '#E89CA5' },
        door: { name: 'cherry_door', color: '#DE9196' },
    },
};

const PLACER = `
    .......OO.......
    ......OLMO..oo..
    .....OLMMMOolmo.
    ....OLMMMMMOmdo.
    ...OLMMMMMMMOdo.
    ..OLMMMMMMMMMOo.
    .OLMMMMMMMMMMDO.
    ODDDDDDDDDDDDDDO
    .OoddddddddddoO.
    ..olllllllllmo..
    ..ol000mmwwmdo..
    ..ol032mmwwmdo..
    ..ol032mmmmmdo..
    ..ol024mmmmmdo..
    ..om021ddddddo..
    ..oooooooooooo..
`;

/** Drawn over the floor of a hidden trap, so that a careful player can notice it. */
export const TRAP_HOLES_SPRITE: Sprite = {
    legend: { k: '#17131F' },
    grid: `
        kk....kk
        kk....kk
        ........
        ...kk...
        ...kk...
        ........
        kk....kk
        kk....kk
    `,
};

export function getIconSprite(icon: ItemIcon, face: 'side' | 'top' = 'side'): Sprite {
    return icon.shape === 'flat' ? icon.sprite : icon[face];
}

/** Returns a small house in the colours of `theme`. */
export function createPlacerSprite(theme: Theme): Sprite {
    const { wall, roof, door } = THEME_MATERIALS[theme];
    return createRampSprite(PLACER, [wall.sprite.legend.m, roof.color, door.color]);
}

function createMaterial(name: string, pattern: Sprite, colors: RampColors): Material {
    return { name, sprite: createRampSprite(pattern.grid, colors) };
}
