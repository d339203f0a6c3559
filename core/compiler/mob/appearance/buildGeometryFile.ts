import { round } from 'es-toolkit/math/round';

import { FORMAT_VERSIONS } from '@/core/compiler/formatVersions';
import { calculateInflations } from '@/core/model/inflation';
import { PIXELS_PER_BLOCK, type Model, type Part, type Vector3 } from '@/core/model/modelSchema';
import { getPivot } from '@/core/model/pivot';
import type { Bounds } from '@/core/model/quads';

import type { ModelMetrics } from '../measureModel';

export type GeometrySource = { model: Model; metrics: ModelMetrics; scale: number };

const ANIMATION_MARGIN_BLOCKS = 1;

export function buildGeometryFile({ model, metrics, scale }: GeometrySource, identifier: string): object {
    const description = {
        identifier,
        texture_width: model.textureWidth,
        texture_height: model.textureHeight,
        ...buildVisibleBounds(metrics.bounds, scale),
    };
    return {
        format_version: FORMAT_VERSIONS.geometry,
        'minecraft:geometry': [{ description, bones: buildBones(model.parts, metrics.offsetY) }],
    };
}

/** The culling box, in blocks. It covers the enlarged mob, because the game is not known to scale it. */
function buildVisibleBounds({ min, max }: Bounds, scale: number): object {
    const blocksPerPixel = Math.max(scale, 1) / PIXELS_PER_BLOCK;
    const radiusPx = Math.hypot(Math.max(-min[0], max[0]), Math.max(-min[2], max[2]));
    return {
        visible_bounds_width: round(2 * radiusPx * blocksPerPixel + ANIMATION_MARGIN_BLOCKS, 2),
        visible_bounds_height: round(max[1] * blocksPerPixel + ANIMATION_MARGIN_BLOCKS, 2),
        visible_bounds_offset: [0, round((max[1] / 2) * blocksPerPixel, 2), 0],
    };
}

/** Builds one bone per part, with each parent before its children. As in the game's files, zero fields are left out. */
function buildBones(parts: Part[], offsetY: number): object[] {
    const inflations = calculateInflations(parts);
    const bones: object[] = [];

    function translatePoint(point: Vector3): Vector3 {
        return [round(point[0], 3), round(point[1] + offsetY, 3), round(point[2], 3)];
    }

    function addChildBones(parent?: Part): void {
        parts.forEach((part, index) => {
            if (part.parentId !== (parent?.id ?? null)) return;
            const inflate = inflations[index] > 0 ? round(inflations[index], 3) : undefined;
            bones.push({
                name: part.id,
                parent: parent?.id,
                pivot: translatePoint(getPivot(part, parent)),
                rotation: part.rotation.some((degrees) => degrees !== 0) ? part.rotation : undefined,
                cubes: [{ origin: translatePoint(part.origin), size: part.size, uv: part.uv, inflate }],
            });
            addChildBones(part);
        });
    }

    addChildBones();
    return bones;
}
