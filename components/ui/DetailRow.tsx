import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';
import { colors } from './theme';

type DetailRowProps = PropsWithChildren<{ leading: ReactNode; title: string; subtitle?: string }>;

/** The read-only counterpart of `ListRow`. */
export function DetailRow({ leading, title, subtitle, children }: DetailRowProps) {
    return (
        <Row accessible gap={12} style={styles.row}>
            {leading}
            <View style={styles.texts}>
                <AppText variant="rowTitle">{title}</AppText>
                {subtitle !== undefined && (
                    <AppText variant="caption" color={colors.textMuted}>
                        {subtitle}
                    </AppText>
                )}
                {children}
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 56, paddingHorizontal: 10, paddingVertical: 8, backgroundColor: colors.surface },
    texts: { flex: 1, gap: 1 },
});
