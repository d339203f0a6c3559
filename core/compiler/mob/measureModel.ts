import { round } from 'es-toolkit';
import { vec3, type mat4 } from 'gl-matrix';

import type { Part, PartType, Vector3 } from '@/core/model/modelSchema';
import { calculatePartMatrices, REST_POSE } from '@/core/model/partMatrices';
import { calculateBounds, type Bounds } from '@/core/model/quads';

type PartBounds = Bounds & { type: PartType };

/** The rest pose in pixels. Every bound includes `offsetY`, which moves the lowest point to y = 0. */
export type ModelMetrics = { offsetY: number; bounds: Bounds; partBounds: PartBounds[] };

const UNIT_CUBE_CORNERS = [0, 1].flatMap((x) => [0, 1].flatMap((y) => [0, 1].map((z) => [x, y, z])));

export function measureModel(parts: Part[]): ModelMetrics {
    const matrices = calculatePartMatrices(parts, REST_POSE);
    const cornersByPart = parts.map((part, index) => listPosedCorners(part, matrices[index]));
    const bounds = calculateBounds(cornersByPart.flat());
    const offsetY = round(-bounds.min[1], 3);
    return {
        offsetY,
        bounds: translateBounds(bounds, offsetY),
        partBounds: parts.map(({ type }, index) => ({
            type,
            ...translateBounds(calculateBounds(cornersByPart[index]), offsetY),
        })),
    };
}

export function getBoundsSize({ min, max }: Bounds): Vector3 {
    return [max[0] - min[0], max[1] - min[1], max[2] - min[2]];
}

function listPosedCorners({ origin, size }: Part, matrix: mat4): Vector3[] {
    return UNIT_CUBE_CORNERS.map(([x, y, z]) => {
        const corner: Vector3 = [origin[0] + size[0] * x, origin[1] + size[1] * y, origin[2] + size[2] * z];
        vec3.transformMat4(corner, corner, matrix);
        return corner;
    });
}

function translateBounds({ min, max }: Bounds, offsetY: number): Bounds {
    return { min: [min[0], min[1] + offsetY, min[2]], max: [max[0], max[1] + offsetY, max[2]] };
}
