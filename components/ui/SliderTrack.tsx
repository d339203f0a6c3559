import { memo, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, layout, radii } from './theme';

type SliderTrackProps = ViewProps & {
    /** The position of the resting thumb, between 0 and 1. */
    ratio: number;
    color: string;
    onSlide: (ratio: number) => void;
    onRelease: (ratio: number) => void;
};

const THUMB_SIZE = 26;
const DRAG_THRESHOLD = 6;

/** The draggable part of a slider. The thumb follows the finger on the UI thread. */
export const SliderTrack = memo(function SliderTrack({
    ratio,
    color,
    onSlide,
    onRelease,
    ...viewProps
}: SliderTrackProps) {
    const [travelDistance, setTravelDistance] = useState(1);
    const [isDragging, setIsDragging] = useState(false);
    const thumbRatio = useSharedValue(ratio);

    // A released thumb also snaps to `ratio` when the drag did not change it.
    useEffect(() => {
        if (!isDragging) thumbRatio.set(ratio);
    }, [isDragging, ratio, thumbRatio]);

    const gesture = useMemo(() => {
        function getTouchRatio(x: number): number {
            'worklet';
            return Math.min(1, Math.max(0, (x - THUMB_SIZE / 2) / travelDistance));
        }

        function finishDrag(touchRatio: number): void {
            onRelease(touchRatio);
            setIsDragging(false);
        }

        const panGesture = Gesture.Pan()
            .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
            .onStart(() => scheduleOnRN(setIsDragging, true))
            .onUpdate(({ x }) => {
                thumbRatio.set(getTouchRatio(x));
                scheduleOnRN(onSlide, getTouchRatio(x));
            })
            .onEnd(({ x }) => scheduleOnRN(finishDrag, getTouchRatio(x)));
        const tapGesture = Gesture.Tap()
            .maxDistance(DRAG_THRESHOLD)
            .onEnd(({ x }) => scheduleOnRN(onRelease, getTouchRatio(x)));
        return Gesture.Race(panGesture, tapGesture);
    }, [travelDistance, thumbRatio, onSlide, onRelease]);

    // The fill moves instead of growing, so that a drag needs no layout.
    const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbRatio.get() * travelDistance }] }));

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
                collapsable={false}
                onLayout={({ nativeEvent }) => setTravelDistance(Math.max(1, nativeEvent.layout.width - THUMB_SIZE))}
                style={styles.touchArea}
                {...viewProps}
            >
                <View style={styles.track}>
                    <Animated.View style={[styles.fill, { backgroundColor: color }, offsetStyle]} />
                </View>
                <Animated.View style={[styles.thumb, offsetStyle]} />
            </View>
        </GestureDetector>
    );
});

const styles = StyleSheet.create({
    touchArea: { flex: 1, height: layout.minTouchSize, justifyContent: 'center' },
    track: { height: 10, borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.control },
    // Untranslated, the fill ends under the centre of the thumb.
    fill: { height: '100%', width: '100%', left: '-100%', marginLeft: THUMB_SIZE / 2 },
    thumb: {
        position: 'absolute',
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.small,
        backgroundColor: colors.text,
    },
});
