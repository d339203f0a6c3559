import { screen } from 'expo-router/testing-library';

import { createNamedMobsSample } from '../support/createNamedMobsSample';
import { readAddon } from '../support/readAddon';
import {
    pressButton,
    pressControl,
    readLaunchedFile,
    renderApp,
    renderElementEditor,
    renderModEditor,
    typeText,
} from '../support/renderApp';
import { validateAddon } from '../support/validateAddon';

async function renameOpenMod(name) {
    await pressButton(/Change name and description$/);
    await typeText('Name', name);
    await pressButton('Done');
}

async function exportOpenMod(services) {
    await pressButton('Play in game');
    await pressButton('Done');
    return readLaunchedFile(services);
}

it.each(['Мой мод', '我的模组', 'Minecraft'])(
    'keeps the mod name %j in the app and in a valid add-on',
    async (name) => {
        const services = await renderModEditor(createNamedMobsSample('Pets', ['Rex']));
        await renameOpenMod(name);

        const addon = await exportOpenMod(services);

        expect(screen.getByText(name)).toBeOnTheScreen();
        expect(readAddon(addon).behaviorPack.readJson('manifest.json').header.name).toBe(`${name} 1.0.1`);
        expect(validateAddon(addon)).toEqual([]);
    },
);

it.each([
    ['3 Headed Dog', 'entity.pets_abc123:headed_dog.name=3 Headed Dog'],
    ['🐉', 'entity.pets_abc123:mob.name=🐉'],
    ['fire-dog', 'entity.pets_abc123:fire_dog_2.name=fire-dog'],
    ['"Big"\\Bad\nDog', 'entity.pets_abc123:big_bad_dog.name="Big"Bad Dog'],
])('keeps the mob name %j beside "Fire Dog" in the app and in a valid add-on', async (name, expectedLine) => {
    const services = await renderElementEditor(createNamedMobsSample('Pets', ['Fire Dog', 'Rex']), 1);
    await typeText('Name', name);

    const addon = await exportOpenMod(services);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(readAddon(addon).resourcePack.readText('texts/en_US.lang').split('\n')).toContain(expectedLine);
    expect(validateAddon(addon)).toEqual([]);
});

describe('two mods called "My Mod"', () => {
    async function createAndExportMyMod(services) {
        await pressButton('Mob');
        await pressButton('New mod');
        await pressButton('Zombie');
        await pressButton('Use starter look');
        await pressButton('Done');
        await renameOpenMod('My Mod');
        const addon = await exportOpenMod(services);
        await pressButton('Back');
        return addon;
    }

    function readZombieIdentifier(addon) {
        return /mymod_\w+:zombie/.exec(readAddon(addon).resourcePack.readText('texts/en_US.lang'))[0];
    }

    it('keep their names and export valid add-ons with different identifiers', async () => {
        const services = await renderApp();

        const firstAddon = await createAndExportMyMod(services);
        const secondAddon = await createAndExportMyMod(services);
        await pressControl('tab', 'My Mods');

        expect(screen.getAllByRole('button', { name: 'My Mod' })).toHaveLength(2);
        expect([firstAddon, secondAddon].flatMap(validateAddon)).toEqual([]);
        expect(readZombieIdentifier(firstAddon)).not.toBe(readZombieIdentifier(secondAddon));
    });
});
