import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { OrbitCamera } from './OrbitCamera';

/** One finger orbits; two fingers zoom and pan. */
export function createOrbitGesture(orbitCamera: OrbitCamera): ComposedGesture {
    const panGesture = Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .onChange(({ numberOfPointers, changeX, changeY }) => {
            if (numberOfPointers > 1) orbitCamera.panBy(changeX, changeY);
            else orbitCamera.orbitBy(changeX, changeY);
        });
    const pinchGesture = Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => orbitCamera.zoomBy(scaleChange));
    return Gesture.Simultaneous(panGesture, pinchGesture);
}
