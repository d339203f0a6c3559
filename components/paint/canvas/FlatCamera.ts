import { clamp } from 'es-toolkit/math/clamp';
import { OrthographicCamera, Vector2 } from 'three';

import { MAX_ZOOM, MIN_ZOOM, ViewportCamera } from '@/components/scene/ViewportCamera';
import type { Point, Rect } from '@/core/paint/bitmap';

/** `scale` is in points per texel at zoom 1. */
type Fit = { scale: number; bottomInset: number };

const MARGIN_POINTS = 8;
/** How far a zoomed texture can be pulled past its edge, which clears the buttons that float over it. */
const OVERSCROLL_POINTS = 64;
/** The area that a button in a bottom corner of the viewport covers. */
const CORNER_BUTTON_POINTS = { width: 60, height: 52 };

/** Looks straight at a texture. One scene unit is one texel, and y increases downwards. */
export class FlatCamera extends ViewportCamera {
    // `manual` stops react-three-fiber from overwriting the frustum.
    readonly camera = Object.assign(new OrthographicCamera(0, 1, 0, 1, -1, 1), { manual: true });

    /** The viewport position of the texture's top left corner. */
    readonly origin = new Vector2();
    private zoom = MIN_ZOOM;
    private hasPanned = false;

    /** `frame` is the area of the texture that fills the viewport at zoom 1, clear of any corner buttons. */
    constructor(
        readonly frame: Rect,
        private readonly hasCornerButtons = false,
    ) {
        super();
    }

    getZoom(): number {
        return this.zoom;
    }

    /** True while the view is zoomed in and the user has never moved it. */
    needsPanHint(): boolean {
        return this.zoom > MIN_ZOOM && !this.hasPanned;
    }

    getPointsPerTexel(): number {
        return this.zoom * this.calculateFit().scale;
    }

    /** Returns the texel under a viewport position. It can lie outside the texture. */
    getTexel({ x, y }: Point): Point {
        const scale = this.getPointsPerTexel();
        return { x: Math.floor((x - this.origin.x) / scale), y: Math.floor((y - this.origin.y) / scale) };
    }

    panBy(deltaX: number, deltaY: number): void {
        this.hasPanned ||= this.zoom > MIN_ZOOM;
        this.origin.add({ x: deltaX, y: deltaY });
        this.updateCamera();
    }

    /** Zooms while keeping the texel under `focus`, by default the viewport's centre, in place. */
    zoomAt(factor: number, focus: Point = this.viewportSize.clone().divideScalar(2)): void {
        const zoom = clamp(this.zoom * factor, MIN_ZOOM, MAX_ZOOM);
        this.origin
            .sub(focus)
            .multiplyScalar(zoom / this.zoom)
            .add(focus);
        this.zoom = zoom;
        this.updateCamera();
    }

    resetView(): void {
        this.zoomAt(MIN_ZOOM / this.zoom);
    }

    protected updateCamera(): void {
        const { camera, frame, origin, viewportSize } = this;
        const scale = this.getPointsPerTexel();
        const overscroll = OVERSCROLL_POINTS * Math.min(this.zoom - MIN_ZOOM, 1);
        const frameLeft = constrainFrameStart(
            origin.x + frame.x * scale,
            viewportSize.x - frame.width * scale,
            overscroll,
        );
        const frameTop = constrainFrameStart(
            origin.y + frame.y * scale,
            viewportSize.y - this.calculateFit().bottomInset - frame.height * scale,
            overscroll,
        );
        origin.set(frameLeft - frame.x * scale, frameTop - frame.y * scale);

        camera.left = -origin.x / scale;
        camera.right = (viewportSize.x - origin.x) / scale;
        camera.top = -origin.y / scale;
        camera.bottom = (viewportSize.y - origin.y) / scale;
        camera.updateProjectionMatrix();
        this.requestRender();
    }

    /** Fits the frame above the corner buttons or between them, whichever shows it larger. */
    private calculateFit(): Fit {
        if (!this.hasCornerButtons) return this.fitFrame(MARGIN_POINTS, 0);
        const fitAbove = this.fitFrame(MARGIN_POINTS, CORNER_BUTTON_POINTS.height);
        const fitBetween = this.fitFrame(CORNER_BUTTON_POINTS.width, 0);
        return fitAbove.scale >= fitBetween.scale ? fitAbove : fitBetween;
    }

    private fitFrame(sideInset: number, bottomInset: number): Fit {
        const width = Math.max(this.viewportSize.x - 2 * sideInset, 1);
        const height = Math.max(this.viewportSize.y - 2 * MARGIN_POINTS - bottomInset, 1);
        return { scale: Math.min(width / this.frame.width, height / this.frame.height), bottomInset };
    }
}

/** Centres a frame that is shorter than the viewport (`freeLength` > 0), and keeps a longer one covering it. */
function constrainFrameStart(start: number, freeLength: number, overscroll: number): number {
    const maxOffset = Math.max(-freeLength / 2, 0) + overscroll;
    return clamp(start, freeLength / 2 - maxOffset, freeLength / 2 + maxOffset);
}
