import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

type ViewportControlsProps = PropsWithChildren<{ side: 'left' | 'right' }>;

/** A column of buttons over a bottom corner of the viewport. */
export function ViewportControls({ side, children }: ViewportControlsProps) {
    return <View style={[styles.column, styles[side]]}>{children}</View>;
}

const styles = StyleSheet.create({
    column: { position: 'absolute', bottom: 8, gap: 8 },
    left: { left: 12 },
    right: { right: 12 },
});
