import { checkFilePath, checkLangKey } from './references';
import { getComponentNames } from './schemaNames';
import { checkWrongForms } from './wrongForms';

const VANILLA_EMPTY_LOOT_TABLE = 'loot_tables/empty.json';

export function* checkBlocks(addon) {
    for (const { path, id, definition } of addon.blocks.values()) {
        const { components, description } = definition;
        if (definition.events) yield `${path}: events is wrong in format 1.21.90`;
        if (description.properties) yield `${path}: properties is wrong in format 1.21.90`;
        for (const name of Object.keys(components)) {
            if (!name.startsWith('tag:') && !getComponentNames('blocks').has(name)) {
                yield `${path}: unknown block component ${name}`;
            }
        }
        yield* checkWrongForms('block', path, components);
        yield* checkMaterials(path, components);
        yield* checkLangKey(addon, path, components['minecraft:display_name'] ?? `tile.${id}.name`);
        const lootTable = components['minecraft:loot'];
        if (lootTable && lootTable !== VANILLA_EMPTY_LOOT_TABLE) yield* checkFilePath(addon, path, `BP/${lootTable}`);
    }
    yield* checkClientBlocks(addon);
}

function* checkMaterials(path, { 'minecraft:geometry': geometry, 'minecraft:material_instances': instances }) {
    if (!geometry || !instances) {
        yield `${path}: block needs both geometry and material_instances`;
        return;
    }
    const renderMethods = new Set(Object.values(instances).map((instance) => instance.render_method ?? 'opaque'));
    if (renderMethods.size > 1) {
        yield `${path}: material_instances must share one render_method, got ${[...renderMethods].join(' and ')}`;
    }
}

function* checkClientBlocks(addon) {
    const path = 'RP/blocks.json';
    for (const [id, entry] of Object.entries(addon.getContent(path) ?? {})) {
        if (id === 'format_version') continue;
        if (!addon.blocks.has(id)) yield `${path}: ${id} is not a block of this add-on`;
        if (entry.textures) yield `${path}: textures of ${id} belong in material_instances`;
    }
}
