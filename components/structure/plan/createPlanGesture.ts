import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { getCellIndex, isInsideGrid } from '@/core/structure/grid';
import { listStrokeCells, type Tool } from '@/core/structure/tools';

import type { PlanCamera } from './PlanCamera';
import type { StrokeRecorder } from './StrokeRecorder';

type PlanGestureOptions = {
    camera: PlanCamera;
    recorder: StrokeRecorder;
    tool: Tool;
    onPreview: (cellIndices: number[]) => void;
    /** A tap is a stroke of one cell. */
    onStroke: (path: number[]) => void;
    /** Called when the fingers lift, whether or not they moved the camera. */
    onRelease: () => void;
};

const DRAG_THRESHOLD_POINTS = 8;
const MAX_TAP_DURATION_MS = 5000;

/** One finger draws, or pans with the select tool. A second finger discards the stroke, and zooms and pans. */
export function createPlanGesture({
    camera,
    recorder,
    tool,
    onPreview,
    onStroke,
    onRelease,
}: PlanGestureOptions): ComposedGesture {
    function discardStroke(): void {
        recorder.clearStroke();
        onPreview([]);
    }

    const tapGesture = Gesture.Tap()
        .withTestId('plan-tap')
        .runOnJS(true)
        .maxDistance(DRAG_THRESHOLD_POINTS)
        .maxDuration(MAX_TAP_DURATION_MS)
        .onEnd(({ x, y }, isSuccessful) => {
            const position = camera.getPositionAt(x, y);
            if (isSuccessful && isInsideGrid(position)) onStroke([getCellIndex(position)]);
        });

    const panGesture = Gesture.Pan()
        .withTestId('plan-pan')
        .runOnJS(true)
        .averageTouches(true)
        .minDistance(DRAG_THRESHOLD_POINTS)
        .onBegin(({ x, y }) => {
            if (tool !== 'select') recorder.startStroke(camera.getPositionAt(x, y));
        })
        .onTouchesDown(({ allTouches }) => {
            if (allTouches.length > 1) discardStroke();
        })
        .onChange(({ x, y, changeX, changeY }) => {
            if (tool === 'select' || !recorder.path) return camera.panBy(changeX, changeY);
            const path = recorder.extendStroke(camera.getPositionAt(x, y));
            if (path) onPreview(listStrokeCells(tool, path));
        })
        .onEnd((_, isSuccessful) => {
            if (isSuccessful && recorder.path) onStroke(recorder.path);
        })
        .onFinalize(() => {
            discardStroke();
            onRelease();
        });

    const pinchGesture = Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) => camera.zoomBy(scaleChange, focalX, focalY))
        .onFinalize(onRelease);

    return Gesture.Race(tapGesture, Gesture.Simultaneous(panGesture, pinchGesture));
}
