import { useFrame } from '@react-three/fiber/native';
import { useRef, type PropsWithChildren } from 'react';
import type { DirectionalLight } from 'three';

import { colors } from '@/components/ui/theme';
import { LIGHTING } from '@/core/model/presentation';
import type { Bounds } from '@/core/model/quads';

type ModelStageProps = PropsWithChildren<{
    /** The ground is drawn under these bounds. */
    bounds: Bounds;
}>;

const GRID_DIVISION_COUNT = 14;
const GROUND_GAP = 0.2;

/** Lights, a ground grid and a shadow. Its children are positioned in left-handed model space. */
export function ModelStage({ bounds: { min, max }, children }: ModelStageProps) {
    const keyLightRef = useRef<DirectionalLight>(null);
    const shadowRadius = Math.max(Math.hypot(max[0] - min[0], max[2] - min[2]) * 0.34, 5);
    const gridSize = Math.max(shadowRadius * 5.5, (max[1] - min[1]) * 2);

    useFrame(({ camera }) =>
        keyLightRef.current?.position.fromArray(LIGHTING.keyDirection).applyQuaternion(camera.quaternion),
    );

    return (
        <>
            {/* three divides light by π for a Lambert surface. */}
            <ambientLight intensity={LIGHTING.ambientIntensity * Math.PI} />
            <directionalLight ref={keyLightRef} intensity={LIGHTING.keyIntensity * Math.PI} />
            <group scale={[-1, 1, 1]}>
                <group position={[(min[0] + max[0]) / 2, min[1] - GROUND_GAP, (min[2] + max[2]) / 2]}>
                    {/* Other `args` would replace the material, and compile its shader again. */}
                    <gridHelper
                        scale={gridSize}
                        args={[1, GRID_DIVISION_COUNT, colors.link, colors.link]}
                        material-transparent
                        material-opacity={0.14}
                        material-depthWrite={false}
                    />
                    <mesh rotation-x={-Math.PI / 2} scale={shadowRadius}>
                        <circleGeometry args={[1, 48]} />
                        <meshBasicMaterial color="black" transparent opacity={0.22} depthWrite={false} />
                    </mesh>
                </group>
                {children}
            </group>
        </>
    );
}
