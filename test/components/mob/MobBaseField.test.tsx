import { omit } from 'es-toolkit';

import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { createSampleContext } from '@/dev/samples/sampleMod';
import { loadMod } from '@/storage/loadMod';

import { advanceTime, pressButton, renderElementEditor, typeText } from '../../support/renderApp';
import { createTestSample } from '../../support/testSample';

/** Picks the wolf base for a painted zombie, which leaves the confirmation open. */
async function pickWolfBase(zombieOverrides = {}) {
    const sample = createTestSample((context) => [createPaintedMob('zombie', context, zombieOverrides)]);
    const { fileStore } = await renderElementEditor(sample);
    await pressButton('Base');
    await typeText('Search mobs', 'wolf');
    await pressButton('Wolf');

    async function readSavedMob() {
        await advanceTime(1000);
        return (await loadMod(fileStore, sample.mod.id)).elements[0];
    }

    return { zombie: sample.mod.elements[0], readSavedMob };
}

it('gives a painted mob the name, model and default skin of the new base', async () => {
    const { model, skin } = createPaintedMob('wolf', createSampleContext('wolf'));
    const { readSavedMob } = await pickWolfBase();

    await pressButton('Change base');

    expect(await readSavedMob()).toMatchObject({ displayName: 'Wolf', model, skin: omit(skin, ['id']) });
});

it('keeps a custom name and the stats', async () => {
    const { readSavedMob } = await pickWolfBase({ displayName: 'Rex', healthHearts: 99 });

    await pressButton('Change base');

    expect(await readSavedMob()).toMatchObject({ baseId: 'wolf', displayName: 'Rex', healthHearts: 99 });
});

it('changes nothing if the confirmation is cancelled', async () => {
    const { zombie, readSavedMob } = await pickWolfBase();

    await pressButton('Cancel');

    expect(await readSavedMob()).toEqual(zombie);
});

it('restores the body and the skin on Undo, even after the change was saved', async () => {
    const { zombie, readSavedMob } = await pickWolfBase();
    await pressButton('Change base');
    await advanceTime(1000);

    await pressButton('Undo');

    expect(await readSavedMob()).toEqual(zombie);
});
