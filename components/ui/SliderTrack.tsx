import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, layout, radii } from './theme';

type SliderTrackProps = ViewProps & {
    /** The thumb's position, between 0 and 1. */
    ratio: number;
    color: string;
    onSlide: (ratio: number) => void;
    onRelease: (ratio: number) => void;
};

const THUMB_SIZE = 26;
const DRAG_THRESHOLD = 6;

/** The draggable part of a slider. The thumb follows the finger on the UI thread. */
export function SliderTrack({ ratio, color, onSlide, onRelease, ...viewProps }: SliderTrackProps) {
    const [travel, setTravel] = useState(1);
    const thumbRatio = useSharedValue(ratio);
    const isDragging = useSharedValue(false);

    // Runs after every render, so that a released thumb also snaps back when the value did not change.
    useEffect(() => {
        if (!isDragging.get()) thumbRatio.set(ratio);
    });

    function getTouchRatio(x: number): number {
        'worklet';
        return Math.min(1, Math.max(0, (x - THUMB_SIZE / 2) / travel));
    }

    const panGesture = Gesture.Pan()
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onStart(() => isDragging.set(true))
        .onUpdate(({ x }) => {
            thumbRatio.set(getTouchRatio(x));
            scheduleOnRN(onSlide, getTouchRatio(x));
        })
        .onEnd(({ x }) => {
            isDragging.set(false);
            scheduleOnRN(onRelease, getTouchRatio(x));
        });
    const tapGesture = Gesture.Tap()
        .maxDistance(DRAG_THRESHOLD)
        .onEnd(({ x }) => scheduleOnRN(onRelease, getTouchRatio(x)));

    const fillStyle = useAnimatedStyle(() => ({ width: thumbRatio.get() * travel + THUMB_SIZE / 2 }));
    const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbRatio.get() * travel }] }));

    return (
        <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
            <View
                collapsable={false}
                onLayout={({ nativeEvent }) => setTravel(Math.max(1, nativeEvent.layout.width - THUMB_SIZE))}
                style={styles.touchArea}
                {...viewProps}
            >
                <View style={styles.track}>
                    <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
                </View>
                <Animated.View style={[styles.thumb, thumbStyle]} />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    touchArea: { flex: 1, height: layout.minTouchSize, justifyContent: 'center' },
    track: { height: 10, borderRadius: radii.pill, backgroundColor: colors.control },
    fill: { height: '100%', borderRadius: radii.pill },
    thumb: {
        position: 'absolute',
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.small,
        backgroundColor: colors.text,
    },
});
