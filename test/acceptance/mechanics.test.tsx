import { screen } from 'expo-router/testing-library';

import { activateItem, createTestMechanic, joinWorld, killMobs } from '@/test/support/mechanicWorld';

import { readEntityComponents } from '../support/readAddon';
import {
    pressButton,
    pressControl,
    readLaunchedFile,
    renderApp,
    renderElementEditor,
    renderModEditor,
    typeNumber,
    typeText,
} from '../support/renderApp';
import { createTestSample } from '../support/testSample';

function createMechanicSample(template) {
    return createTestSample((context) => createTestMechanic(template, context));
}

async function playInSimulator(services) {
    await pressButton('Play in game');
    return joinWorld(await readLaunchedFile(services));
}

it('plays a boss from the gallery with the health that its slider shows', async () => {
    const services = await renderApp();
    await pressButton('Mechanic');
    await pressButton('New mod');
    await pressButton('Necromancer Boss');
    await typeNumber('Health', '150');

    await pressButton('Play in game');

    expect(readEntityComponents(await readLaunchedFile(services), 'bone_king')).toMatchObject({
        'minecraft:boss': { name: 'Bone King' },
        'minecraft:health': { max: 300 },
    });
});

it('rewrites the summary as the settings change', async () => {
    await renderElementEditor(createMechanicSample('necromancer'));

    await pressControl('radio', '2');
    await typeNumber('Minions per phase', '7');

    expect(screen.getByText(/fights in 2 phases.*calls 7 × Husk/)).toBeOnTheScreen();
});

it('returns to the mechanic after its mob has been edited', async () => {
    await renderElementEditor(createMechanicSample('trader'));
    await pressButton('Edit Merchant');
    await typeText('Name', 'Bob');

    await pressButton('Done');

    expect(screen.getByText('Bob offers 2 trades and never sells out.')).toBeOnTheScreen();
});

it('offers a new boss when the mod has no mob left', async () => {
    await renderElementEditor(createTestSample((context) => createTestMechanic('necromancer', context).slice(0, 1)));

    await pressButton('Make a new boss');

    expect(screen.getByText(/^Bone King fights/)).toBeOnTheScreen();
});

it('offers a new boss in place of a deleted one while the mod has another mob', async () => {
    await renderElementEditor(
        createTestSample((context) => [
            createTestMechanic('necromancer', context)[0],
            ...createTestMechanic('trader', context),
        ]),
    );

    await pressButton('Make a new boss');

    expect(screen.getByText(/^Bone King fights/)).toBeOnTheScreen();
});

it('plays a hunt for the picked mob and count', async () => {
    const services = await renderElementEditor(createMechanicSample('hunt'));
    await pressButton('Zombie');
    await typeText('Search mobs', 'creeper');
    await pressButton('Creeper');
    await typeNumber('Mobs to defeat', '2');

    const { world, player } = await playInSimulator(services);
    killMobs(world, player, 'minecraft:creeper', 2);

    expect(world.getInventory(player)).toEqual({ 'minecraft:diamond': 3 });
});

it('refuses to play a hunt with no target', async () => {
    const services = await renderElementEditor(createMechanicSample('hunt'));
    await pressButton('Remove Zombie');

    await pressButton('Play in game');

    expect(screen.getByText('Monster Hunt has no target')).toBeOnTheScreen();
    expect(services.gameLauncher.openFile).not.toHaveBeenCalled();
});

it('plays an action that was added to a rule', async () => {
    const services = await renderElementEditor(createMechanicSample('rule'));
    await pressButton('Add an action');
    await pressButton('Show a message');
    await typeText('Message', 'Boom!');

    const { world, player } = await playInSimulator(services);
    activateItem(world, player, 'test_000000:magic_staff');

    expect(world.getMessages(player, 'chat')).toEqual(['Boom!']);
});

it('brings a removed action back with Undo', async () => {
    await renderElementEditor(createMechanicSample('rule'));
    await pressButton(/^Remove /);

    await pressButton('Undo');

    expect(screen.getByRole('heading', { name: /lightning/i })).toBeOnTheScreen();
});

it('keeps a later edit when a removed entry is brought back', async () => {
    await renderElementEditor(createMechanicSample('starterKit'));
    await pressButton('Remove Iron Sword');
    await pressButton('Add an item');
    await pressButton('Diamond');

    await pressButton('Undo');

    expect(screen.getByText(/gets 5 gifts/)).toBeOnTheScreen();
});

it('ignores a second Remove tap right after the first', async () => {
    await renderElementEditor(createMechanicSample('starterKit'));

    await pressButton('Remove Iron Sword');
    await pressButton('Remove Iron Pickaxe');

    expect(screen.getAllByRole('button', { name: /^Remove / })).toHaveLength(3);
});

it('gives the weapon of a mechanic to a player who joins', async () => {
    const services = await renderModEditor(createMechanicSample('fireSword'));

    const { world, player } = await playInSimulator(services);
    world.runSeconds(10);

    expect(world.getInventory(player)).toEqual({ 'test_000000:flame_blade': 1 });
});

it('hands nothing out on joining once the switch is off', async () => {
    const services = await renderModEditor(createMechanicSample('fireSword'));
    await pressControl('switch', 'Give me my things');

    const { world, player } = await playInSimulator(services);
    world.runSeconds(10);

    expect(world.getInventory(player)).toEqual({});
});
