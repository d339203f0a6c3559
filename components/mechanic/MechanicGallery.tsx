import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MECHANIC_IMAGES } from '@/assets/generated/mechanicImages';
import { CategoryGradient } from '@/components/common/CategoryGradient';
import { useOpenNewElement } from '@/components/editor/useOpenNewElement';
import { AppHeader } from '@/components/shell/AppHeader';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { SquareImage } from '@/components/ui/SquareImage';
import { colors, layout, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { createMechanicElements } from '@/core/mod/mechanic/createMechanic';
import { MECHANIC_TEMPLATES, type MechanicTemplate } from '@/core/mod/mechanic/mechanicSchema';
import type { ElementCategory } from '@/core/thumbnail/elementCategory';
import { useTranslate } from '@/hooks/useTranslate';

type MechanicGalleryProps = { modId?: string };
type TemplateCardProps = { template: MechanicTemplate; onPress: () => void };

/** The category whose gradient sets off each template's art. */
const GRADIENT_CATEGORIES: Record<MechanicTemplate, ElementCategory> = {
    necromancer: 'mechanic',
    shards: 'questItem',
    nightWaves: 'structure',
    hunt: 'mob',
    fireSword: 'weapon',
    cursedBlade: 'creature',
    healingTotem: 'block',
    trader: 'food',
    starterKit: 'customStructure',
    rule: 'armor',
};

export function MechanicGallery({ modId }: MechanicGalleryProps) {
    const translate = useTranslate();
    const insets = useSafeAreaInsets();
    const openNewElement = useOpenNewElement(modId);

    return (
        <Screen header={<AppHeader title={translate('category.mechanic')} />}>
            <ScrollView contentContainerStyle={[styles.grid, { paddingBottom: insets.bottom + layout.screenInset }]}>
                {MECHANIC_TEMPLATES.map((template) => (
                    <TemplateCard
                        key={template}
                        template={template}
                        onPress={() => openNewElement((context) => createMechanicElements(template, context))}
                    />
                ))}
            </ScrollView>
        </Screen>
    );
}

function TemplateCard({ template, onPress }: TemplateCardProps) {
    const translate = useTranslate();
    const name = translate(`mechanic.${template}.name`);
    const description = translate(`mechanic.${template}.description`);

    return (
        <Touchable label={name} description={description} onPress={onPress} style={styles.card}>
            <CategoryGradient category={GRADIENT_CATEGORIES[template]} style={styles.art}>
                <SquareImage source={MECHANIC_IMAGES[template]} size={112} />
            </CategoryGradient>
            <View style={styles.texts}>
                <AppText variant="label">{name}</AppText>
                <AppText variant="caption" color={colors.textMuted}>
                    {description}
                </AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: layout.screenInset },
    card: {
        flexBasis: '40%',
        flexGrow: 1,
        borderRadius: radii.medium,
        overflow: 'hidden',
        backgroundColor: colors.surface,
    },
    art: { paddingVertical: 8, borderRadius: 0 },
    texts: { padding: 10, gap: 2 },
});
