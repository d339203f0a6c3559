import { range } from 'es-toolkit';

import type { ModBundle } from '@/core/backup/backupFormat';
import { buildTemplatePlan, type StructureTemplate } from '@/core/catalog/structures/structureTemplate';
import { STRUCTURE_TEMPLATE_IDS } from '@/core/catalog/structures/structureTemplates';
import { insertElement } from '@/core/mod/elementEdits';
import type { EditContext } from '@/core/mod/modEdit';
import { createEmptyStructure } from '@/core/mod/structure/createStructure';
import { createTemplateElements } from '@/core/mod/structure/createTemplateElements';
import { createVanillaLootEntry } from '@/core/mod/structure/loot';
import { MAX_FLOOR_COUNT, type Structure } from '@/core/mod/structure/structureSchema';

import { createSampleMod } from './sampleMod';

const OUTER_WALL = '###WW######WW######WW######WW###';
const ENTRANCE_WALL = '###WW######DD######WW######WW###';
const INNER_WALL = '####D#######D#######D#######D###';
const ROOM_ROW = `
    #L......#......c#.......#.....c#
    #.......#.......#.......#......#
    #.......#..x....#.......#......#
    W.......#.......#.......#......W
    W.......D.......D...z...D......W
    W.......#.......#.......#......W
    #.......#.......#.......#...t..#
    #.......#.......#.......#......#
    #.......#.......#.......#......#
`;
const CORRIDOR = '#..............................#';

export function createStructuresSample(): ModBundle {
    return createSampleMod('Structures', (mod, context) => {
        mod.description = 'The three ready structures and a building of the largest size.';
        const templateElements = STRUCTURE_TEMPLATE_IDS.flatMap((templateId) =>
            createTemplateElements(templateId, context),
        );
        for (const element of [...templateElements, createLargestStructure(context)]) insertElement(mod, element);
    });
}

/** Creates a building of 32×32 cells and 10 floors, which also generates naturally. */
function createLargestStructure(context: EditContext): Structure {
    const template: StructureTemplate = {
        theme: 'desert',
        roofStyle: 'pyramid',
        floorGrids: range(MAX_FLOOR_COUNT).map((floorIndex) => {
            const southWall = floorIndex === 0 ? ENTRANCE_WALL : OUTER_WALL;
            return [OUTER_WALL, ROOM_ROW, INNER_WALL, ROOM_ROW, INNER_WALL, ROOM_ROW, CORRIDOR, southWall].join('\n');
        }),
        legend: {
            c: { type: 'chest', lootEntries: [createVanillaLootEntry('gold_ingot', 1, 4)] },
            x: { type: 'trap', kind: 'spikes' },
            t: { type: 'trap', kind: 'tnt' },
            z: { type: 'resident', mobName: 'husk', count: 2 },
        },
    };
    return {
        ...createEmptyStructure(template.theme, context),
        ...buildTemplatePlan(template, context.generateId),
        displayName: 'Sand Palace',
        generatesNaturally: true,
        generationBiomes: ['desert', 'forest'],
        generationRarity: 'rare',
    };
}
