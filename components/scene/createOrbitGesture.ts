import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { OrbitCamera } from './OrbitCamera';

/** One finger orbits while `canOrbit` returns true; two fingers zoom and pan. */
export function createOrbitGesture(orbitCamera: OrbitCamera, canOrbit = () => true): ComposedGesture {
    const panGesture = Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .onChange(({ numberOfPointers, changeX, changeY }) => {
            if (numberOfPointers > 1) orbitCamera.panBy(changeX, changeY);
            else if (canOrbit()) orbitCamera.orbitBy(changeX, changeY);
        });
    const pinchGesture = Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => orbitCamera.zoomBy(scaleChange));
    return Gesture.Simultaneous(panGesture, pinchGesture);
}
