import { checkResidentHeights } from '@/core/check/checkResidentHeights';
import { createMob } from '@/core/mod/mob/mobEdits';
import { createElementReference } from '@/core/mod/reference';
import { createSampleContext } from '@/dev/samples/sampleMod';

import { createTestStructure } from '../../support/createTestStructure';

const GHAST_LEGEND = { h: { type: 'resident', mobName: 'ghast', count: 1 } };

function createModWithZombie(scale) {
    const mob = { ...createMob('zombie', createSampleContext('mob')), scale };
    const structure = createTestStructure(['### #z# #D#']);
    structure.floors[0].residents[0].mob = createElementReference(mob.id);
    return { elements: [structure, mob] };
}

it('warns of a ghast in a room', () => {
    const structure = createTestStructure(['### #h# #D#'], { legend: GHAST_LEGEND });

    expect(checkResidentHeights(structure, { elements: [structure] })).toMatchObject([
        { severity: 'warning', titleId: 'problem.structure.tallResident.title', field: 'floors.0.495' },
    ]);
});

it('does not warn of a ghast outdoors', () => {
    const structure = createTestStructure(['###. #.#h #D#.'], { legend: GHAST_LEGEND });

    expect(checkResidentHeights(structure, { elements: [structure] })).toEqual([]);
});

it.each([
    [1, 0],
    [3, 1],
])('gives a zombie of scale %d %d warnings', (scale, expectedCount) => {
    const mod = createModWithZombie(scale);

    expect(checkResidentHeights(mod.elements[0], mod)).toHaveLength(expectedCount);
});

it('scales a tall mob down to the largest size that fits', () => {
    const mod = createModWithZombie(3);

    checkResidentHeights(mod.elements[0], mod)[0].fix.edit(mod);

    expect(mod.elements[1].scale).toBe(1.5);
});
