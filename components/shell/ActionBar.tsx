import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { colors, layout, radii } from '@/components/ui/theme';

/** The floating dock at the bottom of a screen that holds its main actions. */
export function ActionBar({ children }: PropsWithChildren) {
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.bar, { marginBottom: insets.bottom + layout.screenInset }]}>
            {children}
            <DoubleTapGuard />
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
