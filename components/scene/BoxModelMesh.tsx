import { useFrame } from '@react-three/fiber/native';
import { useEffect, useMemo, useRef } from 'react';
import { DoubleSide, type Group, type Texture } from 'three';

import { calculateInflations } from '@/core/model/inflation';
import type { Model } from '@/core/model/modelSchema';
import { calculatePartMatrices, REST_POSE, type Pose } from '@/core/model/partMatrices';
import { listPartQuads } from '@/core/model/quads';

import { createQuadGeometry } from './createQuadGeometry';

type BoxModelMeshProps = {
    model: Model;
    texture: Texture;
    getPose?: (timeSeconds: number) => Pose;
    hiddenPartIds?: readonly string[];
    /** Blends partial alpha, as the game does for blocks. Otherwise a texel is opaque or a hole. */
    isTranslucent?: boolean;
};

/** One mesh per part, in the order of `model.parts`. */
export function BoxModelMesh({
    model,
    texture,
    getPose,
    hiddenPartIds = [],
    isTranslucent = false,
}: BoxModelMeshProps) {
    const groupRef = useRef<Group>(null);
    const geometries = useMemo(() => createPartGeometries(model), [model]);

    useEffect(() => () => geometries.forEach((geometry) => geometry.dispose()), [geometries]);

    useFrame(({ clock }) => {
        const matrices = calculatePartMatrices(model.parts, getPose?.(clock.elapsedTime) ?? REST_POSE);
        groupRef.current?.children.forEach((mesh, index) => mesh.matrix.fromArray(matrices[index]));
    });

    return (
        <group ref={groupRef}>
            {model.parts.map((part, index) => (
                <mesh
                    key={part.id}
                    geometry={geometries[index]}
                    matrixAutoUpdate={false}
                    visible={!hiddenPartIds.includes(part.id)}
                >
                    <meshLambertMaterial
                        map={texture}
                        side={DoubleSide}
                        transparent={isTranslucent}
                        alphaTest={isTranslucent ? 0.01 : 0.5}
                    />
                </mesh>
            ))}
        </group>
    );
}

function createPartGeometries({ parts, textureWidth, textureHeight }: Model) {
    const inflations = calculateInflations(parts);
    return parts.map((part, index) =>
        createQuadGeometry(listPartQuads(part, inflations[index]), textureWidth, textureHeight),
    );
}
