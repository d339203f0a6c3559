import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CategoryTiles } from '@/components/common/CategoryTiles';
import { BrandHeader } from '@/components/shell/AppHeader';
import { getNewElementRoute } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import type { ElementCategory } from '@/core/thumbnail/elementCategory';
import { useModCount } from '@/hooks/queries/useModList';
import { useTranslate } from '@/hooks/useTranslate';
import { DestinationSheet } from '@/sheets/DestinationSheet';

import { ExampleSection } from './ExampleSection';
import { useNewModToast } from './useNewModToast';

export function CreateScreen() {
    const translate = useTranslate();
    const modCount = useModCount();
    const recordModCount = useNewModToast(modCount);
    const [selectedCategory, setSelectedCategory] = useState<ElementCategory | null>(null);

    function startElement(category: ElementCategory, modId: string | undefined): void {
        recordModCount();
        router.navigate(getNewElementRoute(category, modId));
    }

    return (
        <Screen header={<BrandHeader />}>
            <ScrollView contentContainerStyle={styles.content}>
                <View style={styles.categories}>
                    <AppText role="heading" variant="title">
                        {translate('create.title')}
                    </AppText>
                    {modCount === 0 && <Notice tone="info" text={translate('create.firstLaunchHint')} />}
                    <CategoryTiles onSelect={setSelectedCategory} />
                </View>
                <ExampleSection />
            </ScrollView>
            {selectedCategory && (
                <DestinationSheet
                    onSelect={(modId) => startElement(selectedCategory, modId)}
                    onClose={() => setSelectedCategory(null)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: 20, paddingBottom: 16, gap: 4 },
    categories: { paddingHorizontal: 16, gap: 12 },
});
