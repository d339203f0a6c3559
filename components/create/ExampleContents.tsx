import { StyleSheet, View } from 'react-native';

import { ElementThumbnail } from '@/components/common/ElementThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { colors } from '@/components/ui/theme';
import { TitledSection } from '@/components/ui/TitledSection';
import { useOpenMod } from '@/context/OpenModContext';
import { getElementCategory } from '@/core/thumbnail/elementCategory';
import { useTranslate } from '@/hooks/useTranslate';

/** Lists the elements of the open mod. The rows take focus so that a keyboard can scroll to them. */
export function ExampleContents() {
    const translate = useTranslate();
    const { elements } = useOpenMod();

    return (
        <TitledSection title={translate('mod.elements.title')}>
            <RowGroup>
                {elements.map((element) => (
                    <Row key={element.id} accessible tabIndex={0} gap={12} style={styles.row}>
                        <ElementThumbnail element={element} size={52} />
                        <View style={styles.texts}>
                            <AppText variant="rowTitle">{element.displayName}</AppText>
                            <AppText variant="caption" color={colors.textMuted}>
                                {translate(`category.${getElementCategory(element)}`)}
                            </AppText>
                        </View>
                    </Row>
                ))}
            </RowGroup>
        </TitledSection>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: 10, paddingVertical: 8, backgroundColor: colors.surface },
    texts: { flex: 1 },
});
