import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout } from '@/components/ui/theme';

import { SaveFailureNotice } from './SaveFailureNotice';

type ScreenProps = PropsWithChildren<{
    header: ReactNode;
    /** Content under the header, on a tinted band that reaches the top of the screen. */
    band?: ReactNode;
    bandColor?: string;
}>;

export function Screen({ header, band, bandColor = colors.primaryTint, children }: ScreenProps) {
    const insets = useSafeAreaInsets();

    return (
        <View style={styles.screen}>
            <View
                style={[
                    { paddingTop: insets.top + layout.screenInset },
                    band !== undefined && { backgroundColor: bandColor },
                ]}
            >
                <View style={styles.column}>
                    {header}
                    <SaveFailureNotice />
                    {band}
                </View>
            </View>
            <View style={[styles.column, styles.body]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    column: { width: '100%', maxWidth: layout.maxContentWidth, alignSelf: 'center' },
    body: { flex: 1 },
});
