import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MobImage } from '@/components/common/MobImage';
import type { Reference } from '@/core/mod/reference';
import { listHeldKeys } from '@/core/mod/structure/keyEdits';
import type { Floor, LockColor } from '@/core/mod/structure/structureSchema';
import { getCellPosition } from '@/core/structure/grid';

import { CELL_SIZE } from './planPaths';
import { KeyBadge } from '../KeyBadge';

type FloorBadgesProps = { floors: Floor[]; floorIndex: number };
type CellBadgeProps = { cellIndex: number; mob?: Reference; keyColors: LockColor[] };

// The pictures are laid out large and scaled down, so that they stay sharp when the plan is zoomed in.
const OVERSAMPLING_FACTOR = 3;
const LAYOUT_SIZE = CELL_SIZE * OVERSAMPLING_FACTOR;

/** Shows the residents of a floor, and the keys that its chests and residents have. */
export function FloorBadges({ floors, floorIndex }: FloorBadgesProps) {
    const { chests, residents } = floors[floorIndex];

    return [...chests, ...residents].map((holder) => (
        <CellBadge
            key={holder.id}
            cellIndex={holder.cellIndex}
            mob={'mob' in holder ? holder.mob : undefined}
            keyColors={listHeldKeys(floors, holder.id)}
        />
    ));
}

const CellBadge = memo(function CellBadge({ cellIndex, mob, keyColors }: CellBadgeProps) {
    if (!mob && keyColors.length === 0) return null;

    const { x, z } = getCellPosition(cellIndex);
    // Any number of keys forms a square no larger than the cell.
    const keySize = LAYOUT_SIZE / Math.max(2, Math.ceil(Math.sqrt(keyColors.length)));
    return (
        <View style={[styles.cell, { left: x * CELL_SIZE, top: z * CELL_SIZE }]}>
            {mob && <MobImage mob={mob} size={LAYOUT_SIZE * 1.3} />}
            <View style={styles.keys}>
                {keyColors.map((color) => (
                    <KeyBadge key={color} color={color} size={keySize} />
                ))}
            </View>
        </View>
    );
}, isEqual);

const styles = StyleSheet.create({
    cell: {
        position: 'absolute',
        width: LAYOUT_SIZE,
        height: LAYOUT_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        transformOrigin: 'top left',
        transform: [{ scale: 1 / OVERSAMPLING_FACTOR }],
    },
    keys: {
        position: 'absolute',
        top: '-15%',
        right: '-20%',
        width: '105%',
        flexDirection: 'row-reverse',
        flexWrap: 'wrap',
    },
});
