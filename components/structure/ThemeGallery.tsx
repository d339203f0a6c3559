import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { THEME_IMAGES } from '@/assets/generated/themeImages';
import { useOpenNewElement } from '@/components/editor/useOpenNewElement';
import { AppHeader } from '@/components/shell/AppHeader';
import { PageTitle } from '@/components/shell/PageTitle';
import { Screen } from '@/components/shell/Screen';
import { PictureCard } from '@/components/ui/PictureCard';
import { SquareImage } from '@/components/ui/SquareImage';
import { createEmptyStructure } from '@/core/mod/structure/createStructure';
import { THEMES } from '@/core/mod/structure/structureSchema';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

/** Starts an empty plan in the chosen theme. */
export function ThemeGallery({ modId }: { modId?: string }) {
    const translate = useTranslate();
    const insets = useSafeAreaInsets();
    const openNewElement = useOpenNewElement(modId);
    const { isWide } = useWindowSizeClass();

    return (
        <Screen
            header={<AppHeader title={translate('category.customStructure')} />}
            band={
                <PageTitle
                    title={translate('structure.themeGallery.title')}
                    description={translate('structure.themeGallery.description')}
                />
            }
        >
            <ScrollView contentContainerStyle={[styles.grid, { paddingBottom: insets.bottom + 4 }]}>
                {THEMES.map((theme) => (
                    <View key={theme} style={{ width: isWide ? '33.3%' : '50%' }}>
                        <PictureCard
                            label={translate(`structure.theme.${theme}`)}
                            onPress={() => openNewElement((context) => [createEmptyStructure(theme, context)])}
                        >
                            <SquareImage source={THEME_IMAGES[theme]} size={isWide ? 184 : 112} />
                        </PictureCard>
                    </View>
                ))}
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    grid: { padding: 4, flexDirection: 'row', flexWrap: 'wrap' },
});
