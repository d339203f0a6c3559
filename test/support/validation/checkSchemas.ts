import { Ajv } from 'ajv';
import { memoize } from 'es-toolkit';

import { readCreatorToolsResource } from './vanillaData';

// Blockception's schemas by path prefix. Its jigsaw schema is left out: it rejects a constant `start_height`, which
// Mojang/bedrock-samples:metadata/json_schemas/client_server/world/1.21.20/ConstantHeightProviderType.json allows.
const SCHEMA_NAMES = Object.entries({
    'BP/manifest.json': 'general/manifest',
    'BP/blocks/': 'behavior/blocks/blocks',
    'BP/entities/': 'behavior/entities/entities',
    'BP/functions/': 'behavior/functions/tick',
    'BP/items/': 'behavior/items/items',
    'BP/loot_tables/': 'behavior/loot_tables/loot_tables',
    'BP/recipes/': 'behavior/recipes/recipes',
    'BP/spawn_rules/': 'behavior/spawn_rules/spawn_rules',
    'BP/trading/': 'behavior/trading/trading',
    'BP/worldgen/structure_sets/': 'behavior/worldgen/structure_sets/structure_set',
    'BP/worldgen/template_pools/': 'behavior/worldgen/template_pools/template_pool',
    'RP/manifest.json': 'general/manifest',
    'RP/animations/': 'resource/animations/actor_animation',
    'RP/attachables/': 'resource/attachables/attachables',
    'RP/blocks.json': 'resource/blocks',
    'RP/entity/': 'resource/entity/entity',
    'RP/models/': 'resource/models/entity/model_entity',
    'RP/render_controllers/': 'resource/render_controllers/render_controllers',
    'RP/sounds.json': 'resource/sounds',
});

// The schemas lack these keys. Mojang/bedrock-samples:behavior_pack/entities/happy_ghast.json has them at v1.21.90.3.
const ALLOWLISTED_KEYS = ['minecraft:input_air_controlled', 'on_rider_enter_event', 'on_rider_exit_event'];

const ajv = new Ajv({
    strict: false,
    validateSchema: false,
    validateFormats: false,
    unicodeRegExp: false,
    addUsedSchema: false,
});
const getValidator = memoize((schemaName) => ajv.compile(readCreatorToolsResource(`schemas/${schemaName}`)));

export function* checkSchemas(addon) {
    for (const { path, buffer } of addon.files) {
        const schemaName = SCHEMA_NAMES.find(([prefix]) => path.startsWith(prefix))?.[1];
        if (!schemaName || !path.endsWith('.json')) continue;
        const validate = getValidator(schemaName);
        if (!validate(JSON.parse(buffer.toString(), removeAllowlistedForms))) {
            yield `${path}: ${validate.errors.map(formatError).join('; ')}`;
        }
    }
}

/** A `JSON.parse` reviver. The forms are removed before validation because ajv stops at the first error. */
function removeAllowlistedForms(key, value) {
    if (key === 'minecraft:recipe_furnace') {
        // Mojang/bedrock-samples:behavior_pack/recipes/furnace_log.json has a priority at v1.21.90.3.
        delete value.priority;
        // An output with a count is unconfirmed: only Bedrock-OSS/bedrock-wiki:docs/loot/recipes.md documents it.
        value.output = value.output?.item ?? value.output;
    }
    return ALLOWLISTED_KEYS.includes(key) ? undefined : value;
}

function formatError({ instancePath, message, params }) {
    return [instancePath, message, params.additionalProperty].filter(Boolean).join(' ');
}
