import { readFileSync } from 'node:fs';

import { mapValues } from 'es-toolkit';

import { buildWorld } from '@/core/compiler/world/buildWorld';
import { createTexturedMob } from '@/core/mod/mob/createTexturedMob';
import { createCompilerInput } from '@/dev/samples/sampleMod';
import { joinWorld } from '@/test/support/mechanicWorld';
import { readAddon } from '@/test/support/readAddon';
import { readWorld } from '@/test/support/readWorld';
import { createTestSample } from '@/test/support/testSample';
import { validateAddon } from '@/test/support/validateAddon';

const GAME_SAVED_WORLD_PATH = 'node_modules/@minecraft/creator-tools/data/content/flatcreativegt.mcworld';

async function buildTestWorld(modOverrides = {}) {
    const sample = createTestSample((context) => [createTexturedMob('zombie', context)], {
        version: [1, 0, 7],
        ...modOverrides,
    });
    const { bytes } = await buildWorld(await createCompilerInput(sample), new Date('2026-01-01T00:00:00Z'));
    return readWorld(bytes);
}

describe('level.dat', () => {
    it('has every field of a game-saved flat world, with the same type', async () => {
        const gameSavedTags = readWorld(readFileSync(GAME_SAVED_WORLD_PATH)).levelTags;

        const { levelTags } = await buildTestWorld();

        expect(levelTags).toMatchObject(mapValues(gameSavedTags, ({ type }) => ({ type })));
    });

    it('starts with the storage version and the length of its body', async () => {
        const { levelHeader, levelBody } = await buildTestWorld();

        expect(levelHeader).toEqual({ storageVersion: 10, bodyByteCount: levelBody.length });
    });

    it('describes a flat Survival world of normal difficulty', async () => {
        const { levelTags } = await buildTestWorld();

        expect(levelTags).toMatchObject({ Generator: { value: 2 }, GameType: { value: 0 }, Difficulty: { value: 2 } });
    });

    it('enables no experiment', async () => {
        const { levelTags } = await buildTestWorld();

        expect(levelTags.experiments.value).toEqual({
            experiments_ever_used: { type: 'byte', value: 0 },
            saved_with_toggled_experiments: { type: 'byte', value: 0 },
        });
    });

    it('stores the export time in the low half of LastPlayed', async () => {
        const { levelTags } = await buildTestWorld();

        expect(String(levelTags.LastPlayed.value)).toBe('1767225600');
    });
});

it.each([
    ['Dragon Mod', 'Dragon Mod 1.0.7'],
    ['Дракон 龍', 'Дракон 龍 1.0.7'],
    ['Dragon 🐉', 'Dragon 1.0.7'],
    ['🐻‍🔥', 'test_000000 1.0.7'],
    ['§kDragon\nMod', 'kDragon Mod 1.0.7'],
])('names the world of the mod %j %j', async (name, expectedName) => {
    const { levelTags, readText } = await buildTestWorld({ name });

    expect(levelTags.LevelName.value).toBe(expectedName);
    expect(readText('levelname.txt')).toBe(expectedName);
});

it.each([
    ['behaviorPack', 'world_behavior_packs.json'],
    ['resourcePack', 'world_resource_packs.json'],
])('activates the embedded %s in %s', async (packName, path) => {
    const { addon, readText } = await buildTestWorld();

    const { uuid } = readAddon(addon)[packName].readJson('manifest.json').header;
    expect(JSON.parse(readText(path))).toEqual([{ pack_id: uuid, version: [1, 0, 7] }]);
});

it('embeds valid packs', async () => {
    const { addon } = await buildTestWorld();

    expect(validateAddon(addon)).toEqual([]);
});

it('hands out the items even if givesItemsOnJoin is off', async () => {
    const { addon } = await buildTestWorld({ givesItemsOnJoin: false });
    const { world, player } = joinWorld(addon);

    world.runSeconds(12);

    expect(world.getInventory(player)).toEqual({ 'test_000000:zombie_spawn_egg': 4 });
});
