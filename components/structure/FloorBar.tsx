import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AutoScrollChips } from '@/components/ui/AutoScrollChips';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { layout } from '@/components/ui/theme';
import { showToast } from '@/components/ui/toasts';
import type { Edit } from '@/core/mod/modEdit';
import { addFloor, copyFloor, deleteFloor } from '@/core/mod/structure/floorEdits';
import { MAX_FLOOR_COUNT, type Structure, type StructurePlan } from '@/core/mod/structure/structureSchema';
import { useTranslate } from '@/hooks/useTranslate';
import { MenuSheet, type MenuItem } from '@/sheets/MenuSheet';

import type { PlanEditor } from './usePlanHistory';

export type FloorSelectionProps = {
    structure: Structure;
    floorIndex: number;
    onSelectFloor: (floorIndex: number) => void;
    editPlan: PlanEditor;
};

export function FloorBar({ structure: { floors }, floorIndex, onSelectFloor, editPlan }: FloorSelectionProps) {
    const translate = useTranslate();
    const [isMenuOpen, setIsMenuOpen] = useState(false);

    const getFloorName = (index: number) => translate('structure.floor', { floorNumber: index + 1 });

    function insertFloor(newFloorIndex: number, edit: Edit<StructurePlan>): void {
        if (floors.length >= MAX_FLOOR_COUNT)
            return showToast(translate('structure.limit.floors', { max: MAX_FLOOR_COUNT }), 'error');
        editPlan(edit);
        onSelectFloor(newFloorIndex);
    }

    const menuItems: MenuItem[] = [
        {
            label: translate('structure.floor.copy'),
            icon: Copy,
            onSelect: () =>
                insertFloor(floorIndex + 1, (plan, { generateId }) => copyFloor(plan.floors, floorIndex, generateId)),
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
                label={translate('structure.floorCount', { count: floors.length })}
                options={floors.map((_, index) => ({ value: index, label: getFloorName(index) }))}
                value={floorIndex}
                onChange={onSelectFloor}
            />
            <IconButton
                label={translate('structure.floor.add')}
                icon={Plus}
                variant="raised"
                onPress={() => insertFloor(floors.length, (plan) => addFloor(plan.floors))}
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
}

const styles = StyleSheet.create({
    bar: { marginBottom: 4, paddingHorizontal: layout.screenInset },
});
