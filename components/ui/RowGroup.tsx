import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from './theme';

/** Joins rows into one card. Its background shows through the gaps as separators. */
export function RowGroup({ children }: PropsWithChildren) {
    return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
    group: { gap: 1, borderRadius: radii.medium, overflow: 'hidden', backgroundColor: colors.surfaceRaised },
});
