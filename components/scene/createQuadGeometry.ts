import { BufferGeometry, Float32BufferAttribute } from 'three';

import type { Quad } from '@/core/model/quads';

// Keeps antialiased edge samples from reading the neighbouring face's texels.
const UV_INSET_TEXELS = 0.02;
const TRIANGLE_CORNER_INDICES = [0, 2, 1, 2, 3, 1];

export function createQuadGeometry(quads: Quad[], textureWidth: number, textureHeight: number): BufferGeometry {
    const positions = quads.flatMap(({ corners }) => corners.flat());
    const uvs = quads.flatMap(({ face: { rect } }) => {
        const left = (rect.x + UV_INSET_TEXELS) / textureWidth;
        const right = (rect.x + rect.width - UV_INSET_TEXELS) / textureWidth;
        const top = (rect.y + UV_INSET_TEXELS) / textureHeight;
        const bottom = (rect.y + rect.height - UV_INSET_TEXELS) / textureHeight;
        return [left, top, right, top, left, bottom, right, bottom];
    });

    const geometry = new BufferGeometry()
        .setAttribute('position', new Float32BufferAttribute(positions, 3))
        .setAttribute('uv', new Float32BufferAttribute(uvs, 2))
        .setIndex(quads.flatMap((_, quadIndex) => TRIANGLE_CORNER_INDICES.map((index) => quadIndex * 4 + index)));
    geometry.computeVertexNormals();
    return geometry;
}
