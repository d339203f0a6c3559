import { clamp } from 'es-toolkit/math/clamp';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { STRUCTURE_IMAGES } from '@/assets/generated/structureImages';
import { CategoryGradient } from '@/components/common/CategoryGradient';
import { joinSpokenTexts } from '@/components/ui/announcements';
import { AppText } from '@/components/ui/AppText';
import { SquareImage } from '@/components/ui/SquareImage';
import { colors, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { STRUCTURE_TEMPLATES, type StructureTemplateId } from '@/core/catalog/structures/structureTemplates';
import type { ElementCategory } from '@/core/thumbnail/elementCategory';
import { useTranslate } from '@/hooks/useTranslate';

type TemplateCardProps = { templateId: StructureTemplateId; onPress: () => void };

const GRADIENT_CATEGORIES: Record<StructureTemplateId, ElementCategory> = {
    house: 'armor',
    tower: 'structure',
    dungeon: 'mechanic',
};

// The width of the texts, with every margin and gap beside the picture.
const MIN_TEXT_AREA_WIDTH = 224;

export function TemplateCard({ templateId, onPress }: TemplateCardProps) {
    const translate = useTranslate();
    const imageSize = clamp(useWindowDimensions().width - MIN_TEXT_AREA_WIDTH, 96, 288);
    const name = translate(`structure.template.${templateId}.name`);
    const description = translate(`structure.template.${templateId}.description`);
    const floorCountText = translate('structure.floorCount', {
        count: STRUCTURE_TEMPLATES[templateId].floorGrids.length,
    });

    return (
        <Touchable
            label={name}
            description={joinSpokenTexts(description, floorCountText)}
            onPress={onPress}
            style={styles.card}
        >
            <CategoryGradient category={GRADIENT_CATEGORIES[templateId]} style={styles.picture}>
                <SquareImage source={STRUCTURE_IMAGES[templateId]} size={imageSize} />
            </CategoryGradient>
            <View style={styles.texts}>
                <AppText variant="sectionTitle">{name}</AppText>
                <AppText variant="caption" color={colors.textMuted}>
                    {description}
                </AppText>
                <AppText variant="smallLabel" color={colors.link}>
                    {floorCountText}
                </AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { padding: 8, flexDirection: 'row', gap: 12, borderRadius: radii.medium, backgroundColor: colors.surface },
    picture: { padding: 4 },
    texts: { flex: 1, justifyContent: 'center', gap: 6 },
});
