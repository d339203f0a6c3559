import type { Part } from './modelSchema';

type PartGeometry = Pick<Part, 'size' | 'origin' | 'rotation' | 'pivotRatio'>;

/** Reflects a part's geometry in the plane x = `planeX`. Subtracting from 0 avoids −0, which JSON does not keep. */
export function mirrorGeometry({ size, origin, rotation, pivotRatio }: PartGeometry, planeX = 0): PartGeometry {
    return {
        size: [...size],
        origin: [2 * planeX - (origin[0] + size[0]), origin[1], origin[2]],
        rotation: [rotation[0], 0 - rotation[1], 0 - rotation[2]],
        pivotRatio: pivotRatio && [1 - pivotRatio[0], pivotRatio[1], pivotRatio[2]],
    };
}
