import { StyleSheet, View, type ViewProps } from 'react-native';

type RowProps = ViewProps & { gap?: number };

/** Lays its children out horizontally and centres them vertically. */
export function Row({ gap = 8, style, ...viewProps }: RowProps) {
    return <View style={[styles.row, { gap }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
});
