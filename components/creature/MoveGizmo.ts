import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { Matrix4, Plane, Vector3, type Ray } from 'three';

import type { OrbitCamera } from '@/components/scene/OrbitCamera';
import { listPairOffsets } from '@/core/mod/creature/transformParts';
import type { Part, Vector3 as Offset } from '@/core/model/modelSchema';
import type { Pose } from '@/core/model/partMatrices';
import { calculateParentMatrix, calculatePosedCenter } from '@/core/model/partSpace';
import { AXES, createVector, type AxisIndex } from '@/core/model/vector';

/** An arrow in gizmo space, from a face of the part outwards. */
type Handle = { axis: AxisIndex; start: Vector3; end: Vector3 };

/** The finger moves on `plane`, and the part follows it along `axes`. */
type Drag = { axes: AxisIndex[]; plane: Plane; startPoint: Vector3 };

export const HANDLE_LENGTH_POINTS = 56;
const HANDLE_TOUCH_RADIUS_POINTS = 22;

/**
 * Turns a drag into a whole-pixel offset of one part, outside React. Gizmo space starts at the part's centre and
 * has the axes of its parent. `x` and `y` are viewport points.
 */
export class MoveGizmo {
    offset: Offset = [0, 0, 0];

    private drag: Drag | null = null;
    private readonly toModelSpace: Matrix4;
    private readonly toGizmoSpace: Matrix4;

    constructor(
        private readonly orbitCamera: OrbitCamera,
        readonly parts: Part[],
        readonly part: Part,
    ) {
        this.toModelSpace = new Matrix4()
            .fromArray([...calculateParentMatrix(parts, part.id)])
            .setPosition(...calculatePosedCenter(parts, part.id));
        this.toGizmoSpace = this.toModelSpace.clone().invert();
    }

    get isDragging(): boolean {
        return this.drag !== null;
    }

    /** Returns the matrix from gizmo space to model space, including the current offset. */
    getMatrix(): Matrix4 {
        return new Matrix4().makeTranslation(...this.offset).premultiply(this.toModelSpace);
    }

    /** Returns the pose that shows the current offset. */
    getPose(): Pose {
        const moves = listPairOffsets(this.part, this.offset);
        return new Map(moves.map(({ partId, offset }) => [partId, { rotation: [0, 0, 0], position: offset }]));
    }

    /** Returns how many model pixels one viewport point covers at the part's distance. */
    getPixelsPerPoint(): number {
        const { origin, direction } = this.createRay(0, 0);
        return origin.length() * direction.angleTo(this.createRay(1, 0).direction);
    }

    /** The vertical handle points up, and the other two are on the sides that face the camera. */
    listHandles(): Handle[] {
        const cameraPosition = this.createRay(0, 0).origin;
        const lengthPx = HANDLE_LENGTH_POINTS * this.getPixelsPerPoint();
        return AXES.map((axis) => {
            const sign = axis !== 1 && cameraPosition.getComponent(axis) < 0 ? -1 : 1;
            const startPx = this.part.size[axis] / 2;
            return {
                axis,
                start: createAxisVector(axis, sign * startPx),
                end: createAxisVector(axis, sign * (startPx + lengthPx)),
            };
        });
    }

    /** Starts a drag along one axis if the point is on a handle. */
    startHandleDrag(x: number, y: number): void {
        const ray = this.createRay(x, y);
        const getDistance = ({ start, end }: Handle) => Math.sqrt(ray.distanceSqToSegment(start, end));
        const handle = minBy(this.listHandles(), getDistance);
        if (!handle || getDistance(handle) > HANDLE_TOUCH_RADIUS_POINTS * this.getPixelsPerPoint()) return;

        this.startDrag(ray, [handle.axis], ray.direction.clone().setComponent(handle.axis, 0).normalize());
    }

    /** Starts a drag along the two axes that lie most nearly across the screen. */
    startPlaneDrag(x: number, y: number): void {
        const ray = this.createRay(x, y);
        const depthAxis = maxBy(AXES, (axis) => Math.abs(ray.direction.getComponent(axis)));
        const axes = AXES.filter((axis) => axis !== depthAxis);
        this.startDrag(ray, axes, createAxisVector(depthAxis, 1));
    }

    /** Returns whether `offset` changed. */
    updateDrag(x: number, y: number): boolean {
        const { drag } = this;
        const point = drag && this.createRay(x, y).intersectPlane(drag.plane, new Vector3());
        if (!point) return false;

        const movement = point.sub(drag.startPoint);
        const previousOffset = this.offset;
        this.offset = createVector((axis) => (drag.axes.includes(axis) ? Math.round(movement.getComponent(axis)) : 0));
        return !isEqual(this.offset, previousOffset);
    }

    /** Returns the final offset, or null if the part has not moved. */
    finishDrag(): Offset | null {
        const { offset } = this;
        this.drag = null;
        this.offset = [0, 0, 0];
        return offset.some((component) => component !== 0) ? offset : null;
    }

    private startDrag(ray: Ray, axes: AxisIndex[], planeNormal: Vector3): void {
        const plane = new Plane(planeNormal, 0);
        const startPoint = ray.intersectPlane(plane, new Vector3());
        this.drag = startPoint && { axes, plane, startPoint };
    }

    private createRay(x: number, y: number): Ray {
        return this.orbitCamera.createModelRay(x, y).applyMatrix4(this.toGizmoSpace);
    }
}

function createAxisVector(axis: AxisIndex, length: number): Vector3 {
    return new Vector3().setComponent(axis, length);
}
