import { createTexturedItem } from '@/core/mod/item/itemEdits';
import { createVanillaStack } from '@/core/mod/mechanic/stackSchema';
import { createElementReference } from '@/core/mod/reference';
import { buildElementsAddon, createTestMechanic, joinMechanicWorld, joinWorld } from '@/test/support/mechanicWorld';

const TRADER_ID = 'test_000000:merchant';

it('offers its trades without a limit once it has spawned', async () => {
    const costs = [createVanillaStack('emerald', 3), createVanillaStack('stick', 1)];
    const { world } = await joinMechanicWorld('trader', { trades: [{ costs, result: createVanillaStack('bow', 1) }] });

    const trader = world.spawn(TRADER_ID);

    expect(world.getTrades(trader)).toEqual([
        {
            wants: [
                { item: 'minecraft:emerald', quantity: 3 },
                { item: 'minecraft:stick', quantity: 1 },
            ],
            gives: [{ item: 'minecraft:bow', quantity: 1 }],
            max_uses: -1,
        },
    ]);
});

it('still trades after a reload', async () => {
    const { world } = await joinMechanicWorld('trader');
    const trader = world.spawn(TRADER_ID);

    world.reload();

    expect(world.getTrades(trader)).toHaveLength(2);
});

it('sells an unstackable item of the mod one at a time', async () => {
    const addon = await buildElementsAddon((context) => {
        const sword = createTexturedItem('sword', 'flameBlade', context);
        const result = { item: createElementReference(sword.id), count: 5 };
        return [
            sword,
            ...createTestMechanic('trader', context, {
                trades: [{ costs: [createVanillaStack('emerald', 1)], result }],
            }),
        ];
    });
    const { world } = joinWorld(addon);

    const [trade] = world.getTrades(world.spawn(TRADER_ID));

    expect(trade.gives).toEqual([{ item: 'test_000000:flame_blade', quantity: 1 }]);
});

it('stops a hostile mob from attacking its customers', async () => {
    const addon = await buildElementsAddon((context) => {
        const [mechanic, mob] = createTestMechanic('trader', context);
        return [mechanic, { ...mob, behavior: 'hostile' }];
    });

    const trader = joinWorld(addon).world.spawn(TRADER_ID);

    expect(Object.keys(trader.components)).not.toContain('minecraft:behavior.nearest_attackable_target');
});
