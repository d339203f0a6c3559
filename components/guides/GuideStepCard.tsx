import { useIntl } from 'react-intl';
import { StyleSheet } from 'react-native';

import { CategoryGradient } from '@/components/common/CategoryGradient';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { colors } from '@/components/ui/theme';
import type { ElementCategory } from '@/core/thumbnail/elementCategory';
import { useTranslate } from '@/hooks/useTranslate';

import type { GuideStep } from './guide';
import { MenuDrawing } from './MenuDrawing';

type GuideStepCardProps = { step: GuideStep; stepNumber: number; category: ElementCategory };

export function GuideStepCard({ step, stepNumber, category }: GuideStepCardProps) {
    const intl = useIntl();
    const translate = useTranslate();

    return (
        <Card>
            <Row accessible role="heading" gap={10}>
                <AppText variant="title" color={colors.link} style={styles.number}>
                    {intl.formatNumber(stepNumber)}
                </AppText>
                <AppText variant="rowTitle">{translate(step.titleId)}</AppText>
            </Row>
            <CategoryGradient category={category} style={styles.backdrop}>
                <MenuDrawing drawing={step.drawing} />
            </CategoryGradient>
            <AppText>{translate(step.textId)}</AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    number: { flexShrink: 0 },
    backdrop: { paddingHorizontal: 8, paddingVertical: 16 },
});
