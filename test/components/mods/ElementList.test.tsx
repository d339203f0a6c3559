import { range } from 'es-toolkit';
import { setStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';

import { loadMod } from '@/storage/loadMod';

import { createNamedMobsSample } from '../../support/createNamedMobsSample';
import { advanceTime, flushUpdates, pressButton, renderModEditor } from '../../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const sample = createNamedMobsSample('Pets', ['Rex', 'Fido']);

async function selectMenuAction(name, actionLabel) {
    await pressButton(`More for ${name}`);
    await pressButton(actionLabel);
}

// FlashList positions recycled rows absolutely, so the order of the rendered tree is not the order on screen.
async function listSavedNames({ fileStore }) {
    await advanceTime(1000);
    const { elements } = await loadMod(fileStore, sample.mod.id);
    return elements.map(({ displayName }) => displayName);
}

it('adds an element at the end', async () => {
    const services = await renderModEditor(sample);

    await pressButton('Add element');
    await pressButton('Mob');
    await pressButton('Zombie');
    await pressButton('Done');

    expect(await listSavedNames(services)).toEqual(['Rex', 'Fido', 'Zombie']);
});

it('opens the editor of an element', async () => {
    await renderModEditor(sample);

    await pressButton('Fido');

    expect(screen.getByDisplayValue('Fido')).toBeOnTheScreen();
});

it.each([
    ['Duplicate', 'Rex', ['Rex', 'Rex 2', 'Fido']],
    ['Move down', 'Rex', ['Fido', 'Rex']],
    ['Move up', 'Fido', ['Fido', 'Rex']],
    ['Delete', 'Rex', ['Fido']],
])('after "%s" on %s stores %j', async (actionLabel, name, expectedNames) => {
    const services = await renderModEditor(sample);

    await selectMenuAction(name, actionLabel);

    expect(await listSavedNames(services)).toEqual(expectedNames);
});

it('disables "Move up" for the first element', async () => {
    await renderModEditor(sample);

    await pressButton('More for Rex');

    expect(screen.getByRole('button', { name: 'Move up' })).toBeDisabled();
});

it('does not offer to move the only element', async () => {
    await renderModEditor(createNamedMobsSample('Pets', ['Rex']));

    await pressButton('More for Rex');

    expect(screen.queryByRole('button', { name: 'Move up' })).toBeNull();
});

it('copies the namespaced identifier', async () => {
    await renderModEditor(sample);

    await selectMenuAction('Fido', 'Copy ID for commands');

    expect(setStringAsync).toHaveBeenLastCalledWith('pets_abc123:fido');
});

it('reports a clipboard failure', async () => {
    await renderModEditor(sample);
    setStringAsync.mockRejectedValueOnce(new Error('clipboard unavailable'));

    await selectMenuAction('Fido', 'Copy ID for commands');

    expect(screen.getByText('That didn’t work. Your mod is safe. Try again.')).toBeOnTheScreen();
});

it('gives the duplicate of an exported element its own identifier', async () => {
    await renderModEditor(sample);
    await pressButton('Share file');
    await selectMenuAction('Rex', 'Duplicate');

    await selectMenuAction('Rex 2', 'Copy ID for commands');

    expect(setStringAsync).toHaveBeenLastCalledWith('pets_abc123:rex_2');
});

it('restores a deleted element at its index on Undo', async () => {
    const services = await renderModEditor(sample);
    await selectMenuAction('Rex', 'Delete');

    await pressButton('Undo');

    expect(await listSavedNames(services)).toEqual(['Rex', 'Fido']);
});

it('refuses the Undo of an element after the mod has filled up', async () => {
    await renderModEditor(
        createNamedMobsSample(
            'Pack',
            range(200).map((index) => `Wolf ${index}`),
        ),
    );
    await selectMenuAction('Wolf 0', 'Delete');
    await selectMenuAction('Wolf 1', 'Duplicate');

    await pressButton('Undo');

    expect(screen.getByText('(200)')).toBeOnTheScreen();
});

it('ignores the Undo of an element after its mod is deleted', async () => {
    await renderModEditor(sample);
    await selectMenuAction('Rex', 'Delete');
    await selectMenuAction('Pets', 'Delete');
    await pressButton('Delete mod');
    const [elementUndoButton] = screen.getAllByRole('button', { name: 'Undo' });

    fireEvent.press(elementUndoButton);
    await flushUpdates();

    expect(screen.getByText('No mods yet')).toBeOnTheScreen();
});
