import { checkMod } from '@/core/check/checkMod';
import { createAction } from '@/core/mod/mechanic/ruleEdits';
import { ACTION_TYPES, SOUND_IDS } from '@/core/mod/mechanic/ruleSchema';
import { modSchema } from '@/core/mod/modSchema';
import { createVanillaReference } from '@/core/mod/reference';
import { createAllMechanicsSample } from '@/dev/samples/mechanicSamples';
import { translateToEnglish } from '@/dev/samples/sampleMod';
import { buildMechanicAddon } from '@/test/support/mechanicWorld';
import { readAddon } from '@/test/support/readAddon';
import { buildSampleAddon } from '@/test/support/testSample';
import { validateAddon } from '@/test/support/validateAddon';

describe('the sample all-mechanics', () => {
    const sample = createAllMechanicsSample();

    it('matches the schema', () => {
        expect(modSchema.parse(sample.mod)).toEqual(sample.mod);
    });

    it('has no problems', () => {
        expect(checkMod(sample.mod)).toEqual([]);
    });

    it('exports a valid add-on', async () => {
        expect(validateAddon(await buildSampleAddon(sample))).toEqual([]);
    });
});

it.each([
    { event: 'itemUsed', subject: createVanillaReference('stick') },
    { event: 'mobHit', subject: createVanillaReference('stick') },
    { event: 'blockSteppedOn', subject: createVanillaReference('gold_block') },
    { event: 'playerJoined', isFirstJoinOnly: false },
])('exports every action and sound validly under the trigger $event', async (trigger) => {
    const actions = [
        ...ACTION_TYPES.map((type) => createAction(type, translateToEnglish)),
        ...SOUND_IDS.map((soundId) => ({ type: 'sound', soundId })),
    ];

    expect(validateAddon(await buildMechanicAddon('rule', { trigger, actions }))).toEqual([]);
});

it('keeps every path valid with the longest namespace and names', async () => {
    const sample = createAllMechanicsSample();
    const elements = sample.mod.elements.map((element) => ({ ...element, displayName: 'x'.repeat(32) }));

    const addon = await buildSampleAddon({ ...sample, mod: { ...sample.mod, elements } });

    expect(validateAddon(addon)).toEqual([]);
});

it.each([
    ['necromancer', ['data']],
    ['trader', ['data']],
    ['starterKit', ['data']],
    ['hunt', ['data', 'script']],
])('gives the behaviour pack of %s the modules %j', async (template, expectedTypes) => {
    const { behaviorPack } = readAddon(await buildMechanicAddon(template));

    expect(behaviorPack.readJson('manifest.json').modules.map(({ type }) => type)).toEqual(expectedTypes);
});
