import { colord } from 'colord';
import { sortBy } from 'es-toolkit/array/sortBy';

import { WORN_ARMOR_GRIDS } from '@/core/catalog/defaultTextures/wornArmorGrids';
import { renderSprite, type Sprite } from '@/core/catalog/sprites/sprite';
import { describeTexture } from '@/core/mod/describeTexture';
import type { Texture } from '@/core/mod/textureSchema';
import { createBitmap, type Bitmap } from '@/core/paint/bitmap';
import { drawBitmap } from '@/core/paint/drawBitmap';

import { ARMOR_BOXES, WORN_TEXTURE_HEIGHT, WORN_TEXTURE_WIDTH } from './armorModel';
import type { Armor } from './itemSchema';
import { createDefaultItemBitmap } from './itemTextures';

/** Derives the worn texture of a piece from the two main colours of its icon. */
export function createWornBitmap(armor: Pick<Armor, 'itemType' | 'spriteId' | 'texture'>): Bitmap {
    const legend = createLegend(armor.texture ?? describeTexture(armor.spriteId, createDefaultItemBitmap(armor)));
    const bitmap = createBitmap(WORN_TEXTURE_WIDTH, WORN_TEXTURE_HEIGHT);
    for (const { boxName, grid } of WORN_ARMOR_GRIDS[armor.itemType]) {
        drawBitmap(bitmap, renderSprite({ grid, legend }), ...ARMOR_BOXES[boxName].uv);
    }
    return bitmap;
}

/** The darker of an icon's two main colours is normally its outline. */
function createLegend({ primaryColor, secondaryColor }: Texture): Sprite['legend'] {
    const [edge, main] = sortBy([colord(primaryColor), colord(secondaryColor)], [(color) => color.brightness()]);
    return { H: main.lighten(0.16).toHex(), m: main.toHex(), s: main.darken(0.12).toHex(), '#': edge.toHex() };
}
