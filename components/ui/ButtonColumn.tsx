import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Stacks buttons whose labels are too long to share a row. */
export function ButtonColumn({ children }: PropsWithChildren) {
    return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
    column: { flex: 1, gap: 8 },
});
