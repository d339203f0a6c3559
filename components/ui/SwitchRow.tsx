import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { colors, radii, TRANSITION_DURATION_MS } from './theme';
import { Touchable } from './Touchable';

type SwitchRowProps = {
    label: string;
    description: string;
    icon?: IconSource;
    iconColor?: string;
    value: boolean;
    onChange: (value: boolean) => void;
};

const THUMB_TRAVEL = 20;

/** A labelled switch whose whole card is the touch target. */
export function SwitchRow({ label, description, icon, iconColor, value, onChange }: SwitchRowProps) {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }) }],
    }));

    return (
        <Touchable
            role="switch"
            label={label}
            description={description}
            aria-checked={value}
            onPress={() => onChange(!value)}
            style={styles.row}
        >
            {icon && <Icon source={icon} color={iconColor} />}
            <View style={styles.texts}>
                <AppText variant="rowTitle">{label}</AppText>
                <AppText variant="caption" color={colors.textMuted}>
                    {description}
                </AppText>
            </View>
            <View style={[styles.track, value && styles.activeTrack]}>
                <Animated.View style={[styles.thumb, thumbStyle]} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        padding: 12,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        borderRadius: radii.medium,
        backgroundColor: colors.surface,
    },
    texts: { flex: 1 },
    track: { width: 52, padding: 4, borderRadius: radii.pill, backgroundColor: colors.controlSelected },
    activeTrack: { backgroundColor: colors.primary },
    thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.text },
});
