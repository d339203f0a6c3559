import { createElementEdit } from '@/core/mod/elementEdits';
import type { Edit } from '@/core/mod/modEdit';
import type { Mod } from '@/core/mod/modSchema';
import { formatCellField } from '@/core/mod/structure/cellField';
import { isStructure } from '@/core/mod/structure/isStructure';
import { assignReachableKeyHolder } from '@/core/mod/structure/keyEdits';
import type { Structure } from '@/core/mod/structure/structureSchema';
import { addLadderSupport, drawTiles, type TileStroke } from '@/core/mod/structure/tileEdits';
import { findPlanDefects, type PlanDefect } from '@/core/structure/findPlanDefects';

import { checkResidentHeights } from './checkResidentHeights';
import type { ElementProblem } from './problem';

const WARNING_KINDS: PlanDefect['kind'][] = [
    'unreachableFloor',
    'unreachableRoom',
    'blockedLadder',
    'emptyChest',
    'outdoorResident',
];

const NO_BIOMES_PROBLEM: ElementProblem = {
    severity: 'warning',
    field: 'generationBiomes',
    titleId: 'problem.structure.noBiomes.title',
    detailId: 'problem.structure.noBiomes.detail',
};

export function checkStructure(structure: Structure, mod: Mod): ElementProblem[] {
    const lacksBiomes = structure.generatesNaturally && structure.generationBiomes.length === 0;
    return [
        ...findPlanDefects(structure.floors).map((defect) => describeDefect(defect, structure.id)),
        ...checkResidentHeights(structure, mod),
        ...(lacksBiomes ? [NO_BIOMES_PROBLEM] : []),
    ];
}

function describeDefect(defect: PlanDefect, structureId: string): ElementProblem {
    return {
        severity: WARNING_KINDS.includes(defect.kind) ? 'warning' : 'error',
        field: formatCellField(defect, defect.kind === 'invertedLoot' ? defect.entryIndex : undefined),
        titleId: `problem.structure.${defect.kind}.title`,
        detailId: `problem.structure.${defect.kind}.detail`,
        values: { floorNumber: defect.floorIndex + 1, ...(defect.kind === 'invertedLoot' && defect.counts) },
        fix: createFix(defect, structureId),
    };
}

function createFix(defect: PlanDefect, structureId: string): ElementProblem['fix'] {
    const { floorIndex, cellIndex } = defect;
    const createEdit = (edit: Edit<Structure>) => createElementEdit(structureId, isStructure, edit);
    const createDrawEdit = (stroke: TileStroke) =>
        createEdit(({ floors }, { generateId }) => drawTiles(floors, stroke, generateId));

    if (defect.kind === 'invertedLoot') {
        const { entryIndex, counts } = defect;
        return {
            labelId: 'problem.invertedDrop.fix',
            edit: createEdit(({ floors }) => {
                const entry = floors[floorIndex].chests
                    .find((chest) => chest.cellIndex === cellIndex)
                    ?.lootEntries.at(entryIndex);
                if (entry) Object.assign(entry, { minCount: counts.maxCount, maxCount: counts.minCount });
            }),
        };
    }
    if ('doorIndex' in defect && defect.doorIndex !== undefined) {
        const edit = createDrawEdit({ floorIndex, cellIndices: [defect.doorIndex], kind: 'door' });
        return { labelId: 'problem.structure.noEntrance.fix', edit };
    }
    if ('ladderIndex' in defect && defect.ladderIndex !== undefined) {
        const edit = createDrawEdit({ floorIndex: floorIndex - 1, cellIndices: [defect.ladderIndex], kind: 'ladder' });
        return { labelId: 'problem.structure.unreachableFloor.fix', edit };
    }
    if (defect.kind === 'unsupportedLadder' && defect.isFixable) {
        return {
            labelId: 'problem.structure.unsupportedLadder.fix',
            edit: createEdit(({ floors }, { generateId }) =>
                addLadderSupport(floors, floorIndex, cellIndex, generateId),
            ),
        };
    }
    if ('color' in defect && (defect.hasReachableHolder || defect.chestIndex !== undefined)) {
        const { color, chestIndex } = defect;
        return {
            labelId: 'problem.structure.missingKey.fix',
            edit: createEdit(({ floors }, { generateId }) => {
                if (chestIndex !== undefined) {
                    drawTiles(floors, { floorIndex: 0, cellIndices: [chestIndex], kind: 'chest' }, generateId);
                }
                assignReachableKeyHolder(floors, color);
            }),
        };
    }
    return undefined;
}
