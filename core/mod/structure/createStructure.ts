import type { EditContext } from '@/core/mod/modEdit';
import { EMPTY_TILES } from '@/core/structure/tiles';

import type { Floor, Structure } from './structureSchema';

export function createEmptyFloor(): Floor {
    return { tiles: EMPTY_TILES, chests: [], traps: [], keyDoors: [], residents: [] };
}

export function createEmptyStructure({ generateId, translate }: EditContext): Structure {
    return {
        id: generateId(),
        kind: 'structure',
        displayName: translate('structure.defaultName'),
        exportedName: null,
        theme: 'wood',
        roofStyle: 'gable',
        floors: [createEmptyFloor()],
        generatesNaturally: false,
        generationBiomes: ['plains', 'forest'],
        generationRarity: 'uncommon',
    };
}
