import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { colors } from '@/components/ui/theme';

type DetailRowProps = PropsWithChildren<{ leading: ReactNode; title: string; description?: string }>;

/** A row that only informs. `ListRow` is its pressable counterpart. */
export function DetailRow({ leading, title, description, children }: DetailRowProps) {
    return (
        <Row accessible gap={12} style={styles.row}>
            {leading}
            <View style={styles.texts}>
                <AppText variant="rowTitle">{title}</AppText>
                {description !== undefined && (
                    <AppText variant="caption" color={colors.textMuted}>
                        {description}
                    </AppText>
                )}
                {children}
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { padding: 10, backgroundColor: colors.surface },
    texts: { flex: 1, gap: 2 },
});
