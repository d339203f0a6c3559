import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii } from './theme';

export function Card({ style, ...viewProps }: ViewProps) {
    return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    card: { padding: 12, gap: 8, borderRadius: radii.medium, backgroundColor: colors.surface },
});
