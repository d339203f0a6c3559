import { screen } from 'expo-router/testing-library';
import { strToU8 } from 'fflate';

import { listMods } from '@/storage/listMods';
import { getRevisionPath } from '@/storage/paths';

import { createNamedMobsSample } from '../../support/createNamedMobsSample';
import { createTestServices } from '../../support/createTestServices';
import { advanceTime, pressButton, renderApp, typeText } from '../../support/renderApp';

function renderMyMods(services = createTestServices()) {
    return renderApp({ initialUrl: '/mods', samples: [createNamedMobsSample('Pets', ['Rex', 'Fido'])], services });
}

async function selectModAction(actionLabel) {
    await pressButton('More for Pets');
    await pressButton(actionLabel);
}

async function deleteMod() {
    await selectModAction('Delete');
    await pressButton('Delete mod');
}

async function listStoredNames(services) {
    const { summaries } = await listMods(services);
    return summaries.map(({ name }) => name);
}

it('keeps the time of the last edit current', async () => {
    await renderMyMods();

    await advanceTime(150_000);

    expect(screen.getByText('2 things · 2 minutes ago')).toBeOnTheScreen();
});

it('updates the time of the last edit when the user returns from a mod', async () => {
    await renderMyMods();
    await pressButton('Pets');
    await advanceTime(150_000);

    await pressButton('Back');

    expect(screen.getByText('2 things · 2 minutes ago')).toBeOnTheScreen();
});

it('lists a damaged mod beside the readable ones', async () => {
    const services = createTestServices();
    await services.fileStore.writeFile(getRevisionPath(services.generateId(), 1), strToU8('{"name":'));

    await renderMyMods(services);

    expect(screen.getByRole('button', { name: 'Damaged mod' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pets' })).toBeOnTheScreen();
});

it('links the empty list to Restore', async () => {
    await renderApp({ initialUrl: '/mods' });

    await pressButton('Get mods back from a backup');

    expect(screen).toHavePathname('/restore');
});

describe('Rename', () => {
    it.each([
        [' Dogs ', 'Dogs'],
        ['  ', 'Pets'],
    ])('with %j lists the mod as %j', async (text, expectedName) => {
        await renderMyMods();
        await selectModAction('Rename');

        await typeText('Name', text);
        await pressButton('Done');

        expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
    });
});

describe('Duplicate', () => {
    it('stores a numbered copy', async () => {
        const services = await renderMyMods();

        await selectModAction('Duplicate');

        expect(await listStoredNames(services)).toEqual(['Pets', 'Pets 2']);
    });

    it('makes a copy that plays in its own namespace after the original is deleted', async () => {
        const { gameLauncher } = await renderMyMods();
        await selectModAction('Duplicate');
        await deleteMod();

        await pressButton('Pets 2');
        await pressButton('Play in game');

        expect(gameLauncher.openFile).toHaveBeenCalledWith(expect.stringMatching(/\/pets2_(?!abc123)/));
    });
});

describe('Delete', () => {
    it('keeps the mod if the confirmation is cancelled', async () => {
        const services = await renderMyMods();
        await selectModAction('Delete');

        await pressButton('Cancel');

        expect(await listStoredNames(services)).toEqual(['Pets']);
    });

    it('removes the mod from the list and from storage', async () => {
        const services = await renderMyMods();

        await deleteMod();

        expect(screen.getByText('No mods yet')).toBeOnTheScreen();
        expect(await listStoredNames(services)).toEqual([]);
    });

    it('is reverted by Undo', async () => {
        const services = await renderMyMods();
        await deleteMod();

        await pressButton('Undo');

        expect(screen.getByRole('button', { name: 'Pets' })).toBeOnTheScreen();
        expect(await listStoredNames(services)).toEqual(['Pets']);
    });

    it('offers Undo for 5 seconds', async () => {
        await renderMyMods();
        await deleteMod();

        await advanceTime(4900);
        expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

        await advanceTime(1000);
        expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
    });
});
