import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radii } from '@/components/ui/theme';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** The floating dock at the bottom of a screen that holds its main actions. */
export function ActionBar({ children }: PropsWithChildren) {
    const insets = useSafeAreaInsets();
    const [isTouchBlocked, setIsTouchBlocked] = useState(true);

    // Every screen has its bar at the same position, so the second tap of a double tap on Done would press Play.
    useFocusEffect(
        useCallback(() => {
            const timeoutId = setTimeout(() => setIsTouchBlocked(false), DOUBLE_TAP_INTERVAL_MS);
            return () => {
                clearTimeout(timeoutId);
                setIsTouchBlocked(true);
            };
        }, []),
    );

    return (
        <View style={[styles.bar, { marginBottom: insets.bottom + layout.screenInset }]}>
            {children}
            {isTouchBlocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        marginHorizontal: layout.screenInset,
        marginTop: 4,
        padding: 8,
        flexDirection: 'row',
        gap: 8,
        borderRadius: radii.large,
        backgroundColor: colors.surface,
    },
});
