const DOORSTEP_ROW = 2;
const MAX_STEP_COUNT = 5000;
const PASSABLE_PATTERN = /:(air|ladder|web|stone_pressure_plate|\w+_door)$/;

/** Walks through the placed blocks from the doorstep, opening each chest and defeating each mob on the way. */
export function exploreBuilding(world, player) {
    const getTypeId = (position) => world.getBlock(position).typeId;
    const isPassable = (position) => PASSABLE_PATTERN.test(getTypeId(position));
    const hasFloor = ([x, y, z]) => !/:(air|grass_block)$/.test(getTypeId([x, y - 1, z]));
    const positions = new Map([['start', [0, 64, DOORSTEP_ROW]]]);
    const defeatedTypeIds = [];
    const openedChests = new Set();

    for (const [x, y, z] of positions.values()) {
        world.move(player, [x + 0.5, y, z + 0.5]);
        for (const mob of world.getEntities().filter((entity) => isMobAt(entity, [x, y, z]))) {
            defeatedTypeIds.push(mob.typeId);
            world.kill(mob, { attacker: player });
        }
        const sides = [
            [x + 1, y, z],
            [x - 1, y, z],
            [x, y, z + 1],
            [x, y, z - 1],
        ];
        for (const side of getTypeId([x, y, z]) === 'minecraft:ladder' ? [...sides, [x, y + 1, z]] : sides) {
            if (getTypeId(side) === 'minecraft:chest') {
                world.lootChest(player, side);
                openedChests.add(String(side));
            }
            // A locked door is visited again after everything that has been found so far.
            if (getTypeId(side).includes('_lock') && positions.size < MAX_STEP_COUNT)
                positions.set(`retry ${positions.size}`, [x, y, z]);
            if (isPassable(side) && isPassable(side.with(1, side[1] + 1)) && hasFloor(side))
                positions.set(String(side), side);
        }
    }
    return { defeatedTypeIds, openedChestCount: openedChests.size };
}

function isMobAt({ typeId, position }, blockPosition) {
    return !typeId.endsWith('_marker') && String(position.map(Math.floor)) === String(blockPosition);
}
