import { clamp } from 'es-toolkit';
import { MathUtils, PerspectiveCamera, Raycaster, Vector2, Vector3, type Ray } from 'three';

import { THREE_QUARTER_VIEW, type ViewAngles } from '@/core/model/presentation';
import type { Bounds } from '@/core/model/quads';

const FIELD_OF_VIEW_DEGREES = 24;
const HALF_FIELD_TANGENT = Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEGREES / 2));
const FRAME_MARGIN = 1.04;
const ORBIT_DEGREES_PER_POINT = 0.6;
const MAX_PITCH_DEGREES = 85;
const MIN_ZOOM = 1;
const MAX_ZOOM = 16;

/**
 * A camera that circles a model. It lives outside the canvas, because Android destroys the GL context whenever
 * the view detaches. Scene space is model space with x negated.
 */
export class OrbitCamera {
    readonly camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES);

    private readonly listeners = new Set<() => void>();
    private readonly viewportSize = new Vector2(1, 1);
    private readonly panOffset = new Vector3();
    private bounds: Bounds = { min: [-8, 0, -8], max: [8, 16, 8] };
    private view: ViewAngles;

    constructor(private readonly initialView = THREE_QUARTER_VIEW) {
        this.view = initialView;
    }

    /** Calls `listener` whenever the scene needs a new frame. Returns a function that unsubscribes. */
    subscribeToChanges(listener: () => void): () => void {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    }

    requestRender(): void {
        this.listeners.forEach((listener) => listener());
    }

    setViewportSize(width: number, height: number): void {
        this.viewportSize.set(Math.max(width, 1), Math.max(height, 1));
        this.updateCamera();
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
        const unitsPerPoint = (2 * this.getHalfViewHeight()) / this.camera.zoom / this.viewportSize.y;
        const movement = new Vector3(-deltaX, deltaY, 0).applyQuaternion(this.camera.quaternion);
        this.panOffset.addScaledVector(movement, unitsPerPoint).clampLength(0, this.getHalfSize().length());
        this.updateCamera();
    }

    zoomBy(factor: number): void {
        this.camera.zoom = clamp(this.camera.zoom * factor, MIN_ZOOM, MAX_ZOOM);
        this.updateCamera();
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

    private updateCamera(): void {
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
