import { router } from 'expo-router';
import { Platform, StyleSheet, View } from 'react-native';

import { AppHeader } from '@/components/shell/AppHeader';
import { getGuideRoute } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { ScrollingBody } from '@/components/shell/ScrollingBody';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SquareImage } from '@/components/ui/SquareImage';
import { colors, radii } from '@/components/ui/theme';
import { TitledSection } from '@/components/ui/TitledSection';
import { useTranslate } from '@/hooks/useTranslate';

import { GUIDES } from './content/guides';
import { listGuideSteps, type Guide } from './guide';
import { GuideRow } from './GuideRow';
import { GuideStepCard } from './GuideStepCard';

type GuideScreenProps = { guide: Guide };

export function GuideScreen({ guide }: GuideScreenProps) {
    const translate = useTranslate();
    const steps = listGuideSteps(guide, Platform.OS === 'ios' ? 'ios' : 'android');
    const relatedGuides = GUIDES.filter(({ id }) => guide.relatedGuideIds.includes(id));

    return (
        <Screen header={<AppHeader title={translate('guides.header')} />}>
            <ScrollingBody>
                <Row style={styles.banner}>
                    <View style={styles.bannerTexts}>
                        <AppText role="heading" variant="title">
                            {translate(`guide.${guide.id}.title`)}
                        </AppText>
                        <AppText color={colors.textOnTint}>{translate(`guide.${guide.id}.summary`)}</AppText>
                    </View>
                    <SquareImage source={guide.image} size={88} />
                </Row>
                {guide.warningId && <Notice tone="warning" text={translate(guide.warningId)} />}
                {steps.map((step, index) => (
                    <GuideStepCard key={step.titleId} step={step} stepNumber={index + 1} category={guide.category} />
                ))}
                <TitledSection title={translate('guides.related')}>
                    <RowGroup>
                        {relatedGuides.map((relatedGuide) => (
                            <GuideRow
                                key={relatedGuide.id}
                                guide={relatedGuide}
                                onPress={() => router.replace(getGuideRoute(relatedGuide.id))}
                            />
                        ))}
                    </RowGroup>
                </TitledSection>
            </ScrollingBody>
        </Screen>
    );
}

const styles = StyleSheet.create({
    banner: { padding: 12, borderRadius: radii.medium, backgroundColor: colors.primaryTint },
    bannerTexts: { flex: 1, gap: 2 },
});
