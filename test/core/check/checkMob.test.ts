import { checkMod } from '@/core/check/checkMod';
import { describeTexture } from '@/core/mod/describeTexture';
import { applyEdit } from '@/core/mod/modEdit';
import { createVanillaReference } from '@/core/mod/reference';
import { createBitmap } from '@/core/paint/bitmap';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { createAllBasesSample } from '@/dev/samples/mobSamples';
import { createSampleContext } from '@/dev/samples/sampleMod';

import { createTestSample } from '../../support/testSample';

const TRANSPARENT_SKIN = describeTexture('id', createBitmap(64, 64));
const VALID_DROP = { item: createVanillaReference('bone'), minCount: 2, maxCount: 2, chancePercent: 100 };
const INVERTED_DROP = { ...VALID_DROP, minCount: 5 };

function createZombieMod(overrides) {
    return createTestSample((context) => [createPaintedMob('zombie', context, overrides)]).mod;
}

it('finds no problem in the defaults of any base', () => {
    expect(checkMod(createAllBasesSample().mod)).toEqual([]);
});

it('accepts a speed of exactly 10 blocks per second', () => {
    expect(checkMod(createZombieMod({ speedBps: 10 }))).toEqual([]);
});

it.each([
    ['missingSkin', 'error', 'skin', { skin: null }],
    ['invertedDrop', 'error', 'drops.1', { drops: [VALID_DROP, INVERTED_DROP] }],
    ['transparentSkin', 'warning', 'skin', { skin: TRANSPARENT_SKIN }],
    ['highSpeed', 'warning', 'speedBps', { speedBps: 10.1 }],
    ['immuneToDaylight', 'warning', 'burnsInDaylight', { burnsInDaylight: true, isFireImmune: true }],
    ['peacefulAttacker', 'warning', 'behavior', { behavior: 'peaceful', attackStyle: 'arrow' }],
    ['explodingCompanion', 'warning', 'attackStyle', { behavior: 'tameable', attackStyle: 'explode' }],
    ['zeroDamage', 'warning', 'attackDamage', { behavior: 'hostile', attackDamage: 0 }],
    ['stationaryMount', 'warning', 'speedBps', { isRideable: true, speedBps: 0 }],
    ['noSpawnBiomes', 'warning', 'spawnBiomes', { spawnsNaturally: true, spawnBiomes: [] }],
])('reports %s with severity %s on %s', (problemName, severity, field, overrides) => {
    expect(checkMod(createZombieMod(overrides))).toMatchObject([
        { titleId: `problem.${problemName}.title`, severity, field },
    ]);
});

it.each([
    ['missingSkin', { skin: null }, { skin: { opacity: 'partial' } }],
    ['invertedDrop', { drops: [INVERTED_DROP] }, { drops: [{ minCount: 2, maxCount: 5 }] }],
    ['transparentSkin', { skin: TRANSPARENT_SKIN }, { skin: { opacity: 'partial' } }],
    ['highSpeed', { speedBps: 20 }, { speedBps: 10 }],
    ['immuneToDaylight', { burnsInDaylight: true, isFireImmune: true }, { isFireImmune: false }],
    ['peacefulAttacker', { behavior: 'peaceful', attackStyle: 'arrow' }, { behavior: 'neutral' }],
    ['explodingCompanion', { isRideable: true, attackStyle: 'explode' }, { attackStyle: 'melee' }],
    ['zeroDamage', { behavior: 'hostile', attackDamage: 0 }, { attackDamage: 3 }],
    ['stationaryMount', { isRideable: true, speedBps: 0 }, { speedBps: 3 }],
])('fixes %s', (problemName, overrides, expectedFields) => {
    const mod = createZombieMod(overrides);
    const [{ fix }] = checkMod(mod);

    const fixedMod = applyEdit(mod, fix.edit, createSampleContext(problemName), new Date());

    expect(fixedMod.elements).toMatchObject([expectedFields]);
});
