import type { FaceName } from '@/core/model/faces';
import type { Vector3 } from '@/core/model/modelSchema';
import { parsePixelGrid } from '@/core/paint/pixelGrid';

import type { BasePart } from './mobBase';

export const KEEP_CHARACTER = '.';
export const ERASE_CHARACTER = '_';

const DECAL_NAMES = ['front', 'back', 'side', 'top', 'bottom'] as const;

type DecalName = (typeof DECAL_NAMES)[number];

/** Returns the decal character at a voxel, whose coordinates are measured from the box's origin. */
export type DecalSampler = (voxel: Vector3) => string;

export function createDecalSampler(part: BasePart, faceName: FaceName): DecalSampler {
    const faceDecalName = faceName === 'left' || faceName === 'right' ? 'side' : faceName;
    const decalName = part.isExtruded ? DECAL_NAMES.find((name) => part[name] !== undefined) : faceDecalName;
    const grid = decalName && part[decalName];
    if (!decalName || !grid) return () => KEEP_CHARACTER;

    const rows = parsePixelGrid(grid);
    const [lastColumn, lastRow] = projectVoxel([part.size[0] - 1, 0, 0], part.size, decalName);
    const leftMargin = (lastColumn + 1 - rows[0].length) / 2;
    const isRectangular = rows.every((row) => row.length === rows[0].length);
    if (!isRectangular || rows.length > lastRow + 1 || leftMargin < 0 || !Number.isInteger(leftMargin)) {
        throw new RangeError(
            `${part.name}.${decalName} must be a rectangle that can be centred in ${lastColumn + 1}×${lastRow + 1}, ` +
                `got row lengths ${rows.map((row) => row.length).join(', ')}`,
        );
    }

    return (voxel) => {
        const [column, row] = projectVoxel(voxel, part.size, decalName);
        return rows.at(row)?.[column - leftMargin] ?? KEEP_CHARACTER;
    };
}

function projectVoxel([x, y, z]: Vector3, [, height, depth]: Vector3, decalName: DecalName): [number, number] {
    switch (decalName) {
        case 'front':
        case 'back':
            return [x, height - 1 - y];
        case 'side':
            return [depth - 1 - z, height - 1 - y];
        case 'top':
        case 'bottom':
            return [x, depth - 1 - z];
    }
}
