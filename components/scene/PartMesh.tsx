import { memo, useEffect, useMemo } from 'react';
import type { Material } from 'three';

import type { Part } from '@/core/model/modelSchema';
import { listPartQuads } from '@/core/model/quads';

import { createQuadGeometry } from './createQuadGeometry';

type PartMeshProps = {
    part: Part;
    inflation: number;
    textureWidth: number;
    textureHeight: number;
    material: Material;
    /** Draws the box a second time, for the texels that `material` discards. */
    underlayMaterial: Material | null;
    isVisible: boolean;
};

/** One box of a `BoxModelMesh`, which sets its matrix. */
export const PartMesh = memo(function PartMesh({
    part,
    inflation,
    textureWidth,
    textureHeight,
    material,
    underlayMaterial,
    isVisible,
}: PartMeshProps) {
    const geometry = useMemo(
        () => createQuadGeometry(listPartQuads(part, inflation), textureWidth, textureHeight),
        [part, inflation, textureWidth, textureHeight],
    );

    useEffect(() => () => geometry.dispose(), [geometry]);

    return (
        <mesh geometry={geometry} material={material} matrixAutoUpdate={false} visible={isVisible}>
            {underlayMaterial && <mesh geometry={geometry} material={underlayMaterial} />}
        </mesh>
    );
});
