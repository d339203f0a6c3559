import { useFrame } from '@react-three/fiber/native';
import { useMemo, useRef, useState } from 'react';
import { DoubleSide, type Group, type Material, type Texture } from 'three';

import { colors } from '@/components/ui/theme';
import { calculateInflations } from '@/core/model/inflation';
import type { Model, Part } from '@/core/model/modelSchema';
import { calculatePartMatrices, REST_POSE, type Pose } from '@/core/model/partMatrices';
import { hasMirroredUv, reflectPartMatrix } from '@/core/model/sharedUv';

import { PartMesh } from './PartMesh';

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
    // The parts share their materials, because three uploads every uniform again when the material changes.
    const [material, setMaterial] = useState<Material | null>(null);
    const [underlayMaterial, setUnderlayMaterial] = useState<Material | null>(null);
    const { parts, textureWidth, textureHeight } = model;
    const inflations = useMemo(() => calculateInflations(parts), [parts]);
    const mirrorFlags = useMemo(() => parts.map((part) => hasMirroredUv(part, parts)), [parts]);
    const restMatrices = useMemo(() => calculateMeshMatrices(parts, REST_POSE, mirrorFlags), [parts, mirrorFlags]);

    useFrame(({ clock }) => {
        const matrices = getPose ? calculateMeshMatrices(parts, getPose(clock.elapsedTime), mirrorFlags) : restMatrices;
        groupRef.current?.children.forEach((mesh, index) => mesh.matrix.fromArray(matrices[index]));
    });

    return (
        <group ref={groupRef}>
            <meshLambertMaterial
                ref={setMaterial}
                map={texture}
                side={DoubleSide}
                transparent={isTranslucent}
                alphaTest={isTranslucent ? 0.01 : 0.5}
            />
            {showsTransparentTexels && (
                // The polygon offset puts this surface behind every opaque texel.
                <meshLambertMaterial
                    ref={setUnderlayMaterial}
                    color={colors.link}
                    side={DoubleSide}
                    forceSinglePass
                    transparent
                    opacity={0.12}
                    depthWrite={false}
                    polygonOffset
                    polygonOffsetFactor={1}
                    polygonOffsetUnits={2}
                />
            )}
            {material &&
                parts.map((part, index) => (
                    <PartMesh
                        key={part.id}
                        part={part}
                        inflation={inflations[index]}
                        textureWidth={textureWidth}
                        textureHeight={textureHeight}
                        material={material}
                        underlayMaterial={underlayMaterial}
                        isVisible={!hiddenPartIds.includes(part.id)}
                    />
                ))}
        </group>
    );
}

function calculateMeshMatrices(parts: Part[], pose: Pose, mirrorFlags: boolean[]) {
    const matrices = calculatePartMatrices(parts, pose);
    matrices.forEach((matrix, index) => {
        if (mirrorFlags[index]) reflectPartMatrix(matrix, parts[index]);
    });
    return matrices;
}
