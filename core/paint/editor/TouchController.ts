import { clamp } from 'es-toolkit/math/clamp';

import type { Point } from '@/core/paint/bitmap';

import type { PaintDocument } from './PaintDocument';

/** What differs between the 3D view and the flat view. Positions and distances are in viewport points. */
export type CanvasProjection = {
    findTexel: (position: Point) => Point | undefined;
    getPointsPerTexel: () => number;
    dragBackground: (deltaX: number, deltaY: number) => void;
    panBy: (deltaX: number, deltaY: number) => void;
    zoomAt: (factor: number, focus: Point) => void;
};

type TouchMode = 'idle' | 'stroke' | 'backgroundDrag' | 'pinch';

// Several samples per texel, because a face that is seen at an angle has narrower texels.
const SAMPLES_PER_TEXEL = 4;
const MIN_SAMPLE_SPACING_POINTS = 0.25;
const MAX_SAMPLE_SPACING_POINTS = 2;
/** The first finger of a pinch moves at most this far before the second one lands. */
const PINCH_SLOP_POINTS = 60;

/** Turns touches into strokes and camera moves. `touches` always lists every finger on the canvas. */
export class TouchController {
    private mode: TouchMode = 'idle';
    private previousTouches: Point[] = [];
    private strokeLength = 0;

    constructor(
        private readonly paintDocument: PaintDocument,
        private readonly projection: CanvasProjection,
    ) {}

    handleTouchDown(touches: Point[]): void {
        this.previousTouches = touches;
        if (touches.length > 1) {
            if (this.strokeLength > PINCH_SLOP_POINTS) this.paintDocument.finishStroke();
            else this.paintDocument.cancelStroke();
            this.mode = 'pinch';
            return;
        }
        const texel = this.projection.findTexel(touches[0]);
        this.strokeLength = 0;
        this.mode = texel ? 'stroke' : 'backgroundDrag';
        if (texel) this.paintDocument.extendStroke(texel);
    }

    handleTouchMove(touches: Point[]): void {
        const { previousTouches } = this;
        this.previousTouches = touches;
        if (touches.length !== previousTouches.length) return;

        const [start] = previousTouches;
        const [end] = touches;
        if (this.mode === 'stroke') this.paintLine(start, end);
        if (this.mode === 'backgroundDrag') this.projection.dragBackground(end.x - start.x, end.y - start.y);
        if (this.mode === 'pinch' && touches.length > 1) this.applyPinch(previousTouches, touches);
    }

    /** A finger that remains after a pinch does nothing until the next touch. */
    handleTouchUp(): void {
        this.paintDocument.finishStroke();
        this.mode = 'idle';
    }

    private paintLine(start: Point, end: Point): void {
        const idealSpacing = this.projection.getPointsPerTexel() / SAMPLES_PER_TEXEL;
        const spacing = clamp(idealSpacing, MIN_SAMPLE_SPACING_POINTS, MAX_SAMPLE_SPACING_POINTS);
        const length = measureDistance(start, end);
        const sampleCount = Math.ceil(length / spacing);
        this.strokeLength += length;
        for (let index = 1; index <= sampleCount; index++) {
            const texel = this.projection.findTexel(interpolatePoints(start, end, index / sampleCount));
            if (texel) this.paintDocument.extendStroke(texel);
        }
    }

    private applyPinch([previousFirst, previousSecond]: Point[], [first, second]: Point[]): void {
        const previousFocus = interpolatePoints(previousFirst, previousSecond, 0.5);
        const focus = interpolatePoints(first, second, 0.5);
        const previousSpan = Math.max(measureDistance(previousFirst, previousSecond), 1);
        this.projection.zoomAt(measureDistance(first, second) / previousSpan, previousFocus);
        this.projection.panBy(focus.x - previousFocus.x, focus.y - previousFocus.y);
    }
}

function measureDistance(start: Point, end: Point): number {
    return Math.hypot(end.x - start.x, end.y - start.y);
}

function interpolatePoints(start: Point, end: Point, ratio: number): Point {
    return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}
