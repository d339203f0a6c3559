import type { Bitmap } from '@/core/paint/bitmap';
import { getAlpha } from '@/core/paint/color';

import { CUBE_MODEL } from './cubeModel';
import type { Part } from './modelSchema';
import { listPartQuads, type Quad } from './quads';

/** Turns each visible texel of `bitmap` into a cube, as the game does with a held item. It stands upright on y = 0. */
export function listExtrudedQuads({ width, height, pixels }: Bitmap): Quad[] {
    return [...pixels].flatMap((color, index) => {
        if (getAlpha(color) === 0) return [];

        const rect = { x: index % width, y: Math.floor(index / width), width: 1, height: 1 };
        const voxel: Part = {
            ...CUBE_MODEL.parts[0],
            size: [1, 1, 1],
            origin: [rect.x - width / 2, height - 1 - rect.y, -0.5],
        };
        return listPartQuads(voxel, 0).map(({ face, corners }) => ({ face: { ...face, rect }, corners }));
    });
}
