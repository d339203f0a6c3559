import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { THEME_IMAGES } from '@/assets/generated/themeImages';
import { ActionBar } from '@/components/shell/ActionBar';
import { FilterChips } from '@/components/ui/FilterChips';
import { PictureCard } from '@/components/ui/PictureCard';
import { RadialGlow } from '@/components/ui/RadialGlow';
import { SquareImage } from '@/components/ui/SquareImage';
import { colors } from '@/components/ui/theme';
import { ToolPicker } from '@/components/ui/ToolPicker';
import { ROOF_STYLES, THEMES } from '@/core/mod/structure/structureSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { StructureViewport } from './StructureViewport';
import { CanvasFrame } from '../CanvasFrame';
import type { PanelProps } from '../panelProps';
import { ROOF_ICONS } from '../structureIcons';

type Level = number | 'exterior';

export function PreviewPanel({ structure, floorIndex, onSelectFloor, editPlan }: PanelProps) {
    const translate = useTranslate();
    const [isCutAway, setIsCutAway] = useState(false);

    function selectLevel(level: Level): void {
        setIsCutAway(level !== 'exterior');
        if (level !== 'exterior') onSelectFloor(level);
    }

    return (
        <>
            <CanvasFrame backgroundColor={colors.primaryTint}>
                <RadialGlow color={colors.primaryGlow} />
                <StructureViewport structure={structure} cutFloorIndex={isCutAway ? floorIndex : undefined} />
            </CanvasFrame>
            <View style={styles.levels}>
                <FilterChips<Level>
                    options={[
                        { value: 'exterior', label: translate('structure.preview.exterior') },
                        ...structure.floors.map((_, value) => ({
                            value,
                            label: translate('structure.floor', { floorNumber: value + 1 }),
                        })),
                    ]}
                    value={isCutAway ? floorIndex : 'exterior'}
                    onChange={selectLevel}
                />
            </View>
            <ActionBar>
                <View style={styles.options}>
                    <ScrollView
                        horizontal
                        aria-label={translate('structure.theme')}
                        showsHorizontalScrollIndicator={false}
                        contentContainerStyle={styles.themes}
                    >
                        {THEMES.map((theme) => (
                            <View key={theme} style={styles.theme}>
                                <PictureCard
                                    isCompact
                                    label={translate(`structure.theme.${theme}`)}
                                    isSelected={theme === structure.theme}
                                    onPress={() => editPlan((plan) => Object.assign(plan, { theme }))}
                                >
                                    <SquareImage source={THEME_IMAGES[theme]} size={52} style={styles.themeImage} />
                                </PictureCard>
                            </View>
                        ))}
                    </ScrollView>
                    <ToolPicker
                        label={translate('structure.roof')}
                        tools={ROOF_STYLES.map((value) => ({
                            value,
                            label: translate(`structure.roof.${value}`),
                            icon: ROOF_ICONS[value],
                        }))}
                        columnCount={ROOF_STYLES.length}
                        value={structure.roofStyle}
                        onSelect={(roofStyle) => editPlan((plan) => Object.assign(plan, { roofStyle }))}
                    />
                </View>
            </ActionBar>
        </>
    );
}

const styles = StyleSheet.create({
    levels: { marginBottom: 4 },
    options: { flex: 1, gap: 4 },
    themes: { flexGrow: 1 },
    theme: { minWidth: 80, flexGrow: 1 },
    themeImage: { marginTop: -4, marginBottom: -8 },
});
