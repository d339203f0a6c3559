import { createTestStructure } from '@/test/support/createTestStructure';
import { createTestMechanic } from '@/test/support/mechanicWorld';

import { placeHut, placeInWorld } from './placeInWorld';

const ZOMBIE_HUT = '### #z# #D#';

describe('residents', () => {
    it('spawn in their room', async () => {
        const { world } = await placeHut(ZOMBIE_HUT);

        world.runSeconds(3);

        expect(world.getEntities('minecraft:zombie')[0].position).toEqual([0.5, 64, 4.5]);
    });

    it('spawn once, even after a reload', async () => {
        const { world } = await placeHut(ZOMBIE_HUT);

        world.runSeconds(3);
        world.reload();
        world.runSeconds(3);

        expect(world.getEntities('minecraft:zombie')).toHaveLength(2);
    });

    it('wait until a player is near', async () => {
        const { world, player } = await placeHut(ZOMBIE_HUT);

        world.move(player, [100, 64, 0]);
        world.runSeconds(3);

        expect(world.getEntities('minecraft:zombie')).toEqual([]);
    });

    it('wait on Peaceful if they are hostile', async () => {
        const { world } = await placeHut(ZOMBIE_HUT, { difficulty: 'Peaceful' });

        world.runSeconds(3);

        expect(world.getEntities('minecraft:zombie')).toEqual([]);
    });

    it('spawn from the markers in the structure file', async () => {
        const { world, player } = await placeHut(ZOMBIE_HUT);
        world.move(player, [100, 64, 0]);

        world.runCommand('structure load test_000000:hut_south 100 63 2');
        world.runSeconds(3);

        expect(world.getEntities('minecraft:zombie')[0].position).toEqual([102.5, 64, 4.5]);
    });
});

it.each([
    ['trader', 'hostile', 'test_000000:merchant', 2],
    ['necromancer', 'peaceful', 'test_000000:bone_king', 0],
])('on Peaceful, a %s made from a %s mob spawns %s %d times', async (template, behavior, typeId, expectedCount) => {
    function createElements(context) {
        const [mechanic, mob] = createTestMechanic(template, context);
        const hut = createTestStructure([ZOMBIE_HUT]);
        hut.floors[0].residents[0].mob = mechanic.mob;
        return [hut, mechanic, { ...mob, behavior }];
    }
    const { world } = await placeInWorld(createElements, 'hut', { difficulty: 'Peaceful' });

    world.runSeconds(3);

    expect(world.getEntities(typeId)).toHaveLength(expectedCount);
});
