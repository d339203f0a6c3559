import { StyleSheet, View } from 'react-native';

import { ElementThumbnail } from '@/components/common/ElementThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/components/ui/theme';
import type { ModElement } from '@/core/mod/elementSchema';
import { getElementCategory } from '@/core/thumbnail/elementCategory';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

type ElementInUseSheetProps = { name: string; referrers: ModElement[]; onDelete: () => void; onClose: () => void };

/** Asks before deleting an element, and lists the `referrers` that would lose it. */
export function ElementInUseSheet({ name, referrers, onDelete, onClose }: ElementInUseSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);

    return (
        <Sheet controller={sheet} title={translate('elementInUse.title', { name })}>
            <AppText color={colors.textMuted}>
                {translate('elementInUse.description', { count: referrers.length })}
            </AppText>
            <Card>
                {referrers.map((referrer) => (
                    <Row key={referrer.id} gap={12}>
                        <ElementThumbnail element={referrer} size={48} />
                        <View style={styles.texts}>
                            <AppText variant="rowTitle">{referrer.displayName}</AppText>
                            <AppText variant="caption" color={colors.textMuted}>
                                {translate(`category.${getElementCategory(referrer)}`)}
                            </AppText>
                        </View>
                    </Row>
                ))}
            </Card>
            <Button
                label={translate('elementInUse.confirm')}
                variant="danger"
                onPress={() => sheet.dismissSheet(onDelete)}
            />
            <Button label={translate('common.cancel')} onPress={sheet.dismissSheet} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    texts: { flex: 1 },
});
