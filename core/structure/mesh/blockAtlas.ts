import { memoize } from 'es-toolkit/function/memoize';

import { COMMON_ITEM_ICONS } from '@/core/catalog/items/commonItemIcons';
import { createRampSprite, type RampColors } from '@/core/catalog/items/rampSprite';
import { renderSprite, type Sprite } from '@/core/catalog/sprites/sprite';
import {
    createLockSprite,
    DOOR_LOWER_HALF,
    DOOR_UPPER_HALF,
    LOCK_HEX_COLORS,
    ROOF_TILES,
    WINDOW_PANE,
} from '@/core/catalog/structures/structureSprites';
import { getIconSprite, THEME_MATERIALS, TRAP_HOLES_SPRITE } from '@/core/catalog/structures/themeMaterials';
import { LOCK_COLORS, type LockColor, type Theme } from '@/core/mod/structure/structureSchema';
import { createBitmap, type Bitmap } from '@/core/paint/bitmap';
import { drawBitmap } from '@/core/paint/drawBitmap';

export const BLOCK_SIZE_PX = 16;

const GLASS_COLOR = '#8FD8F7';
const FLAG_COLORS: RampColors = ['#E8403F', '#D13438'];
const TRAP_HOLES_OFFSET_PX = 4;

const SPRITE_NAMES = [
    'wall',
    'corner',
    'floor',
    'roof',
    'window',
    'doorUpper',
    'doorLower',
    'ladder',
    'chestFront',
    'chestTop',
    'lantern',
    'chimney',
    'flag',
    'stone',
    'magma',
    'web',
    'tnt',
    'grassTop',
    'grassSide',
] as const;

type SpriteName = (typeof SPRITE_NAMES)[number];
export type TextureName = SpriteName | 'hiddenTrap' | LockColor;

const TEXTURE_NAMES: TextureName[] = [...SPRITE_NAMES, 'hiddenTrap', ...LOCK_COLORS];

/** Returns one row of block textures, which callers must not change. Every theme has the same layout. */
export const getBlockAtlas = memoize(renderBlockAtlas);

export function getAtlasOffsetPx(name: TextureName): number {
    return TEXTURE_NAMES.indexOf(name) * BLOCK_SIZE_PX;
}

export function renderHiddenTrapTexture(theme: Theme): Bitmap {
    const texture = renderSprite(THEME_MATERIALS[theme].floor.sprite);
    drawBitmap(texture, renderSprite(TRAP_HOLES_SPRITE), TRAP_HOLES_OFFSET_PX, TRAP_HOLES_OFFSET_PX);
    return texture;
}

function renderBlockAtlas(theme: Theme): Bitmap {
    const atlas = createBitmap(TEXTURE_NAMES.length * BLOCK_SIZE_PX, BLOCK_SIZE_PX);
    const drawTexture = (name: TextureName, texture: Bitmap) => drawBitmap(atlas, texture, getAtlasOffsetPx(name), 0);
    const sprites = createSprites(theme);
    for (const name of SPRITE_NAMES) drawTexture(name, renderSprite(sprites[name]));
    for (const color of LOCK_COLORS) drawTexture(color, renderSprite(createLockSprite(color)));
    drawTexture('hiddenTrap', renderHiddenTrapTexture(theme));
    return atlas;
}

function createSprites(theme: Theme): Record<SpriteName, Sprite> {
    const { wall, corner, floor, roof, door } = THEME_MATERIALS[theme];
    const doorColors: RampColors = [door.color, GLASS_COLOR, LOCK_HEX_COLORS.gold];
    return {
        wall: wall.sprite,
        corner: corner.sprite,
        floor: floor.sprite,
        roof: createRampSprite(ROOF_TILES, [roof.color]),
        window: createRampSprite(WINDOW_PANE, [GLASS_COLOR]),
        doorUpper: createRampSprite(DOOR_UPPER_HALF, doorColors),
        doorLower: createRampSprite(DOOR_LOWER_HALF, doorColors),
        flag: createRampSprite(getIconSprite(COMMON_ITEM_ICONS.white_wool).grid, FLAG_COLORS),
        ladder: getIconSprite(COMMON_ITEM_ICONS.ladder),
        chestFront: getIconSprite(COMMON_ITEM_ICONS.chest),
        chestTop: getIconSprite(COMMON_ITEM_ICONS.chest, 'top'),
        lantern: getIconSprite(COMMON_ITEM_ICONS.glowstone),
        chimney: getIconSprite(COMMON_ITEM_ICONS.cobblestone),
        stone: getIconSprite(COMMON_ITEM_ICONS.stone),
        magma: getIconSprite(COMMON_ITEM_ICONS.magma),
        web: getIconSprite(COMMON_ITEM_ICONS.web),
        tnt: getIconSprite(COMMON_ITEM_ICONS.tnt),
        grassTop: getIconSprite(COMMON_ITEM_ICONS.grass_block, 'top'),
        grassSide: getIconSprite(COMMON_ITEM_ICONS.grass_block),
    };
}
