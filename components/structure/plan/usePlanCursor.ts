import { findKey } from 'es-toolkit/object/findKey';
import { useState } from 'react';
import type { AccessibilityActionEvent, ViewProps } from 'react-native';

import { announceText } from '@/components/ui/announcements';
import type { Floor } from '@/core/mod/structure/structureSchema';
import { calculatePlanBounds } from '@/core/structure/blocks/buildBlockVolume';
import { DIRECTIONS, type Direction } from '@/core/structure/direction';
import { findNeighborIndex, getCellIndex, getCellPosition } from '@/core/structure/grid';
import type { FloorLayout } from '@/core/structure/rooms';
import { TILES } from '@/core/structure/tiles';
import type { Tool } from '@/core/structure/tools';
import type { Translate } from '@/core/text/message';
import { useTranslate } from '@/hooks/useTranslate';

import { getRoomName } from '../describeFeature';

type PlanCursorOptions = { floors: Floor[]; layout: FloorLayout; tool: Tool; onStroke: (path: number[]) => void };

/** Returns the props with which a screen reader moves a cursor over the cells and applies `tool` at it. */
export function usePlanCursor({ floors, layout, tool, onStroke }: PlanCursorOptions): ViewProps {
    const translate = useTranslate();
    const [cellIndex, setCellIndex] = useState(() => getNorthWestCell(floors));
    const [cornerIndex, setCornerIndex] = useState<number | null>(null);
    if (cornerIndex !== null && tool !== 'room') setCornerIndex(null);

    function moveCursor(direction: Direction): void {
        const nextIndex = findNeighborIndex(cellIndex, direction) ?? cellIndex;
        setCellIndex(nextIndex);
        announceText(describeCell(layout, nextIndex, translate));
    }

    /** A room takes two activations, one at each of two opposite corners. */
    function applyTool(): void {
        if (tool === 'room' && cornerIndex === null) {
            setCornerIndex(cellIndex);
            announceText(translate('structure.plan.cornerSet'));
            return;
        }
        setCornerIndex(null);
        onStroke(cornerIndex === null ? [cellIndex] : [cornerIndex, cellIndex]);
    }

    function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
        const direction = DIRECTIONS.find((candidate) => candidate === actionName);
        if (direction) moveCursor(direction);
        else applyTool();
    }

    return {
        accessibilityValue: { text: describeCell(layout, cellIndex, translate) },
        accessibilityActions: [
            { name: 'activate', label: translate(`structure.tool.${tool}`) },
            ...DIRECTIONS.map((direction) => ({
                name: direction,
                label: translate('structure.plan.move', { direction }),
            })),
        ],
        onAccessibilityAction: handleAction,
        // iOS reports a double tap here, and Android as the `activate` action.
        onAccessibilityTap: applyTool,
    };
}

function getNorthWestCell(floors: Floor[]): number {
    const { minX, minZ } = calculatePlanBounds(floors);
    return getCellIndex({ x: minX, z: minZ });
}

function describeCell({ tiles, roomIndices }: FloorLayout, cellIndex: number, translate: Translate): string {
    const { x, z } = getCellPosition(cellIndex);
    const kind = findKey(TILES, (tile) => tile === tiles[cellIndex]) ?? 'empty';
    const name =
        kind === 'empty' ? getRoomName(roomIndices[cellIndex], translate) : translate(`structure.tool.${kind}`);
    return translate('structure.plan.cell', { row: z + 1, column: x + 1, name });
}
