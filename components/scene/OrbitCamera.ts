import { clamp } from 'es-toolkit/math/clamp';
import { MathUtils, PerspectiveCamera, Raycaster, Vector2, Vector3, type Ray } from 'three';

import { THREE_QUARTER_VIEW, type ViewAngles } from '@/core/model/presentation';
import type { Bounds } from '@/core/model/quads';
import type { Point } from '@/core/paint/bitmap';

import { MAX_ZOOM, MIN_ZOOM, ViewportCamera } from './ViewportCamera';

const FIELD_OF_VIEW_DEGREES = 24;
const HALF_FIELD_TANGENT = Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEGREES / 2));
const FRAME_MARGIN = 1.04;
const ORBIT_DEGREES_PER_POINT = 0.6;
const MAX_PITCH_DEGREES = 85;

/** A camera that circles a model. Scene space is model space with x negated. */
export class OrbitCamera extends ViewportCamera {
    readonly camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES);

    private readonly panOffset = new Vector3();
    private bounds: Bounds = { min: [-8, 0, -8], max: [8, 16, 8] };
    private initialView = THREE_QUARTER_VIEW;
    private view = THREE_QUARTER_VIEW;

    /** Resets the camera to `initialView`, to which `resetView` then returns. */
    setInitialView(initialView: ViewAngles): void {
        if (initialView === this.initialView) return;
        this.initialView = initialView;
        this.resetView();
    }

    /** Makes `bounds`, in model space, fill the viewport at zoom 1. */
    frameBounds(bounds: Bounds): void {
        this.bounds = bounds;
        this.updateCamera();
    }

    /** Turns by a drag of (`deltaX`, `deltaY`) points. */
    orbitBy(deltaX: number, deltaY: number): void {
        const pitchDegrees = this.view.pitchDegrees + deltaY * ORBIT_DEGREES_PER_POINT;
        this.view = {
            yawDegrees: this.view.yawDegrees + deltaX * ORBIT_DEGREES_PER_POINT,
            pitchDegrees: clamp(pitchDegrees, -MAX_PITCH_DEGREES, MAX_PITCH_DEGREES),
        };
        this.updateCamera();
    }

    /** Moves the model with a drag of (`deltaX`, `deltaY`) points, at most as far as its own radius. */
    panBy(deltaX: number, deltaY: number): void {
        const unitsPerPoint = 1 / this.getPointsPerUnit();
        const movement = new Vector3(-deltaX, deltaY, 0).applyQuaternion(this.camera.quaternion);
        this.panOffset.addScaledVector(movement, unitsPerPoint).clampLength(0, this.getHalfSize().length());
        this.updateCamera();
    }

    zoomBy(factor: number): void {
        this.camera.zoom = clamp(this.camera.zoom * factor, MIN_ZOOM, MAX_ZOOM);
        this.updateCamera();
    }

    /** Zooms while keeping the model under the viewport point `focus` in place. */
    zoomAt(factor: number, focus: Point): void {
        const previousZoom = this.camera.zoom;
        this.zoomBy(factor);
        const ratio = 1 - this.camera.zoom / previousZoom;
        this.panBy((focus.x - this.viewportSize.x / 2) * ratio, (focus.y - this.viewportSize.y / 2) * ratio);
    }

    /** Returns the size on screen of one model unit at the camera's target. */
    getPointsPerUnit(): number {
        return (this.viewportSize.y * this.camera.zoom) / (2 * this.getHalfViewHeight());
    }

    resetView(): void {
        this.view = this.initialView;
        this.camera.zoom = MIN_ZOOM;
        this.panOffset.set(0, 0, 0);
        this.updateCamera();
    }

    /** Returns the ray in model space through the viewport point (`x`, `y`). */
    createModelRay(x: number, y: number): Ray {
        const raycaster = new Raycaster();
        raycaster.setFromCamera(
            new Vector2((2 * x) / this.viewportSize.x - 1, 1 - (2 * y) / this.viewportSize.y),
            this.camera,
        );
        raycaster.ray.origin.x *= -1;
        raycaster.ray.direction.x *= -1;
        return raycaster.ray;
    }

    private getHalfSize(): Vector3 {
        return new Vector3(...this.bounds.max)
            .sub(new Vector3(...this.bounds.min))
            .divideScalar(2)
            .clampScalar(0.5, Infinity);
    }

    private getHalfViewHeight(): number {
        const halfSize = this.getHalfSize();
        const horizontalRadius = Math.hypot(halfSize.x, halfSize.z);
        const pitch = MathUtils.degToRad(this.initialView.pitchDegrees);
        const halfHeight = halfSize.y * Math.cos(pitch) + horizontalRadius * Math.sin(pitch);
        return FRAME_MARGIN * Math.max(halfHeight, (horizontalRadius * this.viewportSize.y) / this.viewportSize.x);
    }

    protected updateCamera(): void {
        const { camera, view } = this;
        const { min, max } = this.bounds;
        const target = new Vector3(-(min[0] + max[0]), min[1] + max[1], min[2] + max[2])
            .divideScalar(2)
            .add(this.panOffset);
        const distance = this.getHalfViewHeight() / HALF_FIELD_TANGENT;
        const polarAngle = MathUtils.degToRad(90 - view.pitchDegrees);
        const azimuth = MathUtils.degToRad(180 - view.yawDegrees);

        camera.position.setFromSphericalCoords(distance, polarAngle, azimuth).add(target);
        camera.lookAt(target);
        camera.aspect = this.viewportSize.x / this.viewportSize.y;
        // Android has a 16-bit depth buffer, which needs the clipping planes close together.
        camera.near = distance * 0.3;
        camera.far = distance * 2;
        camera.updateProjectionMatrix();
        camera.updateMatrixWorld();
        this.requestRender();
    }
}
