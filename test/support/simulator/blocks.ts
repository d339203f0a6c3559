export const AIR_ID = 'minecraft:air';
const GROUND_Y = 63;
const MAX_Y = 319;

/** Returns `{ typeId, states }`, with `container` for a block that holds items. Every dimension starts flat. */
export function getBlock(state, dimension, position) {
    const typeId = Math.floor(position[1]) <= GROUND_Y ? state.groundBlockId : AIR_ID;
    return state.changedBlocks.get(createKey(dimension, position))?.block ?? { typeId, states: {} };
}

export function setBlock(state, dimension, position, block) {
    const entry = { dimension, position: position.map(Math.floor), block: { states: {}, ...block } };
    state.changedBlocks.set(createKey(dimension, position), entry);
}

/** Returns the position of the highest block of the column that is not air. */
export function findTopBlockPosition(state, dimension, x, z) {
    let y = MAX_Y;
    while (getBlock(state, dimension, [x, y, z]).typeId === AIR_ID) y -= 1;
    return [x, y, z];
}

/** Returns the block positions of the box between two corners, in the order of a structure's block indices. */
export function listBoxPositions(firstCorner, secondCorner) {
    const [xValues, yValues, zValues] = firstCorner.map((first, axis) => {
        const min = Math.floor(Math.min(first, secondCorner[axis]));
        const max = Math.floor(Math.max(first, secondCorner[axis]));
        return Array.from({ length: max - min + 1 }, (_, offset) => min + offset);
    });
    return xValues.flatMap((x) => yValues.flatMap((y) => zValues.map((z) => [x, y, z])));
}

function createKey(dimension, position) {
    return `${dimension} ${position.map(Math.floor)}`;
}
