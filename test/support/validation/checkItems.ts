import { findNestedValues, toList } from './json';
import { checkEntityId, checkItemId, checkLangKey } from './references';
import { getComponentNames } from './schemaNames';
import { checkWrongForms } from './wrongForms';

// Absent from Blockception's schema; in Mojang/bedrock-samples:metadata/json_schemas/server/1.20.50/item/ at v1.21.90.3.
const ADDITIONAL_COMPONENT_NAMES = ['minecraft:interact_button', 'minecraft:hover_text_color'];

export function* checkItems(addon) {
    for (const { path, definition } of addon.items.values()) {
        const { components } = definition;
        if (definition.events) yield `${path}: events is wrong in format 1.21.90`;
        for (const name of Object.keys(components)) yield* checkComponentName(addon, path, name);
        yield* checkWrongForms('item', path, components);
        yield* checkRequiredComponents(path, components);
        yield* checkReferences(addon, path, components);
    }
}

function* checkComponentName(addon, path, name) {
    const [namespace, localName] = name.split(':');
    if (namespace === addon.namespace) {
        if (!addon.listFiles('BP/scripts/', '.js').some(({ content }) => content.includes(localName))) {
            yield `${path}: no script names the custom component ${name}`;
        }
    } else if (!getComponentNames('items').has(name) && !ADDITIONAL_COMPONENT_NAMES.includes(name)) {
        yield `${path}: unknown item component ${name}`;
    }
}

function* checkRequiredComponents(path, components) {
    for (const name of ['minecraft:icon', 'minecraft:display_name']) {
        if (!components[name]) yield `${path}: item needs ${name}`;
    }
    const isUsable = components['minecraft:use_modifiers']?.use_duration > 0 && components['minecraft:use_animation'];
    if (components['minecraft:food'] && !isUsable) {
        yield `${path}: food needs use_modifiers.use_duration and use_animation`;
    }
    const enchantable = components['minecraft:enchantable'];
    if (enchantable && (!enchantable.slot || enchantable.value === undefined)) {
        yield `${path}: enchantable needs slot and value`;
    }
}

function* checkReferences(addon, path, components) {
    for (const key of toList(components['minecraft:display_name']?.value)) yield* checkLangKey(addon, path, key);
    for (const id of toList(components['minecraft:entity_placer']?.entity)) yield* checkEntityId(addon, path, id);
    for (const id of toList(components['minecraft:food']?.using_converts_to)) yield* checkItemId(addon, path, id);
    for (const id of findNestedValues(components['minecraft:repairable'], 'items').flat()) {
        if (typeof id === 'string') yield* checkItemId(addon, path, id);
    }
    for (const id of findNestedValues(components['minecraft:digger'], 'block')) {
        if (typeof id === 'string' && !addon.hasBlock(id)) yield `${path}: unknown block ${id}`;
    }
}
