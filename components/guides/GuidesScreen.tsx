import { router } from 'expo-router';

import { BrandHeader } from '@/components/shell/AppHeader';
import { getGuideRoute } from '@/components/shell/navigation';
import { PageTitle } from '@/components/shell/PageTitle';
import { Screen } from '@/components/shell/Screen';
import { ScrollingBody } from '@/components/shell/ScrollingBody';
import { RowGroup } from '@/components/ui/RowGroup';
import { TitledSection } from '@/components/ui/TitledSection';
import { useTranslate } from '@/hooks/useTranslate';

import { ADVANCED_GUIDES, BEGINNER_GUIDES } from './content/guides';
import { GuideCards } from './GuideCards';
import { GuideRow } from './GuideRow';

export function GuidesScreen() {
    const translate = useTranslate();

    return (
        <Screen header={<BrandHeader />} band={<PageTitle title={translate('tab.guides')} />}>
            <ScrollingBody>
                <TitledSection title={translate('guides.beginner')}>
                    <GuideCards guides={BEGINNER_GUIDES} />
                </TitledSection>
                <TitledSection title={translate('guides.advanced')}>
                    <RowGroup>
                        {ADVANCED_GUIDES.map((guide) => (
                            <GuideRow
                                key={guide.id}
                                guide={guide}
                                onPress={() => router.navigate(getGuideRoute(guide.id))}
                            />
                        ))}
                    </RowGroup>
                </TitledSection>
            </ScrollingBody>
        </Screen>
    );
}
