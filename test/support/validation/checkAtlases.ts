import { findNestedValues, toList } from './json';
import { checkFilePath } from './references';

const ITEM_ATLAS_PATH = 'RP/textures/item_texture.json';
const TERRAIN_ATLAS_PATH = 'RP/textures/terrain_texture.json';

export function* checkAtlases(addon) {
    yield* checkAtlas(addon, ITEM_ATLAS_PATH, 'atlas.items');
    yield* checkAtlas(addon, TERRAIN_ATLAS_PATH, 'atlas.terrain');
    for (const { path, definition } of addon.items.values()) {
        const icon = definition.components['minecraft:icon'];
        const keys = typeof icon === 'string' ? [icon] : Object.values(icon?.textures ?? {});
        yield* checkAtlasKeys(addon, path, ITEM_ATLAS_PATH, keys);
    }
    for (const { path, definition } of addon.blocks.values()) {
        const keys = findNestedValues(definition.components['minecraft:material_instances'], 'texture');
        yield* checkAtlasKeys(addon, path, TERRAIN_ATLAS_PATH, keys);
    }
}

function* checkAtlas(addon, path, expectedName) {
    const atlas = addon.getContent(path);
    if (!atlas) return;
    if (atlas.texture_name !== expectedName) {
        yield `${path}: texture_name must be ${expectedName}, got ${atlas.texture_name}`;
    }
    for (const [key, { textures }] of Object.entries(atlas.texture_data)) {
        if (!key.includes(addon.namespace)) yield `${path}: key ${key} lacks the namespace ${addon.namespace}`;
        for (const texturePath of toList(textures)) yield* checkFilePath(addon, path, `RP/${texturePath}.png`);
    }
}

function* checkAtlasKeys(addon, path, atlasPath, keys) {
    for (const key of keys) {
        if (!addon.getContent(atlasPath)?.texture_data[key]) yield `${path}: ${atlasPath} has no key ${key}`;
    }
}
