import { readFileSync } from 'node:fs';

import { memoize } from 'es-toolkit';

/** Reads a JSON file of Mojang's metadata or Blockception's schemas, both of which Creator Tools ships. */
export const readCreatorToolsResource = memoize((name) =>
    JSON.parse(readFileSync(require.resolve(`@minecraft/creator-tools/res/latest/${name}.json`), 'utf8')),
);

const readVanillaModule = (name) => readCreatorToolsResource(`van/preview/metadata/vanilladata_modules/mojang-${name}`);
const readVanillaIds = (name) => new Set(readVanillaModule(name).data_items.map((entry) => entry.name));

export const VANILLA_ITEM_IDS = readVanillaIds('items');
export const VANILLA_BLOCK_IDS = readVanillaIds('blocks');
export const VANILLA_ENTITY_IDS = readVanillaIds('entities');
export const VANILLA_EFFECT_IDS = readVanillaIds('effects');
export const VANILLA_ENCHANTMENT_IDS = readVanillaIds('enchantments');
export const VANILLA_DIMENSION_IDS = readVanillaIds('dimensions');

export const SCRIPT_API_VERSION = '2.6.0';
export const SCRIPT_API_DECLARATIONS = readFileSync(require.resolve('@minecraft/server/index.d.ts'), 'utf8');

/** Returns the states of the vanilla block `blockId`, each as `{ name, type, values: [{ value }] }`. */
export const listBlockStates = memoize((blockId) => {
    const { data_items: blocks, block_properties: states } = readVanillaModule('blocks');
    const { properties = [] } = blocks.find(({ name }) => name === blockId);
    return properties.map((property) => states.find(({ name }) => name === property.name));
});

/** Adds the default namespace to an `id` that has none. */
export function qualifyId(id) {
    return id.includes(':') ? id : `minecraft:${id}`;
}
