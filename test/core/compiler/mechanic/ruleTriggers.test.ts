import { createVanillaReference } from '@/core/mod/reference';
import { activateItem, hitZombie, joinMechanicWorld } from '@/test/support/mechanicWorld';

const GOLD_POSITION = [4, 63, 4];

/** Joins a world whose rule summons a wolf at the position of each event. */
function joinTriggerWorld(trigger) {
    const actions = [{ type: 'summon', mob: createVanillaReference('wolf'), count: 1 }];
    return joinMechanicWorld('rule', { trigger, actions, cooldownSeconds: 0 });
}

function joinSubjectWorld(event, subjectName) {
    return joinTriggerWorld({ event, subject: createVanillaReference(subjectName) });
}

function listEventPositions(world) {
    return world.getEntities('minecraft:wolf').map(({ position }) => position);
}

it.each([
    ['minecraft:stick', [[0.5, 64, 0.5]]],
    ['minecraft:bone', []],
])('a rule for using a stick answers %s at %j', async (itemId, expectedPositions) => {
    const { world, player } = await joinSubjectWorld('itemUsed', 'stick');

    activateItem(world, player, itemId);

    expect(listEventPositions(world)).toEqual(expectedPositions);
});

it('fires at the mob that is hit with the item', async () => {
    const { world, player } = await joinSubjectWorld('mobHit', 'stick');

    hitZombie(world, player, 'minecraft:stick');

    expect(listEventPositions(world)).toEqual([[0.5, 64, 2.5]]);
});

it('ignores a hit with an empty hand', async () => {
    const { world, player } = await joinSubjectWorld('mobHit', 'stick');

    world.hit(player, world.spawn('minecraft:zombie'));

    expect(listEventPositions(world)).toEqual([]);
});

it('fires when the food has been eaten', async () => {
    const { world, player } = await joinSubjectWorld('foodEaten', 'apple');
    world.hold(player, 'minecraft:apple');

    world.eat(player);

    expect(listEventPositions(world)).toEqual([[0.5, 64, 0.5]]);
});

it('fires at the defeated mob', async () => {
    const { world, player } = await joinSubjectWorld('mobDefeated', 'cow');

    world.kill(world.spawn('minecraft:cow', [-3.25, 64, 7]), { attacker: player });

    expect(listEventPositions(world)).toEqual([[-3.25, 64, 7]]);
});

it('fires at the broken block', async () => {
    const { world, player } = await joinSubjectWorld('blockBroken', 'gold_block');
    world.setBlock(GOLD_POSITION, 'minecraft:gold_block');

    world.breakBlock(player, GOLD_POSITION);

    expect(listEventPositions(world)).toEqual([[4.5, 63, 4.5]]);
});

it('fires for redstone ore, which is lit by the time it breaks', async () => {
    const { world, player } = await joinSubjectWorld('blockBroken', 'redstone_ore');
    world.setBlock([4, 63, 4], 'minecraft:lit_redstone_ore');

    world.breakBlock(player, [4, 63, 4]);

    expect(listEventPositions(world)).toEqual([[4.5, 63, 4.5]]);
});

it('fires for a pressure plate, which the player stands inside', async () => {
    const { world, player } = await joinSubjectWorld('blockSteppedOn', 'stone_pressure_plate');
    world.setBlock([4, 64, 4], 'minecraft:stone_pressure_plate');

    world.stepOnBlock(player, [4, 63, 4]);

    expect(listEventPositions(world)).toEqual([[4.5, 64, 4.5]]);
});

describe('stepping on a block', () => {
    async function stepOnGold() {
        const { world, player } = await joinSubjectWorld('blockSteppedOn', 'gold_block');
        world.setBlock(GOLD_POSITION, 'minecraft:gold_block');
        world.stepOnBlock(player, GOLD_POSITION);
        return { world, player };
    }

    it('fires once while the player stays on it', async () => {
        const { world } = await stepOnGold();

        world.runSeconds(3);

        expect(listEventPositions(world)).toEqual([[4.5, 64, 4.5]]);
    });

    it('fires again when the player returns', async () => {
        const { world, player } = await stepOnGold();
        world.stepOnBlock(player, [0, 63, 0]);

        world.stepOnBlock(player, GOLD_POSITION);

        expect(listEventPositions(world)).toHaveLength(2);
    });
});

describe('joining', () => {
    it.each([
        [false, 2],
        [true, 1],
    ])('twice with isFirstJoinOnly %s fires %d times', async (isFirstJoinOnly, expectedCount) => {
        const { world, player } = await joinTriggerWorld({ event: 'playerJoined', isFirstJoinOnly });
        world.runSeconds(12);
        world.leave(player);

        world.join('Alex');
        world.runSeconds(12);

        expect(listEventPositions(world)).toHaveLength(expectedCount);
    });

    it('does not include respawning', async () => {
        const { world, player } = await joinTriggerWorld({ event: 'playerJoined', isFirstJoinOnly: false });
        world.runSeconds(6);
        world.kill(player);

        world.respawn(player);
        world.runSeconds(6);

        expect(listEventPositions(world)).toHaveLength(1);
    });
});
