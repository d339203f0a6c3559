import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { buildElementsAddon, joinWorld } from '@/test/support/mechanicWorld';

async function createDragonWorld() {
    const { world } = joinWorld(await buildElementsAddon((context) => [createPaintedMob('dragon', context)]));
    return { world, dragon: world.spawn('test_000000:dragon') };
}

function spawnProjectile(world, shooter) {
    return world.spawn(shooter.components['minecraft:shooter'].def);
}

it('hits players while its shooter is wild', async () => {
    const { world, dragon } = await createDragonWorld();

    const projectile = spawnProjectile(world, dragon);

    expect(projectile.components['minecraft:projectile'].ignored_entities).toBeUndefined();
});

it('passes through players once its shooter is tamed', async () => {
    const { world, dragon } = await createDragonWorld();
    world.runCommand('event entity @e[type=test_000000:dragon] test_000000:on_tame');
    world.runSeconds(1);

    const projectile = spawnProjectile(world, dragon);

    expect(projectile.components['minecraft:projectile'].ignored_entities).toEqual(['player']);
});

it('despawns when it has hit nothing for 10 seconds', async () => {
    const { world, dragon } = await createDragonWorld();
    spawnProjectile(world, dragon);

    world.runSeconds(11);

    expect(world.getEntities('test_000000:dragon_projectile')).toEqual([]);
});
