import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import { delay } from 'es-toolkit';
import { createRef, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/components/ui/theme';

const AD_DURATION_MS = 1200;

const overlayRef = createRef<{ setIsVisible: (isVisible: boolean) => void }>();

export async function showFakeAd(): Promise<void> {
    overlayRef.current?.setIsVisible(true);
    await delay(AD_DURATION_MS);
    overlayRef.current?.setIsVisible(false);
}

/** Covers the screen, open sheets included, while `showFakeAd` runs. */
export function FakeAdOverlay() {
    const [isVisible, setIsVisible] = useState(false);
    useImperativeHandle(overlayRef, () => ({ setIsVisible }));
    if (!isVisible) return null;

    return (
        <TrueSheetOverlay>
            <View style={styles.ad}>
                <AppText variant="title">Test ad</AppText>
                <AppText color={colors.textMuted}>A video ad plays here.</AppText>
            </View>
        </TrueSheetOverlay>
    );
}

const styles = StyleSheet.create({
    ad: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
});
