import { calculateBounds } from '@/core/model/quads';
import { getBlockIndex } from '@/core/structure/blocks/blockVolume';
import { buildBlockVolume } from '@/core/structure/blocks/buildBlockVolume';
import { getCellPosition } from '@/core/structure/grid';
import { listVolumeQuads } from '@/core/structure/mesh/listVolumeQuads';

import { createTestStructure, getPlanCellIndex } from '../../support/createTestStructure';

const HALL = '####### #L....# W.....# #.....# ##DD###';

function getBlock(structure, [x, y, z]) {
    const volume = buildBlockVolume(structure);
    return volume.blocks[getBlockIndex(volume, getCellPosition(getPlanCellIndex(structure, x, z)), y)];
}

it.each([
    ['a floor under a room', [3, 0, 2], { type: 'floor' }],
    ['glass at eye level', [0, 2, 2], { type: 'window' }],
    ['a lantern under the ceiling', [3, 3, 3], { type: 'lantern' }],
    ['air in front of the entrance', [2, 1, 5], { type: 'air' }],
    ['a flipped hinge on the right half of a double door', [3, 1, 4], { type: 'door', isHingeFlipped: true }],
    ['stairs that rise towards the ridge', [1, 5, 4], { type: 'stairs', direction: 'north' }],
    ['a slab on the ridge', [1, 7, 2], { type: 'slab' }],
    ['a closed ceiling above a ladder under the roof', [1, 4, 1], { type: 'floor' }],
])('places %s', (_, position, expectedBlock) => {
    const structure = createTestStructure([HALL], { roofStyle: 'gable' });

    expect(getBlock(structure, position)).toMatchObject(expectedBlock);
});

it('opens the next floor above a ladder', () => {
    const structure = createTestStructure([HALL, HALL]);

    expect(getBlock(structure, [1, 4, 1])).toEqual({ type: 'ladder', direction: 'north' });
});

it('leaves a roof flat when a ladder leads onto it', () => {
    const structure = createTestStructure([HALL, '....### ....#.# ....### ....... .......'], { roofStyle: 'gable' });

    expect(getBlock(structure, [2, 5, 2])).toBeNull();
});

it('faces neighbouring chests in different directions', () => {
    const structure = createTestStructure(['##### #cc.# #...# ##D##']);

    expect([getBlock(structure, [1, 1, 1]).direction, getBlock(structure, [2, 1, 1]).direction]).toEqual([
        'south',
        'east',
    ]);
});

it('cuts the preview above the doors of the chosen floor', () => {
    const volume = buildBlockVolume(createTestStructure([HALL, HALL]));

    const { max } = calculateBounds(listVolumeQuads(volume, 0).flatMap(({ corners }) => corners));

    expect(max[1]).toBe(48);
});
