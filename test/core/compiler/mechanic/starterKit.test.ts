import { createVanillaStack } from '@/core/mod/mechanic/stackSchema';
import { buildMechanicAddon, joinMechanicWorld } from '@/test/support/mechanicWorld';

const KIT_FIELDS = { stacks: [createVanillaStack('bread', 16), createVanillaStack('bow', 1)], greeting: 'Hello!' };
const KIT_INVENTORY = { 'minecraft:bread': 16, 'minecraft:bow': 1 };

async function receiveKit(fields = {}) {
    const { world, player } = await joinMechanicWorld('starterKit', { ...KIT_FIELDS, ...fields });
    world.runSeconds(15);
    return { world, player };
}

it('gives the kit once, with its greeting', async () => {
    const { world, player } = await receiveKit();

    expect(world.getInventory(player)).toEqual(KIT_INVENTORY);
    expect(world.getMessages(player, 'chat')).toEqual(['Hello!']);
});

it('says nothing if the greeting is empty', async () => {
    const { world, player } = await receiveKit({ greeting: '' });

    expect(world.getMessages(player)).toEqual([]);
});

it('gives a later player a kit of their own', async () => {
    const { world, player } = await receiveKit();

    const friend = world.join('Sam');
    world.runSeconds(6);

    expect([player, friend].map(world.getInventory)).toEqual([KIT_INVENTORY, KIT_INVENTORY]);
});

it('does not give the kit again after a reload', async () => {
    const { world, player } = await receiveKit();

    world.reload();
    world.runSeconds(10);

    expect(world.getInventory(player)).toEqual(KIT_INVENTORY);
});

it('does not give the kit again after an update', async () => {
    const { world, player } = await receiveKit();

    world.updateAddon(await buildMechanicAddon('starterKit', KIT_FIELDS, { version: [1, 0, 1] }));
    world.runSeconds(10);

    expect(world.getInventory(player)).toEqual(KIT_INVENTORY);
});

it('waits until a dead player has respawned', async () => {
    const { world, player } = await joinMechanicWorld('starterKit', KIT_FIELDS);
    world.kill(player);
    world.runSeconds(10);

    world.respawn(player);
    world.runSeconds(6);

    expect(world.getInventory(player)).toEqual(KIT_INVENTORY);
});
