import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radii } from '@/components/ui/theme';

type CanvasFrameProps = PropsWithChildren<{ backgroundColor: string }>;

/** The area of the plan or the 3D view. It takes the height that the controls leave. */
export function CanvasFrame({ backgroundColor, children }: CanvasFrameProps) {
    return <View style={[styles.frame, { backgroundColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
    frame: { flex: 1, margin: layout.screenInset, borderRadius: radii.medium, overflow: 'hidden' },
});
