import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createZombieSample } from '@/dev/samples/mobSamples';
import { loadMod } from '@/storage/loadMod';

import { advanceTime, pressButton, renderElementEditor, typeText } from '../support/renderApp';

/** Renames the zombie to "Rex". Returns a function that reads its stored name. */
async function renameZombie() {
    const sample = createZombieSample();
    const { fileStore } = await renderElementEditor(sample);
    await typeText('Name', 'Rex');
    return async () => (await loadMod(fileStore, sample.mod.id)).elements[0].displayName;
}

async function moveAppToBackground() {
    const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
    await act(async () => subscriptions.forEach(([, listener]) => listener('background')));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it('does not write on every keystroke', async () => {
    const readStoredName = await renameZombie();

    expect(await readStoredName()).toBe('Zombie');
});

it('saves an edit within a second', async () => {
    const readStoredName = await renameZombie();

    await advanceTime(900);

    expect(await readStoredName()).toBe('Rex');
});

it('saves at once when the user leaves the screen', async () => {
    const readStoredName = await renameZombie();

    await pressButton('Back');

    expect(await readStoredName()).toBe('Rex');
});

it('saves at once when the app moves to the background', async () => {
    const readStoredName = await renameZombie();

    await moveAppToBackground();

    expect(await readStoredName()).toBe('Rex');
});
