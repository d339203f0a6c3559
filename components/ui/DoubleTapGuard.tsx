import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Covers its parent briefly after it appears, so that the second tap of a double tap does not press a control that the
 * first tap brought under the finger. Render it as the last child.
 */
export function DoubleTapGuard() {
    const [isActive, setIsActive] = useState(true);

    useFocusEffect(
        useCallback(() => {
            const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
            return () => {
                clearTimeout(timeoutId);
                setIsActive(true);
            };
        }, []),
    );

    return (
        isActive && (
            <View testID="double-tap-guard" collapsable={false} style={[StyleSheet.absoluteFill, styles.guard]} />
        )
    );
}

const styles = StyleSheet.create({
    // On Android, gesture-handler hit-tests through a view without a background, and alpha 0 sets none.
    guard: { backgroundColor: '#00000001' },
});
