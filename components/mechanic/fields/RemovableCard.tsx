import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RemoveButton } from '@/components/editor/RemoveButton';
import { AppText } from '@/components/ui/AppText';
import { IconTile, type ColoredIcon } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { colors, radii } from '@/components/ui/theme';

type RemovableCardProps = PropsWithChildren<ColoredIcon & { title: string; subtitle?: string; onRemove: () => void }>;

/** One entry of a list: a header with a remove button, above the entry's fields. */
export function RemovableCard({ title, subtitle, icon, color, onRemove, children }: RemovableCardProps) {
    return (
        <View style={styles.card}>
            <Row gap={12} style={styles.header}>
                <IconTile icon={icon} color={color} size={40} />
                <View style={styles.texts}>
                    <AppText role="heading" variant="rowTitle">
                        {title}
                    </AppText>
                    {subtitle !== undefined && (
                        <AppText variant="caption" color={colors.textMuted}>
                            {subtitle}
                        </AppText>
                    )}
                </View>
                <RemoveButton name={title} onPress={onRemove} />
            </Row>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: radii.medium, overflow: 'hidden', backgroundColor: colors.surface },
    header: { paddingLeft: 10, paddingVertical: 8, backgroundColor: colors.surfaceRaised },
    texts: { flex: 1 },
});
