import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeElement } from '@/components/common/describeElement';
import { ElementThumbnail } from '@/components/common/ElementThumbnail';
import { getElementRoute } from '@/components/shell/navigation';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { colors, radii } from '@/components/ui/theme';
import type { ModElement } from '@/core/mod/elementSchema';
import { useTranslate } from '@/hooks/useTranslate';

type ElementListRowProps = {
    modId: string;
    element: ModElement;
    isFirst: boolean;
    onOpenMenu: (element: ModElement) => void;
};

export const ElementListRow = memo(function ElementListRow({
    modId,
    element,
    isFirst,
    onOpenMenu,
}: ElementListRowProps) {
    const translate = useTranslate();

    return (
        <View style={[styles.row, isFirst && styles.firstRow]}>
            <ListRow
                title={element.displayName}
                subtitle={describeElement(element, translate)}
                // The key keeps a recycled row from showing the previous element's picture.
                leading={<ElementThumbnail key={element.id} element={element} size={52} />}
                trailing={
                    <IconButton
                        label={translate('common.moreActions', { name: element.displayName })}
                        icon={EllipsisVertical}
                        variant="muted"
                        onPress={() => onOpenMenu(element)}
                    />
                }
                onPress={() => router.navigate(getElementRoute(modId, element.id))}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    row: { borderBottomWidth: 1, borderColor: colors.surfaceRaised },
    firstRow: { borderTopLeftRadius: radii.medium, borderTopRightRadius: radii.medium, overflow: 'hidden' },
});
