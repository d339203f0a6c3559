import { clamp } from 'es-toolkit/math/clamp';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, radii } from './theme';

/** `ratio` is the thumb's position between 0 and 1, and `initialRatio` its first value. */
type PadAxis = { label: string; ratio: SharedValue<number>; initialRatio: number };

type GradientPadProps = PropsWithChildren<{
    height: number;
    /** From left to right. */
    xAxis: PadAxis;
    /** From bottom to top. Without it, the thumb moves only horizontally. */
    yAxis?: PadAxis;
    thumbColor: DerivedValue<string>;
}>;

type AxisAdjusterProps = { axis: PadAxis; announcedRatio: number; onChange: (ratio: number) => void };

const THUMB_SIZE = 36;
const CENTER_RATIO = 0.5;
const ACCESSIBILITY_STEP = 0.05;
const ADJUSTABLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A thumb that follows the finger, on the UI thread, over the gradients in `children`. */
export function GradientPad({ height, xAxis, yAxis, thumbColor, children }: GradientPadProps) {
    const [xTravel, setXTravel] = useState(1);
    const [announcedX, setAnnouncedX] = useState(xAxis.initialRatio);
    const [announcedY, setAnnouncedY] = useState(yAxis?.initialRatio ?? CENTER_RATIO);
    const yTravel = height - THUMB_SIZE;
    const xRatio = xAxis.ratio;
    const yRatio = yAxis?.ratio;

    function moveThumb({ x, y }: { x: number; y: number }): void {
        'worklet';
        xRatio.set(Math.min(1, Math.max(0, (x - THUMB_SIZE / 2) / xTravel)));
        yRatio?.set(1 - Math.min(1, Math.max(0, (y - THUMB_SIZE / 2) / yTravel)));
    }

    // Activating at once keeps a surrounding sheet or scroll view from taking the drag.
    const gesture = Gesture.Pan()
        .minDistance(0)
        .onBegin(moveThumb)
        .onUpdate(moveThumb)
        .onFinalize(() => {
            scheduleOnRN(setAnnouncedX, xRatio.get());
            if (yRatio) scheduleOnRN(setAnnouncedY, yRatio.get());
        });
    const thumbStyle = useAnimatedStyle(() => ({
        backgroundColor: thumbColor.get(),
        transform: [
            { translateX: xRatio.get() * xTravel },
            { translateY: (1 - (yRatio?.get() ?? CENTER_RATIO)) * yTravel },
        ],
    }));

    return (
        <GestureDetector gesture={gesture}>
            <View
                collapsable={false}
                onLayout={({ nativeEvent }) => setXTravel(Math.max(1, nativeEvent.layout.width - THUMB_SIZE))}
                style={[styles.pad, { height }]}
            >
                {children}
                <Animated.View style={[styles.thumb, thumbStyle]} />
                {yAxis && <AxisAdjuster axis={yAxis} announcedRatio={announcedY} onChange={setAnnouncedY} />}
                <AxisAdjuster axis={xAxis} announcedRatio={announcedX} onChange={setAnnouncedX} />
            </View>
        </GestureDetector>
    );
}

/** An invisible slider, because a screen reader adjusts only one value per element. */
function AxisAdjuster({ axis, announcedRatio, onChange }: AxisAdjusterProps) {
    function stepThumb(step: number): void {
        const ratio = clamp(announcedRatio + step, 0, 1);
        axis.ratio.set(ratio);
        onChange(ratio);
    }

    return (
        <View
            accessible
            accessibilityRole="adjustable"
            accessibilityActions={ADJUSTABLE_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
                stepThumb(nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP)
            }
            aria-label={axis.label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(announcedRatio * 100)}
            style={styles.adjuster}
        />
    );
}

const styles = StyleSheet.create({
    pad: { overflow: 'hidden', borderRadius: radii.medium },
    adjuster: { flex: 1 },
    thumb: {
        position: 'absolute',
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderWidth: 5,
        borderColor: colors.text,
        borderRadius: radii.pill,
        outlineWidth: 2,
        outlineOffset: -2,
        outlineStyle: 'solid',
        outlineColor: colors.background,
    },
});
