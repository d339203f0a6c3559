import { useFrame } from '@react-three/fiber/native';
import { useRef } from 'react';
import { Matrix4, type InstancedMesh } from 'three';

import { colors } from '@/components/ui/theme';
import type { Part } from '@/core/model/modelSchema';
import { calculatePartMatrices } from '@/core/model/partMatrices';
import { AXES, createVector, replaceComponent } from '@/core/model/vector';

import type { MoveGizmo } from './MoveGizmo';

const EDGE_COUNT = 12;
const EDGE_THICKNESS_POINTS = 3.5;

/** The edges of the selected part, drawn as thin boxes because GL draws a line only one pixel wide. */
export function SelectionOutline({ gizmo }: { gizmo: MoveGizmo }) {
    const { parts, part } = gizmo;
    const meshRef = useRef<InstancedMesh>(null);

    useFrame(() => {
        const mesh = meshRef.current;
        if (!mesh) return;
        mesh.matrix.fromArray(calculatePartMatrices(parts, gizmo.getPose())[parts.indexOf(part)]);
        const thicknessPx = EDGE_THICKNESS_POINTS * gizmo.getPixelsPerPoint();
        listEdgeMatrices(part, thicknessPx).forEach((matrix, index) => mesh.setMatrixAt(index, matrix));
        mesh.instanceMatrix.needsUpdate = true;
    });

    return (
        // three computes the bounds of the instances only once, so culling would hide a later selection.
        <instancedMesh
            ref={meshRef}
            args={[undefined, undefined, EDGE_COUNT]}
            matrixAutoUpdate={false}
            frustumCulled={false}
        >
            <boxGeometry />
            <meshBasicMaterial color={colors.warning} />
        </instancedMesh>
    );
}

/** Each matrix turns the unit cube into one edge. */
function listEdgeMatrices({ origin, size }: Part, thicknessPx: number): Matrix4[] {
    const cornerRatios = [0, 1].flatMap((first) => [0, 1].map((second) => [0.5, first, second]));
    return AXES.flatMap((edgeAxis) => {
        const scale = replaceComponent([thicknessPx, thicknessPx, thicknessPx], edgeAxis, size[edgeAxis] + thicknessPx);
        return cornerRatios.map((ratios) => {
            const center = createVector((axis) => origin[axis] + size[axis] * ratios[(axis - edgeAxis + 3) % 3]);
            return new Matrix4().makeScale(...scale).setPosition(...center);
        });
    });
}
