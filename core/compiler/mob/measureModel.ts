import { round } from 'es-toolkit/math/round';

import type { Part, PartType, Vector3 } from '@/core/model/modelSchema';
import { REST_POSE } from '@/core/model/partMatrices';
import { calculatePartBounds } from '@/core/model/partSpace';
import { combineBounds, type Bounds } from '@/core/model/quads';

type PartBounds = Bounds & { type: PartType };

/** The rest pose in pixels. Every bound includes `offsetY`, which moves the lowest point to y = 0. */
export type ModelMetrics = { offsetY: number; bounds: Bounds; partBounds: PartBounds[] };

export function measureModel(parts: Part[]): ModelMetrics {
    const boundsByPart = calculatePartBounds(parts, REST_POSE);
    const bounds = combineBounds(boundsByPart);
    const offsetY = round(-bounds.min[1], 3);
    return {
        offsetY,
        bounds: translateBounds(bounds, offsetY),
        partBounds: parts.map(({ type }, index) => ({ type, ...translateBounds(boundsByPart[index], offsetY) })),
    };
}

export function getBoundsSize({ min, max }: Bounds): Vector3 {
    return [max[0] - min[0], max[1] - min[1], max[2] - min[2]];
}

function translateBounds({ min, max }: Bounds, offsetY: number): Bounds {
    return { min: [min[0], min[1] + offsetY, min[2]], max: [max[0], max[1] + offsetY, max[2]] };
}
