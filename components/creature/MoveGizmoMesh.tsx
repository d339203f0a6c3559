import { useFrame } from '@react-three/fiber/native';
import { useRef } from 'react';
import { Vector3, type Group } from 'three';

import { colors } from '@/components/ui/theme';
import type { Part } from '@/core/model/modelSchema';
import { calculatePartMatrices } from '@/core/model/partMatrices';
import { AXES, createVector, replaceComponent } from '@/core/model/vector';

import { AXIS_STYLES } from './axisStyles';
import { HANDLE_LENGTH_POINTS, type MoveGizmo } from './MoveGizmo';

const UP = new Vector3(0, 1, 0);
const EDGE_THICKNESS_PX = 0.36;
const TIP_LENGTH_POINTS = 24;
const TIP_RADIUS_POINTS = 12;
const SHAFT_LENGTH_POINTS = HANDLE_LENGTH_POINTS - TIP_LENGTH_POINTS;
const SHAFT_RADIUS_POINTS = 3;

/** The outline of the selected part and its three handles. */
export function MoveGizmoMesh({ gizmo }: { gizmo: MoveGizmo }) {
    const { parts, part } = gizmo;
    const outlineRef = useRef<Group>(null);
    const handlesRef = useRef<Group>(null);

    useFrame(() => {
        outlineRef.current?.matrix.fromArray(calculatePartMatrices(parts, gizmo.getPose())[parts.indexOf(part)]);
        handlesRef.current?.matrix.copy(gizmo.getMatrix());
        const handles = gizmo.listHandles();
        handlesRef.current?.children.forEach((arrow, axis) => {
            arrow.position.copy(handles[axis].start);
            arrow.quaternion.setFromUnitVectors(UP, handles[axis].end.normalize());
            arrow.scale.setScalar(gizmo.getPixelsPerPoint());
        });
    });

    return (
        <>
            <group ref={outlineRef} matrixAutoUpdate={false}>
                {listEdges(part).map(({ center, size }, index) => (
                    <mesh key={index} position={center} scale={size}>
                        <boxGeometry />
                        <meshBasicMaterial color={colors.warning} />
                    </mesh>
                ))}
            </group>
            <group ref={handlesRef} matrixAutoUpdate={false}>
                {AXIS_STYLES.map(({ name, color }) => (
                    <Arrow key={name} color={color} />
                ))}
            </group>
        </>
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

/** Lists the twelve edges as thin boxes, because GL draws a line only one pixel wide. */
function listEdges({ origin, size }: Part) {
    const cornerRatios = [0, 1].flatMap((first) => [0, 1].map((second) => [0.5, first, second]));
    return AXES.flatMap((edgeAxis) =>
        cornerRatios.map((ratios) => ({
            center: createVector((axis) => origin[axis] + size[axis] * ratios[(axis - edgeAxis + 3) % 3]),
            size: replaceComponent(
                [EDGE_THICKNESS_PX, EDGE_THICKNESS_PX, EDGE_THICKNESS_PX],
                edgeAxis,
                size[edgeAxis] + EDGE_THICKNESS_PX,
            ),
        })),
    );
}
