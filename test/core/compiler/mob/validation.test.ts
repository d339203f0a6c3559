import { createVanillaDrop } from '@/core/catalog/mobs/mobBase';
import {
    ATTACK_DAMAGE_RANGE,
    ATTACK_STYLES,
    BEHAVIORS,
    BIOMES,
    HEALTH_HEARTS_RANGE,
    LOCOMOTIONS,
    SCALE_RANGE,
    SPAWN_TIMES,
    SPEED_BPS_RANGE,
} from '@/core/mod/mob/mobSchema';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { SAMPLE_FACTORIES } from '@/dev/samples/sampleFactories';
import { buildSampleAddon, createTestSample } from '@/test/support/testSample';
import { validateAddon } from '@/test/support/validateAddon';

const MOVEMENTS = [...LOCOMOTIONS.map((locomotion) => ({ locomotion })), { canFly: true }];
const SLIDER_LIMITS = ['min', 'max'].map((limit) => ({
    healthHearts: HEALTH_HEARTS_RANGE[limit],
    attackDamage: ATTACK_DAMAGE_RANGE[limit],
    speedBps: SPEED_BPS_RANGE[limit],
    scale: SCALE_RANGE[limit],
}));

/** Returns the Cartesian product of `optionLists`, with each combination merged into one object. */
function listCombinations(...optionLists) {
    return optionLists.reduce((combinations, options) =>
        combinations.flatMap((combination) => options.map((option) => ({ ...combination, ...option }))),
    );
}

/** Validates one add-on that has a mob for each entry of `overridesList`. */
async function validateMobs(overridesList) {
    const sample = createTestSample((context) => {
        const mob = createPaintedMob('zombie', context);
        return overridesList.map((overrides) => ({ ...mob, id: context.generateId(), ...overrides }));
    });
    return validateAddon(await buildSampleAddon(sample));
}

it.each(['zombie', 'all-bases'])('exports the %s sample without findings', async (sampleName) => {
    expect(validateAddon(await buildSampleAddon(SAMPLE_FACTORIES[sampleName]()))).toEqual([]);
});

describe.each(BEHAVIORS)('a %s mob', (behavior) => {
    it.each(ATTACK_STYLES)(
        'with attack %s is valid in every movement, as a mount, at both limits',
        async (attackStyle) => {
            const mounts = [{ isRideable: false }, { isRideable: true }];
            const combinations = listCombinations([{ behavior, attackStyle }], MOVEMENTS, mounts, SLIDER_LIMITS);

            expect(await validateMobs(combinations)).toEqual([]);
        },
    );
});

it.each(SPAWN_TIMES)('exports valid spawn rules for every biome at time %s', async (spawnTime) => {
    const combinations = listCombinations(
        [{ spawnsNaturally: true, spawnTime }],
        BIOMES.map((biome) => ({ spawnBiomes: [biome] })),
        [{ behavior: 'hostile' }, { behavior: 'peaceful', locomotion: 'swim' }],
    );

    expect(await validateMobs(combinations)).toEqual([]);
});

it('exports a valid silent mob', async () => {
    expect(await validateMobs([{ soundSetId: null }])).toEqual([]);
});

it('exports valid drops at the limits of their ranges', async () => {
    const drops = [
        createVanillaDrop('bone', 0, 0, 1),
        createVanillaDrop('apple', 0, 64, 1),
        createVanillaDrop('diamond', 64, 64, 100),
    ];

    expect(await validateMobs([{ drops }])).toEqual([]);
});
