import type { EditContext } from '@/core/mod/modEdit';
import { EMPTY_TILES } from '@/core/structure/tiles';

import type { Floor, RoofStyle, Structure, Theme } from './structureSchema';

export const DEFAULT_ROOF_STYLES: Record<Theme, RoofStyle> = {
    wood: 'gable',
    castle: 'battlements',
    dungeon: 'pyramid',
    brick: 'gable',
    desert: 'flat',
    nether: 'battlements',
    cherry: 'pyramid',
};

export function createEmptyFloor(): Floor {
    return { tiles: EMPTY_TILES, chests: [], traps: [], keyDoors: [], residents: [] };
}

export function createEmptyStructure(theme: Theme, { generateId, translate }: EditContext): Structure {
    return {
        id: generateId(),
        kind: 'structure',
        displayName: translate('structure.defaultName'),
        exportedName: null,
        theme,
        roofStyle: DEFAULT_ROOF_STYLES[theme],
        floors: [createEmptyFloor()],
        generatesNaturally: false,
        generationBiomes: ['plains', 'forest'],
        generationRarity: 'uncommon',
    };
}
