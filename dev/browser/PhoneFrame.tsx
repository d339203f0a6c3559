import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '@/components/ui/theme';

const PHONE_WIDTH = 390;
const MIN_DESKTOP_WIDTH = 600;

/** On a desktop, confines the app to a phone's width. On a touch screen it fills the window. */
export function PhoneFrame({ children }: PropsWithChildren) {
    const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH && window.matchMedia('(pointer: fine)').matches;

    return (
        <View style={styles.page}>
            <View style={[styles.screen, isDesktop && styles.phone]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised },
    screen: { flex: 1, width: '100%', backgroundColor: colors.background },
    // The transform makes the frame the containing block of the sheets, which have a fixed position.
    // TrueSheet derives that position from the window's height, so the frame must be exactly as tall.
    phone: {
        maxWidth: PHONE_WIDTH,
        borderRadius: 24,
        overflow: 'hidden',
        transform: [{ scale: 1 }],
    },
});
