import { MinecraftEffectTypes } from '@minecraft/vanilla-data';

import { EFFECT_IDS } from '@/core/mod/effectSchema';
import { buildItemAddon } from '@/test/support/itemFixtures';
import { createWorld } from '@/test/support/simulator/createWorld';

async function joinWithFood(effects) {
    const world = createWorld([await buildItemAddon('food', { effects })]);
    const player = world.join();
    world.hold(player, 'test_000000:food', { count: 2 });
    return { world, player };
}

it('food can be eaten', async () => {
    const { world, player } = await joinWithFood([]);

    world.eat(player);

    expect(world.getInventory(player)).toEqual({ 'test_000000:food': 1 });
});

it('eating gives each effect with its duration and level', async () => {
    const { world, player } = await joinWithFood([
        { effectId: 'speed', durationSeconds: 30, level: 2 },
        { effectId: 'poison', durationSeconds: 5, level: 1 },
    ]);

    world.eat(player);

    expect(world.getEffects(player)).toEqual([
        { name: 'speed', seconds: 30, amplifier: 1 },
        { name: 'poison', seconds: 5, amplifier: 0 },
    ]);
});

it('an instant effect ignores its stored duration', async () => {
    const { world, player } = await joinWithFood([{ effectId: 'instant_damage', durationSeconds: 30, level: 1 }]);

    world.eat(player);
    world.runTicks(1);

    expect(world.getEffects(player)).toEqual([]);
});

it('every effect on offer exists in the game', () => {
    expect(Object.values(MinecraftEffectTypes)).toEqual(
        expect.arrayContaining(EFFECT_IDS.map((id) => `minecraft:${id}`)),
    );
});
