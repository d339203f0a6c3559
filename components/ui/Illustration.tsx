import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RadialGlow } from './RadialGlow';
import { TONE_COLORS, type Tone } from './toneColors';

type IllustrationProps = PropsWithChildren<{ tone?: Tone }>;

/** Centres decorative art on a glow. */
export function Illustration({ tone = 'info', children }: IllustrationProps) {
    return (
        <View aria-hidden style={styles.illustration}>
            <RadialGlow color={TONE_COLORS[tone].backgroundColor} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    illustration: { width: 280, paddingVertical: 20, alignSelf: 'center', alignItems: 'center' },
});
