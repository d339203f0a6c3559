import { useFrame } from '@react-three/fiber/native';
import { useEffect, useMemo, useRef } from 'react';
import { DoubleSide, type Group, type Texture } from 'three';

import { colors } from '@/components/ui/theme';
import { calculateInflations } from '@/core/model/inflation';
import type { Model } from '@/core/model/modelSchema';
import { calculatePartMatrices, REST_POSE, type Pose } from '@/core/model/partMatrices';
import { listPartQuads } from '@/core/model/quads';
import { hasMirroredUv, reflectPartMatrix } from '@/core/model/sharedUv';

import { createQuadGeometry } from './createQuadGeometry';

type BoxModelMeshProps = {
    model: Model;
    texture: Texture;
    getPose?: (timeSeconds: number) => Pose;
    hiddenPartIds?: readonly string[];
    /** Blends partial alpha, as the game does for blocks. Otherwise a texel is opaque or a hole. */
    isTranslucent?: boolean;
    /** Draws transparent texels faintly, so that they can be found and painted. */
    showsTransparentTexels?: boolean;
};

/** One mesh per part, in the order of `model.parts`. */
export function BoxModelMesh({
    model,
    texture,
    getPose,
    hiddenPartIds = [],
    isTranslucent = false,
    showsTransparentTexels = false,
}: BoxModelMeshProps) {
    const groupRef = useRef<Group>(null);
    const geometries = useMemo(() => createPartGeometries(model), [model]);
    const mirrorFlags = useMemo(() => model.parts.map((part) => hasMirroredUv(part, model.parts)), [model]);

    useEffect(() => () => geometries.forEach((geometry) => geometry.dispose()), [geometries]);

    useFrame(({ clock }) => {
        const matrices = calculatePartMatrices(model.parts, getPose?.(clock.elapsedTime) ?? REST_POSE);
        groupRef.current?.children.forEach((mesh, index) => {
            if (mirrorFlags[index]) reflectPartMatrix(matrices[index], model.parts[index]);
            mesh.matrix.fromArray(matrices[index]);
        });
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
                    {showsTransparentTexels && (
                        <mesh geometry={geometries[index]}>
                            {/* The polygon offset puts this surface behind every opaque texel. */}
                            <meshLambertMaterial
                                color={colors.link}
                                side={DoubleSide}
                                transparent
                                opacity={0.12}
                                depthWrite={false}
                                polygonOffset
                                polygonOffsetFactor={1}
                                polygonOffsetUnits={2}
                            />
                        </mesh>
                    )}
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
