import type { Part } from '@/core/model/modelSchema';
import { calculateBounds, listPosedQuads, type Bounds } from '@/core/model/quads';

const RADIUS_MARGIN_PX = 2;
const MIN_RADIUS_PX = 12;
const HEADROOM_RATIO = 0.25;

/** Returns bounds that frame the model at any yaw, with room for a handle above it and around a small model. */
export function calculateFrameBounds(parts: Part[]): Bounds {
    const corners = listPosedQuads(parts).flatMap((quad) => quad.corners);
    const { min, max } = calculateBounds(corners);
    const centerX = (min[0] + max[0]) / 2;
    const centerZ = (min[2] + max[2]) / 2;
    const modelRadius = Math.max(...corners.map(([x, , z]) => Math.hypot(x - centerX, z - centerZ)));
    const radius = Math.max(modelRadius + RADIUS_MARGIN_PX, MIN_RADIUS_PX);
    // The camera frames the circle around the bounds, so bounds without depth give exactly `radius`.
    return {
        min: [centerX - radius, min[1], centerZ],
        max: [centerX + radius, max[1] + (max[1] - min[1]) * HEADROOM_RATIO, centerZ],
    };
}
