import { useFrame } from '@react-three/fiber/native';
import { useRef } from 'react';
import { Vector3, type Group } from 'three';

import { AXIS_STYLES } from './axisStyles';
import { HANDLE_LENGTH_POINTS, type MoveGizmo } from './MoveGizmo';

const UP = new Vector3(0, 1, 0);
const TIP_LENGTH_POINTS = 24;
const TIP_RADIUS_POINTS = 12;
const SHAFT_LENGTH_POINTS = HANDLE_LENGTH_POINTS - TIP_LENGTH_POINTS;
const SHAFT_RADIUS_POINTS = 3;

/** The three handles of the selected part. */
export function MoveGizmoMesh({ gizmo }: { gizmo: MoveGizmo }) {
    const groupRef = useRef<Group>(null);

    useFrame(() => {
        const handles = gizmo.listHandles();
        const pixelsPerPoint = gizmo.getPixelsPerPoint();
        groupRef.current?.matrix.copy(gizmo.getMatrix());
        groupRef.current?.children.forEach((arrow, axis) => {
            arrow.position.copy(handles[axis].start);
            arrow.quaternion.setFromUnitVectors(UP, handles[axis].end.normalize());
            arrow.scale.setScalar(pixelsPerPoint);
        });
    });

    return (
        <group ref={groupRef} matrixAutoUpdate={false}>
            {AXIS_STYLES.map(({ name, color }) => (
                <Arrow key={name} color={color} />
            ))}
        </group>
    );
}

/** Points along +Y, measures in viewport points, and is drawn over the model. */
function Arrow({ color }: { color: string }) {
    const material = <meshLambertMaterial color={color} transparent depthTest={false} />;
    return (
        <group renderOrder={1}>
            <mesh position-y={SHAFT_LENGTH_POINTS / 2}>
                <cylinderGeometry args={[SHAFT_RADIUS_POINTS, SHAFT_RADIUS_POINTS, SHAFT_LENGTH_POINTS]} />
                {material}
            </mesh>
            <mesh position-y={SHAFT_LENGTH_POINTS + TIP_LENGTH_POINTS / 2}>
                <coneGeometry args={[TIP_RADIUS_POINTS, TIP_LENGTH_POINTS]} />
                {material}
            </mesh>
        </group>
    );
}
