import { useDeferredValue, useMemo } from 'react';

import { useOpenMod } from '@/context/OpenModContext';
import { checkElement } from '@/core/check/checkMod';
import type { Problem } from '@/core/check/problem';
import { parseCellField } from '@/core/mod/structure/cellField';
import type { Structure } from '@/core/mod/structure/structureSchema';

export type CellProblem = Problem & { cellIndex: number };

/** The check traverses every floor, so it runs after the render that shows an edit. */
export function useFloorProblems(structure: Structure, floorIndex: number): CellProblem[] {
    const deferredStructure = useDeferredValue(structure);
    const deferredMod = useDeferredValue(useOpenMod());
    const problems = useMemo(() => checkElement(deferredStructure, deferredMod), [deferredStructure, deferredMod]);

    return problems.flatMap((problem) => {
        const location = parseCellField(problem.field);
        return location?.floorIndex === floorIndex ? [{ ...problem, cellIndex: location.cellIndex }] : [];
    });
}
