import { Dimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { PaintDocument } from '@/core/paint/editor/PaintDocument';
import { TouchController, type CanvasProjection } from '@/core/paint/editor/TouchController';

const BACK_GESTURE_EDGE_POINTS = 24;

/** Uses the raw touches of a pan, because its own callbacks report neither a tap nor each finger's position. */
export function createPaintGesture(paintDocument: PaintDocument, projection: CanvasProjection): PanGesture {
    const controller = new TouchController(paintDocument, projection);
    // An object, because the worklets plugin gives each gesture callback its own copy of a captured variable.
    const touchStart = { isAtScreenEdge: false };

    return Gesture.Pan()
        .withTestId('paint-gesture')
        .runOnJS(true)
        .minDistance(0)
        .onTouchesDown(({ allTouches }) => {
            const [{ absoluteX }] = allTouches;
            touchStart.isAtScreenEdge =
                Math.min(absoluteX, Dimensions.get('window').width - absoluteX) < BACK_GESTURE_EDGE_POINTS;
            controller.handleTouchDown(allTouches);
        })
        .onTouchesMove(({ allTouches }) => controller.handleTouchMove(allTouches))
        .onTouchesUp(() => controller.handleTouchUp())
        .onTouchesCancelled(() => {
            // Android delivers the start of its back gesture as a touch, which must leave no mark.
            if (touchStart.isAtScreenEdge) paintDocument.cancelStroke();
        })
        .onFinalize(() => controller.handleTouchUp());
}
