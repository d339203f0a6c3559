import { screen, within } from 'expo-router/testing-library';

import { readEntityComponents } from '../support/readAddon';
import { pressButton, pressControl, readLaunchedFile, renderApp, typeNumber } from '../support/renderApp';

async function openNewZombie() {
    const services = await renderApp();
    await pressButton('Mob');
    await pressButton('New mod');
    await pressButton('Zombie');
    return services;
}

describe('a fresh install', () => {
    it('shows "No mods yet" and a Create button in My Mods', async () => {
        await renderApp();

        await pressControl('tab', 'My Mods');

        expect(screen.getByText('No mods yet')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Create' })).toBeOnTheScreen();
    });
});

describe('a mob from the zombie base', () => {
    it('is the one element in the Mod Editor', async () => {
        await openNewZombie();

        await pressButton('Done');

        expect(screen.getByText('(1)')).toBeOnTheScreen();
        expect(screen.getByText('Mob · 10 hearts · Hostile')).toBeOnTheScreen();
    });

    it.each([
        ['10', 20],
        ['2,5', 5],
    ])('with %s hearts exports %d health', async (heartsText, expectedHealth) => {
        const services = await openNewZombie();
        await pressButton('Use starter look');
        await pressControl('tab', 'Stats');
        await typeNumber('Health', heartsText);

        await pressButton('Play in game');

        const components = readEntityComponents(await readLaunchedFile(services), 'zombie');
        expect(components['minecraft:health']).toEqual({ value: expectedHealth, max: expectedHealth });
    });
});

describe('a mob with no skin', () => {
    it('has an error in Check', async () => {
        await openNewZombie();
        await pressButton('Done');

        await pressButton('Check');

        expect(screen.getByText('Zombie has no skin')).toBeOnTheScreen();
    });

    it('has its skin field highlighted by "Show me"', async () => {
        await openNewZombie();
        await pressButton('Done');
        await pressButton('Check');

        await pressButton('Show me');

        expect(within(screen.getByTestId('highlighted-field')).getByText('Skin')).toBeOnTheScreen();
    });

    it('blocks Play', async () => {
        const services = await openNewZombie();

        await pressButton('Play in game');

        expect(screen.getByText('1 thing to fix first')).toBeOnTheScreen();
        expect(services.gameLauncher.openFile).not.toHaveBeenCalled();
    });
});

describe('a drop with min 5 and max 2', () => {
    it('has an error on that drop', async () => {
        await openNewZombie();
        await pressButton('Use starter look');
        await pressControl('tab', 'Drops');
        await pressButton('Add a drop');
        await pressButton('Diamond');
        await typeNumber('At least', '5');
        await typeNumber('At most', '2');
        await pressButton('Done');

        await pressButton('Check');
        await pressButton('Show me');

        const field = within(screen.getByTestId('highlighted-field'));
        expect(field.getByText('Diamond')).toBeOnTheScreen();
        expect(field.getByText('Zombie drops at least 5 × Diamond but at most 2.')).toBeOnTheScreen();
    });
});

it('keeps a mob a mob after the Creature Builder is opened and left', async () => {
    await openNewZombie();
    await pressButton('Change the body');

    await pressButton('Back');
    await pressButton('Done');

    expect(screen.getByText('Mob · 10 hearts · Hostile')).toBeOnTheScreen();
});
