import type { Floor } from '@/core/mod/structure/structureSchema';
import { findFeature, type Feature } from '@/core/structure/features';
import type { FloorLayout } from '@/core/structure/rooms';

import type { CellProblem } from './useFloorProblems';

type CellDetails = { cellIndex: number; feature: Feature; cellIndices: number[]; problems: CellProblem[] };

/** Returns the feature at `cellIndex`, if there is one, with the cells that it covers and their problems. */
export function inspectCell(
    floor: Floor,
    layout: FloorLayout,
    floorProblems: CellProblem[],
    cellIndex: number | undefined,
): CellDetails | undefined {
    if (cellIndex === undefined) return undefined;
    const feature = findFeature(floor, layout, cellIndex);
    if (!feature) return undefined;

    const cellIndices = feature.type === 'room' ? feature.cellIndices : [cellIndex];
    const problems = floorProblems.filter((problem) => cellIndices.includes(problem.cellIndex));
    return { cellIndex, feature, cellIndices, problems };
}
