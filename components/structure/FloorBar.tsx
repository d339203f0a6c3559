import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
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
    const scrollViewRef = useRef<ScrollView>(null);
    const [isMenuOpen, setIsMenuOpen] = useState(false);

    const getFloorName = (index: number) => translate('structure.floor', { floorNumber: index + 1 });

    function insertFloor(newFloorIndex: number, edit: Edit<StructurePlan>): void {
        if (floors.length >= MAX_FLOOR_COUNT)
            return showToast(translate('structure.limit.floors', { max: MAX_FLOOR_COUNT }), 'error');
        editPlan(edit);
        onSelectFloor(newFloorIndex);
    }

    function scrollToSelectedFloor(contentWidth: number): void {
        scrollViewRef.current?.scrollTo({ x: (Math.max(floorIndex - 1, 0) * contentWidth) / floors.length });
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
            <ScrollView
                ref={scrollViewRef}
                horizontal
                role="radiogroup"
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.chips}
                onContentSizeChange={scrollToSelectedFloor}
            >
                {floors.map((_, index) => (
                    <Chip
                        key={index}
                        role="radio"
                        label={getFloorName(index)}
                        isSelected={index === floorIndex}
                        onPress={() => onSelectFloor(index)}
                    />
                ))}
            </ScrollView>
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
    bar: { marginBottom: 4, paddingRight: layout.screenInset },
    chips: { paddingLeft: layout.screenInset, gap: 8 },
});
