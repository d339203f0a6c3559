import { range } from 'es-toolkit';

import { BODY_PLAN_IDS } from '@/core/catalog/mobs/creaturePlans';
import { isMobBaseId } from '@/core/catalog/mobs/mobBases';
import { checkMob } from '@/core/check/checkMob';
import { createCreature } from '@/core/mod/creature/createCreature';
import { layOutModel } from '@/core/model/layOutModel';
import { applyBodyEdits, createCreatureSample } from '@/dev/samples/creatureSamples';
import { createSampleContext } from '@/dev/samples/sampleMod';
import { createTestPart } from '@/test/core/model/createTestPart';
import { readGeometry } from '@/test/support/readGeometry';
import { buildSampleAddon, createTestSample } from '@/test/support/testSample';
import { validateAddon } from '@/test/support/validateAddon';

import { createTestBody } from './testBody';

function buildCreatureAddon({ model, skin }) {
    return buildSampleAddon(
        createTestSample((context) => [
            { ...createCreature('singleBox', context), model, skin: context.addTexture(skin) },
        ]),
    );
}

it('exports the sample as a valid add-on with 64 bones', async () => {
    const addon = await buildSampleAddon(createCreatureSample());

    expect(validateAddon(addon)).toEqual([]);
    expect(readGeometry(addon, 'fire_hydra').bones).toHaveLength(64);
});

it('exports 64 boxes of the maximum size as a valid add-on', async () => {
    const parts = range(64).map((index) =>
        createTestPart({
            id: `box${index}`,
            size: [32, 32, 32],
            origin: [(index % 4) * 32, Math.floor(index / 16) * 32, (Math.floor(index / 4) % 4) * 32],
        }),
    );

    expect(validateAddon(await buildCreatureAddon(createTestBody(parts)))).toEqual([]);
});

it('exports every body plan as a valid add-on', async () => {
    const sample = createTestSample((context) => BODY_PLAN_IDS.map((planId) => createCreature(planId, context)));

    expect(validateAddon(await buildSampleAddon(sample))).toEqual([]);
});

it('gives no body plan the id of a mob base', () => {
    expect(BODY_PLAN_IDS.filter(isMobBaseId)).toEqual([]);
});

it('puts added legs on the ground', async () => {
    const body = applyBodyEdits(createTestBody([createTestPart()]), 'body', [{ type: 'add', partType: 'leg' }]);

    const { bones } = readGeometry(await buildCreatureAddon(body), 'creature');

    expect(bones.map(({ cubes }) => cubes[0].origin[1])).toEqual([6, 0, 0]);
});

it('reports a creature with no boxes as an error', () => {
    const creature = { ...createCreature('singleBox', createSampleContext('empty')), model: layOutModel([]) };

    expect(checkMob(creature)).toMatchObject([{ severity: 'error', field: 'model' }]);
});
