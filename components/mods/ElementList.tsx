import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNewElementRoute } from '@/components/shell/navigation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { colors, highlightOutline, layout, radii } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import type { ModElement } from '@/core/mod/elementSchema';
import { MAX_ELEMENT_COUNT } from '@/core/mod/modSchema';
import { useTranslate } from '@/hooks/useTranslate';
import { AddElementSheet } from '@/sheets/AddElementSheet';
import { ElementMenuSheet } from '@/sheets/ElementMenuSheet';

import { ElementListRow } from './ElementListRow';

type ElementListProps = {
    /** True if Check sent the user here because the mod is empty. */
    isHighlighted: boolean;
    footer: ReactNode;
};

export function ElementList({ isHighlighted, footer }: ElementListProps) {
    const translate = useTranslate();
    const { id: modId, elements } = useOpenMod();
    const [menuElement, setMenuElement] = useState<ModElement | null>(null);
    const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
    const isEmpty = elements.length === 0;
    const isFull = elements.length >= MAX_ELEMENT_COUNT;

    return (
        <>
            <FlashList
                data={elements}
                keyExtractor={({ id }) => id}
                renderItem={({ item, index }) => (
                    <ElementListRow modId={modId} element={item} isFirst={index === 0} onOpenMenu={setMenuElement} />
                )}
                ListHeaderComponent={
                    <Row style={styles.heading}>
                        <AppText role="heading" variant="sectionTitle">
                            {translate('mod.elements.title')}
                        </AppText>
                        <AppText color={colors.textMuted} style={styles.count}>
                            {translate('mod.elements.count', { count: elements.length })}
                        </AppText>
                        {!isEmpty && !isFull && (
                            <IconButton
                                label={translate('mod.elements.add')}
                                icon={Plus}
                                variant="raised"
                                onPress={() => setIsAddSheetOpen(true)}
                            />
                        )}
                    </Row>
                }
                ListFooterComponent={
                    <>
                        <View
                            style={[
                                styles.addRow,
                                isEmpty && styles.onlyRow,
                                isEmpty && isHighlighted && highlightOutline,
                            ]}
                        >
                            {(isEmpty || isFull) && (
                                <AppText color={colors.textMuted} isCentered style={styles.addHint}>
                                    {translate(isEmpty ? 'mod.elements.empty' : 'mod.elements.limit', {
                                        max: MAX_ELEMENT_COUNT,
                                    })}
                                </AppText>
                            )}
                            <Button
                                label={translate('mod.elements.add')}
                                icon={Plus}
                                variant="link"
                                isDisabled={isFull}
                                onPress={() => setIsAddSheetOpen(true)}
                            />
                        </View>
                        {footer}
                    </>
                }
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
            />
            {menuElement && <ElementMenuSheet canReorder element={menuElement} onClose={() => setMenuElement(null)} />}
            {isAddSheetOpen && (
                <AddElementSheet
                    onSelect={(category) => router.navigate(getNewElementRoute(category, modId))}
                    onClose={() => setIsAddSheetOpen(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    list: { padding: layout.screenInset },
    heading: { minHeight: layout.minTouchSize, marginBottom: 6, paddingLeft: 8 },
    count: { flexGrow: 1, flexShrink: 0 },
    addRow: {
        marginBottom: 12,
        borderBottomLeftRadius: radii.medium,
        borderBottomRightRadius: radii.medium,
        backgroundColor: colors.surface,
    },
    onlyRow: { borderRadius: radii.medium },
    addHint: { paddingTop: 20, paddingHorizontal: 16 },
});
