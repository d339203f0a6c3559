import { simplify } from 'prismarine-nbt';

import { getBlock, listBoxPositions, setBlock } from '../blocks';
import { resolvePosition } from '../coordinates';
import { spawnEntity } from '../entities';
import { createStack } from '../inventory';
import { assertSupportedKeys, throwUnsupported } from '../worldState';

export function runSetBlock(state, context, args) {
    assertSupportedKeys('setblock', args, ['position', 'tileName']);
    setBlock(state, context.dimension, resolvePosition(args.position, context), { typeId: args.tileName });
}

export function runFill(state, context, args) {
    assertSupportedKeys('fill', args, ['from', 'to', 'tileName', 'oldBlockHandling', 'replaceTileName']);
    const { from, to, tileName, oldBlockHandling = 'replace', replaceTileName } = args;
    if (oldBlockHandling !== 'replace') throwUnsupported(`fill ${oldBlockHandling}`);
    for (const position of listBoxPositions(resolvePosition(from, context), resolvePosition(to, context))) {
        if (replaceTileName && getBlock(state, context.dimension, position).typeId !== replaceTileName) continue;
        setBlock(state, context.dimension, position, { typeId: tileName });
    }
}

export function runStructure(state, context, args) {
    assertSupportedKeys('structure', args, [
        'action',
        'name',
        'to',
        'rotation',
        'mirror',
        'includeEntities',
        'includeBlocks',
    ]);
    const {
        action,
        name,
        to,
        rotation = '0_degrees',
        mirror = 'none',
        includeEntities = true,
        includeBlocks = true,
    } = args;
    if (action !== 'load' || rotation !== '0_degrees' || mirror !== 'none') {
        throwUnsupported(`structure ${action} with rotation ${rotation} and mirror ${mirror}`);
    }
    const root = state.content.getStructure(name);
    if (!root) throw new Error(`unknown structure ${name}`);
    const file = simplify(root);
    const origin = resolvePosition(to, context).map(Math.floor);
    if (includeBlocks) placeBlocks(state, context.dimension, origin, file);
    if (includeEntities) placeEntities(state, context.dimension, origin, file);
}

function placeBlocks(state, dimension, origin, { size, structure }) {
    const { block_palette: palette, block_position_data: positionData } = structure.palette.default;
    const farCorner = origin.map((value, axis) => value + size[axis] - 1);
    for (const [index, position] of listBoxPositions(origin, farCorner).entries()) {
        const paletteIndex = structure.block_indices[0][index];
        // -1 keeps the world's block.
        if (paletteIndex === -1) continue;
        const { name, states } = palette[paletteIndex];
        const blockEntity = positionData[index]?.block_entity_data;
        setBlock(state, dimension, position, {
            typeId: name,
            states,
            container: blockEntity && createContainer(state, blockEntity),
        });
    }
}

function createContainer(state, { LootTable, Items = [] }) {
    return {
        lootTablePath: LootTable,
        stacks: Items.map(({ Name, Count }) => createStack(state, Name, { count: Count })),
    };
}

function placeEntities(state, dimension, origin, { structure, structure_world_origin: savedOrigin }) {
    for (const { identifier, Pos, Tags = [] } of structure.entities) {
        const position = Pos.map((value, axis) => value - savedOrigin[axis] + origin[axis]);
        spawnEntity(state, identifier, { dimension, position, spawnEvent: null }).tags = new Set(Tags);
    }
}
