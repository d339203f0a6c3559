import { convertToCommonJs, resolveImport } from './scriptModules';
import {
    SCRIPT_API_DECLARATIONS,
    VANILLA_DIMENSION_IDS,
    VANILLA_EFFECT_IDS,
    VANILLA_ENCHANTMENT_IDS,
} from './vanillaData';

// The script events and item components that the pack script defines, whether or not the add-on uses them.
const SCRIPT_DEFINED_NAMES = ['ignite', 'launch_projectile', 'mining_wear', 'hit_wear', 'food_effect'];

/** Checks syntax, imports and identifiers. The project's `tsc` checks the script's source against the API. */
export function* checkScripts(addon) {
    for (const { path, content } of addon.listFiles('BP/scripts/', '.js')) {
        let code;
        try {
            code = convertToCommonJs(content);
        } catch (error) {
            yield `${path}: syntax error: ${error.message}`;
            continue;
        }
        for (const [, specifier] of code.matchAll(/\brequire\("([^"]+)"\)/g)) {
            if (specifier !== '@minecraft/server' && !resolveImport(addon, path, specifier)) {
                yield `${path}: unresolved import ${specifier}`;
            }
        }
        for (const [, id] of code.matchAll(new RegExp(`"((?:minecraft|${addon.namespace}):\\w+)"`, 'g'))) {
            if (!isKnownId(addon, id)) yield `${path}: unknown identifier ${id}`;
        }
        for (const [, name] of code.matchAll(new RegExp(`(?:"|function )(${addon.namespace}(?:/\\w+)+)["\`]`, 'g'))) {
            if (!addon.functions.has(name)) yield `${path}: unknown function ${name}`;
        }
    }
}

function isKnownId(addon, id) {
    if (addon.hasItem(id) || addon.hasBlock(id) || addon.hasEntity(id)) return true;
    const [namespace, name] = id.split(':');
    if (namespace === 'minecraft') {
        const idSets = [VANILLA_EFFECT_IDS, VANILLA_ENCHANTMENT_IDS, VANILLA_DIMENSION_IDS];
        return idSets.some((ids) => ids.has(id)) || SCRIPT_API_DECLARATIONS.includes(`componentId = '${id}'`);
    }
    return (
        SCRIPT_DEFINED_NAMES.includes(name) ||
        [...addon.items.values()].some(({ definition }) => id in definition.components) ||
        [...addon.functions.values()].some(({ content }) => content.includes(`scriptevent ${id} `))
    );
}
