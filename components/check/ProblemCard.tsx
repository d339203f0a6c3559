import { router } from 'expo-router';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { StyleSheet, View } from 'react-native';

import { CategoryGradient } from '@/components/common/CategoryGradient';
import { ElementThumbnail } from '@/components/common/ElementThumbnail';
import { ItemImage } from '@/components/common/ItemImage';
import { useProblemDetail } from '@/components/editor/useProblemDetail';
import { getElementRoute, getModRoute } from '@/components/shell/navigation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { NOTICE_ICONS } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { colors } from '@/components/ui/theme';
import { TONE_COLORS } from '@/components/ui/toneColors';
import { useOpenMod } from '@/context/OpenModContext';
import type { Problem } from '@/core/check/problem';
import { findElement } from '@/core/mod/elementEdits';
import { useEditMod } from '@/hooks/mutations/useEditMod';
import { useTranslate } from '@/hooks/useTranslate';

type ProblemCardProps = { problem: Problem };

const PICTURE_SIZE = 52;

export function ProblemCard({ problem }: ProblemCardProps) {
    const { severity, elementId, field, titleId, values, item, fix } = problem;
    const translate = useTranslate();
    const mod = useOpenMod();
    const editMod = useEditMod(mod.id);
    const detail = useProblemDetail(problem);
    const element = elementId === null ? undefined : findElement(mod, elementId);

    function openField(): void {
        if (element) router.navigate(getElementRoute(mod.id, element.id, field));
        else router.dismissTo(getModRoute(mod.id, field));
    }

    return (
        <Card>
            <Row gap={12} style={styles.summary}>
                {item && (
                    <CategoryGradient category="block" style={styles.itemTile}>
                        <ItemImage item={item} size={36} />
                    </CategoryGradient>
                )}
                {!item && element && <ElementThumbnail element={element} size={PICTURE_SIZE} />}
                <View style={styles.texts}>
                    <Row gap={6}>
                        <Icon source={NOTICE_ICONS[severity]} size={20} color={TONE_COLORS[severity].color} />
                        <AppText variant="rowTitle">{translate(titleId, values)}</AppText>
                    </Row>
                    <AppText variant="caption" color={colors.textMuted}>
                        {detail}
                    </AppText>
                </View>
            </Row>
            <Row style={styles.actions}>
                <Button
                    label={translate('check.showMe')}
                    variant={fix ? undefined : 'primary'}
                    size="small"
                    onPress={openField}
                />
                {fix && (
                    <Button
                        label={translate(fix.labelId, values)}
                        icon={WandSparkles}
                        variant="primary"
                        size="small"
                        onPress={() => editMod(fix.edit)}
                    />
                )}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: { alignItems: 'flex-start' },
    itemTile: { width: PICTURE_SIZE, height: PICTURE_SIZE },
    texts: { flex: 1, gap: 4 },
    actions: { flexWrap: 'wrap', justifyContent: 'flex-end' },
});
