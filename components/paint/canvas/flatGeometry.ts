import { range } from 'es-toolkit/math/range';
import { BufferGeometry, Float32BufferAttribute } from 'three';

import type { Rect } from '@/core/paint/bitmap';

type Vertex = [x: number, y: number];

/** Two triangles per rect, each mapped to the same rect of the texture. */
export function createRectGeometry(rects: Rect[], textureWidth: number, textureHeight: number): BufferGeometry {
    const vertices = rects.flatMap((rect) => listCorners(rect, [0, 1, 2, 2, 3, 0]));
    const uvs = vertices.flatMap(([x, y]) => [x / textureWidth, y / textureHeight]);
    return createGeometry(vertices).setAttribute('uv', new Float32BufferAttribute(uvs, 2));
}

/** Line segments around each rect. */
export function createOutlineGeometry(rects: Rect[]): BufferGeometry {
    return createGeometry(rects.flatMap((rect) => listCorners(rect, [0, 1, 1, 2, 2, 3, 3, 0])));
}

/** Line segments between the texels of each rect. */
export function createGridGeometry(rects: Rect[]): BufferGeometry {
    return createGeometry(
        rects.flatMap((rect) => [
            ...range(1, rect.width).flatMap((width) => listCorners({ ...rect, width }, [1, 2])),
            ...range(1, rect.height).flatMap((height) => listCorners({ ...rect, height }, [2, 3])),
        ]),
    );
}

/** `cornerIndices` count clockwise from the top left. */
function listCorners({ x, y, width, height }: Rect, cornerIndices: number[]): Vertex[] {
    const corners: Vertex[] = [
        [x, y],
        [x + width, y],
        [x + width, y + height],
        [x, y + height],
    ];
    return cornerIndices.map((index) => corners[index]);
}

function createGeometry(vertices: Vertex[]): BufferGeometry {
    const positions = vertices.flatMap(([x, y]) => [x, y, 0]);
    return new BufferGeometry().setAttribute('position', new Float32BufferAttribute(positions, 3));
}
