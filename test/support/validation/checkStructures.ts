import { simplify } from 'prismarine-nbt';

import { checkEntityId, checkFilePath, checkItemId } from './references';
import { listBlockStates, VANILLA_BLOCK_IDS } from './vanillaData';

const REQUIRED_TAG_TYPES = Object.entries({
    format_version: 'int',
    size: 'list<int>',
    structure_world_origin: 'list<int>',
    'structure.block_indices': 'list<list<int>>',
    'structure.entities': 'list',
    'structure.palette.default.block_palette': 'list<compound>',
    'structure.palette.default.block_position_data': 'compound',
});
const TAG_TYPE_BY_STATE_TYPE = { bool: 'byte', int: 'int', string: 'string' };
const BLOCK_BY_BLOCK_ENTITY_ID = { Chest: 'minecraft:chest', Dispenser: 'minecraft:dispenser' };
// Game-saved files with the same block version exist with and without these states.
const OPTIONAL_STATE_PATTERN = /^minecraft:(corner|connection_\w+)$/;

export function* checkStructures(addon) {
    for (const { path, content: root } of addon.listFiles('BP/structures/', '.mcstructure')) {
        const layoutFindings = [...checkTagTypes(path, root)];
        yield* layoutFindings;
        if (layoutFindings.length > 0) continue;

        const { format_version: formatVersion, size, structure } = simplify(root);
        if (formatVersion !== 1) yield `${path}: format_version must be 1, got ${formatVersion}`;
        yield* checkLayers(path, structure, size[0] * size[1] * size[2]);
        for (const entry of getTag(root, 'structure.palette.default.block_palette').value.value) {
            yield* checkPaletteEntry(addon, path, entry);
        }
        yield* checkBlockEntities(addon, path, structure);
        for (const { identifier } of structure.entities) yield* checkEntityId(addon, path, identifier);
    }
}

function getTag(root, tagPath) {
    return tagPath.split('.').reduce((tag, name) => tag?.value[name], root);
}

function formatTagType(tag) {
    if (tag?.type !== 'list') return tag?.type ?? 'nothing';
    return `list<${formatTagType({ type: tag.value.type, value: tag.value.value[0] })}>`;
}

function* checkTagTypes(path, root) {
    for (const [tagPath, expectedType] of REQUIRED_TAG_TYPES) {
        const type = formatTagType(getTag(root, tagPath));
        if (!type.startsWith(expectedType)) yield `${path}: tag ${tagPath} must be ${expectedType}, got ${type}`;
    }
}

function* checkLayers(path, { block_indices: layers, palette }, volume) {
    if (layers.length !== 2) yield `${path}: block_indices must have 2 layers, got ${layers.length}`;
    for (const layer of layers) {
        if (layer.length !== volume) yield `${path}: index count must equal the volume ${volume}, got ${layer.length}`;
        const invalidIndex = layer.find((index) => index < -1 || index >= palette.default.block_palette.length);
        if (invalidIndex !== undefined) yield `${path}: block index ${invalidIndex} is outside the palette`;
    }
}

function* checkPaletteEntry(addon, path, { name, states, version }) {
    const blockId = name.value;
    if (states?.type !== 'compound' || version?.type !== 'int') {
        yield `${path}: palette entry ${blockId} needs a compound states and an int version`;
    } else if (VANILLA_BLOCK_IDS.has(blockId)) {
        yield* checkStates(path, blockId, states.value, listBlockStates(blockId));
    } else if (addon.blocks.has(blockId)) {
        yield* checkStates(path, blockId, states.value, []);
    } else {
        yield `${path}: unknown block ${blockId}`;
    }
}

function* checkStates(path, blockId, stateTags, knownStates) {
    for (const [name, { type, value }] of Object.entries(stateTags)) {
        const state = knownStates.find((knownState) => knownState.name === name);
        if (!state) {
            yield `${path}: unknown state ${name} of ${blockId}`;
            continue;
        }
        const expectedType = TAG_TYPE_BY_STATE_TYPE[state.type];
        const values = state.type === 'bool' ? [0, 1] : state.values.map((entry) => entry.value);
        if (type !== expectedType || !values.includes(value)) {
            yield `${path}: state ${name} of ${blockId} must be ${expectedType} ${values.join('|')}, got ${type} ${value}`;
        }
    }
    for (const { name } of knownStates) {
        if (!stateTags[name] && !OPTIONAL_STATE_PATTERN.test(name))
            yield `${path}: missing state ${name} of ${blockId}`;
    }
}

function* checkBlockEntities(addon, path, { block_indices: [layer], palette }) {
    const { block_palette: blockPalette, block_position_data: positionData } = palette.default;
    for (const [index, { block_entity_data: blockEntity = {} }] of Object.entries(positionData)) {
        const expectedId = BLOCK_BY_BLOCK_ENTITY_ID[blockEntity.id];
        const blockId = blockPalette[layer[index]]?.name;
        if (expectedId && blockId !== expectedId) {
            yield `${path}: block entity at index ${index} needs ${expectedId}, got ${blockId}`;
        }
        if (blockEntity.LootTable) yield* checkFilePath(addon, path, `BP/${blockEntity.LootTable}`);
        for (const { Name } of blockEntity.Items ?? []) yield* checkItemId(addon, path, Name);
    }
}
