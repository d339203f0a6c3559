import { clamp } from 'es-toolkit';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, radii } from './theme';

type GradientPadProps = PropsWithChildren<{
    label: string;
    height: number;
    /** The thumb's position, from 0 at the left to 1 at the right. */
    xRatio: SharedValue<number>;
    /** From 0 at the bottom to 1 at the top. Without it, the thumb moves only horizontally. */
    yRatio?: SharedValue<number>;
    /** The first value of the axis that a screen reader adjusts: `yRatio` if there is one, else `xRatio`. */
    initialRatio: number;
    thumbColor: DerivedValue<string>;
}>;

const THUMB_SIZE = 36;
const ACCESSIBILITY_STEP = 0.05;
const ADJUSTABLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A thumb that follows the finger, on the UI thread, over the gradients in `children`. */
export function GradientPad({ label, height, xRatio, yRatio, initialRatio, thumbColor, children }: GradientPadProps) {
    const [xTravel, setXTravel] = useState(1);
    const [announcedRatio, setAnnouncedRatio] = useState(initialRatio);
    const yTravel = height - THUMB_SIZE;
    const adjustableRatio = yRatio ?? xRatio;

    function moveThumb({ x, y }: { x: number; y: number }): void {
        'worklet';
        xRatio.set(Math.min(1, Math.max(0, (x - THUMB_SIZE / 2) / xTravel)));
        yRatio?.set(1 - Math.min(1, Math.max(0, (y - THUMB_SIZE / 2) / yTravel)));
    }

    function stepThumb(step: number): void {
        const ratio = clamp(announcedRatio + step, 0, 1);
        adjustableRatio.set(ratio);
        setAnnouncedRatio(ratio);
    }

    // Activating at once keeps a surrounding sheet or scroll view from taking the drag.
    const gesture = Gesture.Pan()
        .minDistance(0)
        .onBegin(moveThumb)
        .onUpdate(moveThumb)
        .onFinalize(() => scheduleOnRN(setAnnouncedRatio, adjustableRatio.get()));
    const thumbStyle = useAnimatedStyle(() => ({
        backgroundColor: thumbColor.get(),
        transform: [{ translateX: xRatio.get() * xTravel }, { translateY: (1 - (yRatio?.get() ?? 0.5)) * yTravel }],
    }));

    return (
        <GestureDetector gesture={gesture}>
            <View
                accessible
                accessibilityRole="adjustable"
                accessibilityActions={ADJUSTABLE_ACTIONS}
                onAccessibilityAction={({ nativeEvent }) =>
                    stepThumb(nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP)
                }
                aria-label={label}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={Math.round(announcedRatio * 100)}
                collapsable={false}
                onLayout={({ nativeEvent }) => setXTravel(Math.max(1, nativeEvent.layout.width - THUMB_SIZE))}
                style={[styles.pad, { height }]}
            >
                {children}
                <Animated.View style={[styles.thumb, thumbStyle]} />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    pad: { overflow: 'hidden', borderRadius: radii.medium },
    thumb: {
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
