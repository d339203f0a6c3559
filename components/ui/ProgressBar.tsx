import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii, TRANSITION_DURATION_MS } from './theme';

type ProgressBarProps = {
    label: string;
    /** Between 0 and 1. */
    progress: number;
};

export function ProgressBar({ label, progress }: ProgressBarProps) {
    const percent = Math.round(progress * 100);
    const fillStyle = useAnimatedStyle(() => ({
        width: withTiming(`${percent}%`, { duration: TRANSITION_DURATION_MS }),
    }));

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <Animated.View style={[styles.fill, fillStyle]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 10, borderRadius: radii.pill, backgroundColor: colors.control },
    fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.play },
});
