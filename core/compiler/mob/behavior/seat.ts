import { maxBy } from 'es-toolkit/array/maxBy';
import { round } from 'es-toolkit/math/round';

import { PIXELS_PER_BLOCK, type Vector3 } from '@/core/model/modelSchema';
import type { Bounds } from '@/core/model/quads';

import { getBoundsSize, type ModelMetrics } from '../measureModel';

// A rider's hips are this far above the seat position, whatever the mount's scale.
const RIDER_HIP_HEIGHT_BLOCKS = 0.2;

/**
 * Returns the seat in unscaled blocks: above the centre of the largest body part, on the highest part there
 * that is at least half as wide. The rider thus sits on a hump or an upright mob's head, but not on a fin.
 */
export function calculateSeatPosition({ bounds, partBounds }: ModelMetrics, scale: number): Vector3 {
    const bodyParts = partBounds.filter(({ type }) => type === 'body');
    const torso = maxBy(bodyParts, calculateVolume) ?? bounds;
    const centerX = (torso.min[0] + torso.max[0]) / 2;
    const centerZ = (torso.min[2] + torso.max[2]) / 2;
    const minWidthPx = getBoundsSize(torso)[0] / 2;
    const supports = partBounds.filter(
        (part) => containsColumn(part, centerX, centerZ) && getBoundsSize(part)[0] >= minWidthPx,
    );
    const topPx = Math.max(torso.max[1], ...supports.map(({ max }) => max[1]));
    const seatY = Math.max(topPx / PIXELS_PER_BLOCK - RIDER_HIP_HEIGHT_BLOCKS / scale, 0);
    // A seat's +Z is forward, opposite to the geometry's.
    return [0, round(seatY, 3), round(-centerZ / PIXELS_PER_BLOCK, 3)];
}

function calculateVolume(bounds: Bounds): number {
    const [width, height, depth] = getBoundsSize(bounds);
    return width * height * depth;
}

function containsColumn({ min, max }: Bounds, x: number, z: number): boolean {
    return min[0] <= x && x <= max[0] && min[2] <= z && z <= max[2];
}
