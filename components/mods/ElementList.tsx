import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNewElementRoute } from '@/components/shell/navigation';
import { AppText } from '@/components/ui/AppText';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { colors, layout } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import type { ModElement } from '@/core/mod/elementSchema';
import { MAX_ELEMENT_COUNT } from '@/core/mod/modSchema';
import { postponeThumbnails } from '@/hooks/queries/thumbnailQueue';
import { useTranslate } from '@/hooks/useTranslate';
import { AddElementSheet } from '@/sheets/AddElementSheet';
import { ElementMenuSheet } from '@/sheets/ElementMenuSheet';

import { AddElementRow } from './AddElementRow';
import { ElementListRow } from './ElementListRow';
import { NoElementsCard } from './NoElementsCard';

type ElementListProps = {
    /** True if Check sent the user here because the mod is empty. */
    isHighlighted: boolean;
    footer: ReactNode;
};

/** The last row of a list this long can be out of view, so the heading repeats its button. */
const MIN_LONG_LIST_LENGTH = 3;

export function ElementList({ isHighlighted, footer }: ElementListProps) {
    const translate = useTranslate();
    const { id: modId, elements } = useOpenMod();
    const [menuElement, setMenuElement] = useState<ModElement | null>(null);
    const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
    const isFull = elements.length >= MAX_ELEMENT_COUNT;
    const openAddSheet = () => setIsAddSheetOpen(true);
    const renderRow: ListRenderItem<ModElement> = useCallback(
        ({ item, index }) => (
            <ElementListRow modId={modId} element={item} isFirst={index === 0} onOpenMenu={setMenuElement} />
        ),
        [modId],
    );

    return (
        <View style={styles.container}>
            <FlashList
                data={elements}
                keyExtractor={({ id }) => id}
                renderItem={renderRow}
                onScroll={postponeThumbnails}
                ListHeaderComponent={
                    <Row style={styles.heading}>
                        <AppText role="heading" variant="sectionTitle">
                            {translate('mod.elements.title')}
                        </AppText>
                        <AppText color={colors.textMuted} style={styles.count}>
                            {translate('mod.elements.count', { count: elements.length })}
                        </AppText>
                        {elements.length >= MIN_LONG_LIST_LENGTH && !isFull && (
                            <IconButton
                                label={translate('mod.elements.add')}
                                icon={Plus}
                                variant="raised"
                                onPress={openAddSheet}
                            />
                        )}
                    </Row>
                }
                ListFooterComponent={
                    <View style={styles.footer}>
                        {elements.length === 0 ? (
                            <NoElementsCard isHighlighted={isHighlighted} onAdd={openAddSheet} />
                        ) : (
                            <AddElementRow isModFull={isFull} onPress={openAddSheet} />
                        )}
                        {footer}
                    </View>
                }
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
            />
            <DoubleTapGuard />
            {menuElement && <ElementMenuSheet canReorder element={menuElement} onClose={() => setMenuElement(null)} />}
            {isAddSheetOpen && (
                <AddElementSheet
                    onSelect={(category) => router.navigate(getNewElementRoute(category, modId))}
                    onClose={() => setIsAddSheetOpen(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    list: { padding: layout.screenInset },
    heading: { minHeight: layout.minTouchSize, marginBottom: 6, paddingLeft: 8 },
    count: { flexGrow: 1, flexShrink: 0 },
    footer: { gap: 12 },
});
