import { createBitmap, type Bitmap } from '@/core/paint/bitmap';
import { drawBitmap } from '@/core/paint/drawBitmap';

import { listFaces } from './faces';
import { layOutModel } from './layOutModel';
import type { ViewAngles } from './presentation';
import { renderModel } from './renderModel';

/** The 16×16 textures of one block. */
export type CubeTextures = { top: Bitmap; side: Bitmap; bottom: Bitmap };

export const CUBE_VIEW: ViewAngles = { yawDegrees: 40, pitchDegrees: 28 };

export const CUBE_MODEL = layOutModel([
    {
        id: 'cube',
        type: 'other',
        parentId: null,
        mirrorPartId: null,
        size: [16, 16, 16],
        origin: [-8, 0, -8],
        rotation: [0, 0, 0],
        pivotRatio: null,
    },
]);

/** Arranges a block's textures in the UV layout of `CUBE_MODEL`. */
export function buildCubeTexture(textures: CubeTextures): Bitmap {
    const texture = createBitmap(CUBE_MODEL.textureWidth, CUBE_MODEL.textureHeight);
    for (const { name, rect } of CUBE_MODEL.parts.flatMap(listFaces)) {
        drawBitmap(texture, name === 'top' || name === 'bottom' ? textures[name] : textures.side, rect.x, rect.y);
    }
    return texture;
}

export function renderCube(textures: CubeTextures, sizePx: number): Bitmap {
    return renderModel(CUBE_MODEL.parts, buildCubeTexture(textures), sizePx, CUBE_VIEW);
}
