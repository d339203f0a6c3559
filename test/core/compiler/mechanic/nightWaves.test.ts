import {
    activateItem,
    buildElementsAddon,
    buildMechanicAddon,
    createTestMechanic,
    joinMechanicWorld,
    joinWorld,
} from '@/test/support/mechanicWorld';
import { createWorld } from '@/test/support/simulator/createWorld';

const ZOMBIE_ID = 'minecraft:zombie';
const HORN_ID = 'test_000000:battle_horn';
const DUSK_TICKS = 13000;
const DAWN_TICKS = 23000;

function skipToTime(world, timeOfDay) {
    world.setTimeOfDay(timeOfDay);
    world.runSeconds(3);
}

async function startNight(fields = {}) {
    const { world, player } = await joinMechanicWorld('nightWaves', fields);
    skipToTime(world, DUSK_TICKS);
    return { world, player };
}

it('sends nothing before dusk', async () => {
    const { world } = await joinMechanicWorld('nightWaves');

    skipToTime(world, 12900);

    expect(world.getEntities()).toEqual([]);
});

it('sends the first wave at dusk, with a horn', async () => {
    const { world, player } = await startNight();

    expect(world.getEntities(ZOMBIE_ID)).toHaveLength(4);
    expect(world.getSounds(player)).toEqual(['raid.horn']);
});

it('numbers the waves of a whole night and rewards the survivor once', async () => {
    const { world, player } = await startNight();

    world.runSeconds(510);

    expect(world.getMessages(player, 'title')).toEqual(['Wave 1 / 3', 'Wave 2 / 3', 'Wave 3 / 3', 'You survived!']);
    expect(world.getInventory(player)).toEqual({ 'minecraft:golden_apple': 3 });
});

it('rewards only the player who did not die', async () => {
    const { world, player } = await joinMechanicWorld('nightWaves', { waveCount: 1 });
    const friend = world.join('Sam');
    skipToTime(world, DUSK_TICKS);
    world.kill(friend);
    world.respawn(friend);

    skipToTime(world, DAWN_TICKS);

    expect([world.getInventory(player), world.getInventory(friend)]).toEqual([{ 'minecraft:golden_apple': 3 }, {}]);
});

it('does not reward a player who joined after the first wave', async () => {
    const { world } = await startNight({ waveCount: 1 });
    const friend = world.join('Sam');

    skipToTime(world, DAWN_TICKS);

    expect(world.getInventory(friend)).toEqual({});
});

it('does not reward sleeping through the later waves', async () => {
    const { world, player } = await startNight();

    skipToTime(world, DAWN_TICKS);

    expect(world.getInventory(player)).toEqual({});
});

it('removes its own mobs at dawn and no others', async () => {
    const { world } = await startNight();
    const otherZombie = world.spawn(ZOMBIE_ID);

    skipToTime(world, DAWN_TICKS);

    expect(world.getEntities()).toEqual([otherZombie]);
});

it('starts again on the next night', async () => {
    const { world, player } = await startNight();
    skipToTime(world, DAWN_TICKS);

    skipToTime(world, DUSK_TICKS);

    expect(world.getMessages(player, 'title')).toEqual(['Wave 1 / 3', 'Wave 1 / 3']);
});

it('does not repeat a wave after a reload', async () => {
    const { world } = await startNight();

    world.reload();
    world.runSeconds(3);

    expect(world.getEntities(ZOMBIE_ID)).toHaveLength(4);
});

it('waits for a player before it sends the first wave', async () => {
    const world = createWorld([await buildMechanicAddon('nightWaves')]);
    skipToTime(world, DUSK_TICKS);

    const player = world.join();
    world.runSeconds(2);

    expect(world.getMessages(player, 'title')).toEqual(['Wave 1 / 3']);
});

it('leaves out a player in the Nether', async () => {
    const { world, player } = await joinMechanicWorld('nightWaves', { waveCount: 1 });
    world.move(player, [0, 64, 0], 'nether');

    skipToTime(world, DUSK_TICKS);
    skipToTime(world, DAWN_TICKS);

    expect(world.getMessages(player)).toEqual([]);
});

it('summons nothing where there is no safe ground', async () => {
    const world = createWorld([await buildMechanicAddon('nightWaves')], { groundBlockId: 'minecraft:water' });
    world.join();

    skipToTime(world, DUSK_TICKS);

    expect(world.getEntities(ZOMBIE_ID)).toEqual([]);
});

it('runs two instances side by side', async () => {
    const addon = await buildElementsAddon((context) => [
        ...createTestMechanic('nightWaves', context),
        ...createTestMechanic('nightWaves', context, { mobsPerWave: 1 }),
    ]);
    const { world } = joinWorld(addon);

    skipToTime(world, DUSK_TICKS);

    expect(world.getEntities(ZOMBIE_ID)).toHaveLength(5);
});

describe('the horn', () => {
    it('starts the night', async () => {
        const { world, player } = await joinMechanicWorld('nightWaves');
        world.runSeconds(2);

        activateItem(world, player, HORN_ID);
        world.runSeconds(2);

        expect(world.getEntities(ZOMBIE_ID)).toHaveLength(4);
    });

    it('keeps the number of days played', async () => {
        const { world, player } = await joinMechanicWorld('nightWaves');
        world.runCommand('time set 73000');
        world.runSeconds(2);

        activateItem(world, player, HORN_ID);

        expect(world.getDayCount()).toBe(3);
    });

    it('does not rewind a night that has begun', async () => {
        const { world, player } = await joinMechanicWorld('nightWaves');
        skipToTime(world, 20000);

        activateItem(world, player, HORN_ID);

        expect(world.getTimeOfDay()).toBeGreaterThan(20000);
    });
});

describe('on Peaceful', () => {
    it('sends no wave and says why, once', async () => {
        const { world, player } = await joinMechanicWorld('nightWaves');
        world.setDifficulty('Peaceful');

        skipToTime(world, DUSK_TICKS);

        expect(world.getEntities()).toEqual([]);
        expect(world.getMessages(player)).toEqual([
            'Night Waves is paused, because monsters stay away on Peaceful. Pick another difficulty in Settings.',
        ]);
    });

    it('gives no reward for a night that began on Normal', async () => {
        const { world, player } = await startNight({ waveCount: 1 });
        world.setDifficulty('Peaceful');
        skipToTime(world, DAWN_TICKS);

        world.setDifficulty('Normal');
        world.runSeconds(3);

        expect(world.getInventory(player)).toEqual({});
    });
});
