import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * For a press that moves another control under the finger. After `blockTouches`, `touchBlocker` covers its parent
 * for long enough to take the second tap of a double tap.
 */
export function useTouchBlocker(): { touchBlocker: ReactNode; blockTouches: () => void } {
    const [isBlocked, setIsBlocked] = useState(false);

    useEffect(() => {
        if (!isBlocked) return;
        const timeoutId = setTimeout(() => setIsBlocked(false), DOUBLE_TAP_INTERVAL_MS);
        return () => clearTimeout(timeoutId);
    }, [isBlocked]);

    return {
        touchBlocker: isBlocked && <View collapsable={false} style={StyleSheet.absoluteFill} />,
        blockTouches: () => setIsBlocked(true),
    };
}
