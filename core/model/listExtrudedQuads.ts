import { inRange } from 'es-toolkit/math/inRange';

import type { Bitmap } from '@/core/paint/bitmap';
import { getAlpha } from '@/core/paint/color';

import { CUBE_MODEL } from './cubeModel';
import type { FaceName } from './faces';
import type { Vector3 } from './modelSchema';
import { listPartQuads, type Quad } from './quads';

/** The texel offset of the neighbour that can cover each edge face. */
const NEIGHBOR_OFFSETS: Partial<Record<FaceName, [x: number, y: number]>> = {
    right: [-1, 0],
    left: [1, 0],
    top: [0, -1],
    bottom: [0, 1],
};

/** Turns each visible texel of `bitmap` into a cube, as the game does with a held item. It stands upright on y = 0. */
export function listExtrudedQuads({ width, height, pixels }: Bitmap): Quad[] {
    function isVisible(x: number, y: number): boolean {
        return inRange(x, width) && inRange(y, height) && getAlpha(pixels[y * width + x]) > 0;
    }

    function isExposed(faceName: FaceName, x: number, y: number): boolean {
        const offset = NEIGHBOR_OFFSETS[faceName];
        return !offset || !isVisible(x + offset[0], y + offset[1]);
    }

    return [...pixels.keys()].flatMap((index) => {
        const x = index % width;
        const y = Math.floor(index / width);
        if (!isVisible(x, y)) return [];

        const origin: Vector3 = [x - width / 2, height - 1 - y, -0.5];
        return listPartQuads({ ...CUBE_MODEL.parts[0], size: [1, 1, 1], origin }, 0)
            .filter(({ face }) => isExposed(face.name, x, y))
            .map(({ face, corners }) => ({ face: { ...face, rect: { x, y, width: 1, height: 1 } }, corners }));
    });
}
