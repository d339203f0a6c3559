import { range } from 'es-toolkit/math/range';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AutoScrollChips } from '@/components/ui/AutoScrollChips';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { layout } from '@/components/ui/theme';
import { showToast } from '@/components/ui/toasts';
import { addFloor, copyFloor, deleteFloor } from '@/core/mod/structure/floorEdits';
import { MAX_FLOOR_COUNT } from '@/core/mod/structure/structureSchema';
import { useTranslate } from '@/hooks/useTranslate';
import { MenuSheet, type MenuItem } from '@/sheets/MenuSheet';

import type { PanelProps } from '../panelProps';

type FloorBarProps = Omit<PanelProps, 'structure'> & {
    floorCount: number;
    /** Called after an empty floor has been added. */
    onAddFloor: () => void;
};

export const FloorBar = memo(function FloorBar({
    floorCount,
    floorIndex,
    onSelectFloor,
    onAddFloor,
    editPlan,
}: FloorBarProps) {
    const translate = useTranslate();
    const [isMenuOpen, setIsMenuOpen] = useState(false);

    const getFloorName = (index: number) => translate('structure.floor', { floorNumber: index + 1 });

    const isFull = floorCount >= MAX_FLOOR_COUNT;
    const showLimit = () => showToast(translate('structure.limit.floors', { max: MAX_FLOOR_COUNT }), 'error');

    function addEmptyFloor(): void {
        editPlan((plan) => addFloor(plan.floors));
        onSelectFloor(floorCount);
        onAddFloor();
    }

    function copySelectedFloor(): void {
        editPlan((plan, { generateId }) => copyFloor(plan.floors, floorIndex, generateId));
        onSelectFloor(floorIndex + 1);
    }

    const menuItems: MenuItem[] = [
        {
            label: translate('structure.floor.copy'),
            icon: Copy,
            onSelect: isFull ? showLimit : copySelectedFloor,
        },
        {
            label: translate('structure.floor.delete'),
            icon: Trash,
            isDestructive: true,
            onSelect: () => editPlan((plan) => deleteFloor(plan.floors, floorIndex)),
        },
    ];

    return (
        <Row style={styles.bar}>
            <AutoScrollChips
                label={translate('structure.floorCount', { count: floorCount })}
                options={range(floorCount).map((index) => ({ value: index, label: getFloorName(index) }))}
                value={floorIndex}
                onChange={onSelectFloor}
            />
            <IconButton
                label={translate('structure.floor.add')}
                icon={Plus}
                variant="raised"
                onPress={isFull ? showLimit : addEmptyFloor}
            />
            <IconButton
                label={translate('common.moreActions', { name: getFloorName(floorIndex) })}
                icon={Ellipsis}
                variant="raised"
                onPress={() => setIsMenuOpen(true)}
            />
            {isMenuOpen && (
                <MenuSheet title={getFloorName(floorIndex)} items={menuItems} onClose={() => setIsMenuOpen(false)} />
            )}
        </Row>
    );
});

const styles = StyleSheet.create({
    bar: { marginBottom: 4, paddingHorizontal: layout.screenInset },
});
