import { checkMod } from '@/core/check/checkMod';
import { generateRandomMob } from '@/core/mod/mob/generateRandomMob';
import { mobSchema } from '@/core/mod/mob/mobSchema';
import { createSampleContext } from '@/dev/samples/sampleMod';

import { createTestSample } from '../../../support/testSample';

const RANDOM_VALUES = [0, 0.15, 0.25, 0.35, 0.45, 0.55, 0.65, 0.75, 0.85, 0.999];

it('gives a fire mob a name and stats that fit its colour', () => {
    const mob = generateRandomMob(createSampleContext('random'), () => 0);

    expect(mob).toMatchObject({
        displayName: 'Fire Zombie',
        healthHearts: 15,
        attackStyle: 'fireball',
        isFireImmune: true,
    });
});

it('recolours the skin', () => {
    const getRandom = jest.fn().mockReturnValueOnce(0).mockReturnValueOnce(0.15);

    const fireZombie = generateRandomMob(createSampleContext('random'), () => 0);
    const iceZombie = generateRandomMob(createSampleContext('random'), getRandom);

    expect(iceZombie.skin.primaryColor).not.toBe(fireZombie.skin.primaryColor);
});

it.each(RANDOM_VALUES)('fits the mob schema for the random value %d', (randomValue) => {
    const mob = generateRandomMob(createSampleContext('random'), () => randomValue);

    expect(mobSchema.safeParse(mob).error).toBeUndefined();
});

it.each(RANDOM_VALUES)('passes Check for the random value %d', (randomValue) => {
    const { mod } = createTestSample((context) => [generateRandomMob(context, () => randomValue)]);

    expect(checkMod(mod)).toEqual([]);
});
