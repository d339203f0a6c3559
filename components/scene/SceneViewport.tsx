import { Canvas, useThree } from '@react-three/fiber/native';
import { useIsFocused } from 'expo-router';
import { useEffect, type PropsWithChildren } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture, type GestureType } from 'react-native-gesture-handler';

import type { ViewportCamera } from './ViewportCamera';

type SceneViewportProps = PropsWithChildren<{
    label: string;
    viewportCamera: ViewportCamera;
    gesture: ComposedGesture | GestureType;
    /** Renders every frame instead of on demand. */
    isAnimating?: boolean;
}>;

const RESIZE_FRAME_COUNT = 6;

/** The app's only GL view. It fills its parent, and is mounted only while its screen has focus. */
export function SceneViewport({ label, viewportCamera, gesture, isAnimating, children }: SceneViewportProps) {
    const isFocused = useIsFocused();

    return (
        <GestureDetector gesture={gesture}>
            <View
                accessible
                role="img"
                aria-label={label}
                collapsable={false}
                onLayout={({ nativeEvent: { layout } }) => viewportCamera.setViewportSize(layout.width, layout.height)}
                style={StyleSheet.absoluteFill}
            >
                {isFocused && (
                    // No colour management, so that texels look as they do in thumbnails. The canvas's own
                    // touch responder is off because it conflicts with the gesture.
                    <Canvas
                        flat
                        linear
                        legacy
                        pointerEvents="none"
                        camera={viewportCamera.camera}
                        frameloop={isAnimating ? 'always' : 'demand'}
                        // Reading a shader's log blocks the JavaScript thread until the GPU has compiled it.
                        onCreated={({ gl }) => (gl.debug.checkShaderErrors = false)}
                    >
                        <FrameRequester viewportCamera={viewportCamera} />
                        {children}
                    </Canvas>
                )}
            </View>
        </GestureDetector>
    );
}

function FrameRequester({ viewportCamera }: { viewportCamera: ViewportCamera }) {
    const invalidate = useThree((state) => state.invalidate);
    const size = useThree((state) => state.size);

    useEffect(() => viewportCamera.subscribeToChanges(() => invalidate()), [viewportCamera, invalidate]);

    // expo-gl resizes its buffers after the layout event, and does not report it.
    useEffect(() => invalidate(RESIZE_FRAME_COUNT), [size, invalidate]);

    useEffect(() => {
        // iOS suspends GL while the app is inactive.
        const subscription = AppState.addEventListener('change', () => invalidate());
        return () => subscription.remove();
    }, [invalidate]);

    return null;
}
