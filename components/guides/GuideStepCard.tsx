import { useIntl } from 'react-intl';
import { StyleSheet, View } from 'react-native';

import { CategoryGradient } from '@/components/common/CategoryGradient';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { colors } from '@/components/ui/theme';
import type { ElementCategory } from '@/core/thumbnail/elementCategory';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

import type { GuideStep } from './guide';
import { MenuDrawing } from './MenuDrawing';

type GuideStepCardProps = { step: GuideStep; stepNumber: number; category: ElementCategory };

export function GuideStepCard({ step, stepNumber, category }: GuideStepCardProps) {
    const intl = useIntl();
    const translate = useTranslate();
    const { isWide } = useWindowSizeClass();

    const heading = (
        <Row accessible role="heading" gap={10}>
            <AppText variant="title" color={colors.link} style={styles.number}>
                {intl.formatNumber(stepNumber)}
            </AppText>
            <AppText variant="rowTitle">{translate(step.titleId)}</AppText>
        </Row>
    );
    const drawing = (
        <CategoryGradient category={category} style={styles.backdrop}>
            <MenuDrawing drawing={step.drawing} />
        </CategoryGradient>
    );
    const text = <AppText>{translate(step.textId)}</AppText>;

    if (isWide) {
        return (
            <Card style={styles.wideCard}>
                <View style={styles.column}>
                    {heading}
                    {text}
                </View>
                <View style={styles.column}>{drawing}</View>
            </Card>
        );
    }
    return (
        <Card>
            {heading}
            {drawing}
            {text}
        </Card>
    );
}

const styles = StyleSheet.create({
    wideCard: { paddingLeft: 20, flexDirection: 'row', alignItems: 'center', gap: 20 },
    column: { flex: 1, gap: 8 },
    number: { flexShrink: 0 },
    backdrop: { paddingHorizontal: 8, paddingVertical: 16 },
});
