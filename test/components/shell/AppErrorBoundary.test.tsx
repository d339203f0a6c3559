import { screen } from 'expo-router/testing-library';

import { createZombieSample } from '@/dev/samples/mobSamples';
import { loadMod } from '@/storage/loadMod';

import { pressButton, renderApp, typeText } from '../../support/renderApp';

jest.mock('@/components/check/CheckScreen', () => ({
    CheckScreen() {
        throw new Error('CheckScreen is mocked to fail on every render');
    },
}));

const sample = createZombieSample();

async function renameModAndOpenFailingScreen() {
    const services = await renderApp({ initialUrl: '/mods', samples: [sample] });
    await pressButton('Zombie');
    await pressButton(/Change name and description$/);
    await typeText('Name', 'Undead');
    await pressButton('Done');
    await pressButton('Check');
    return services;
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

it('shows a message in place of a screen that throws', async () => {
    await renameModAndOpenFailingScreen();

    expect(screen.getByText('Something went wrong on this screen. Your mods are safe.')).toBeOnTheScreen();
});

it('saves the pending edit', async () => {
    const { fileStore } = await renameModAndOpenFailingScreen();

    expect(await loadMod(fileStore, sample.mod.id)).toMatchObject({ name: 'Undead' });
});

it('returns to the tabs on "Try again", so a screen that always throws is no dead end', async () => {
    await renameModAndOpenFailingScreen();

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'My Mods' })).toBeOnTheScreen();
});
