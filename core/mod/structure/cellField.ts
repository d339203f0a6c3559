import type { CellLocation } from '@/core/structure/reachability';

const CELL_FIELD_PATTERN = /^floors\.(\d+)\.(\d+)/;

/** Returns the field path by which a problem names a cell, or one loot entry of the chest in it. */
export function formatCellField({ floorIndex, cellIndex }: CellLocation, entryIndex?: number): string {
    const cellField = `floors.${floorIndex}.${cellIndex}`;
    return entryIndex === undefined ? cellField : `${cellField}.${entryIndex}`;
}

export function parseCellField(field: string): CellLocation | undefined {
    const match = CELL_FIELD_PATTERN.exec(field);
    return match ? { floorIndex: Number(match[1]), cellIndex: Number(match[2]) } : undefined;
}
