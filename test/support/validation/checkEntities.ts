import { findNestedValues, listNestedEntries, toList } from './json';
import { checkEntityId, checkFilePath, checkItemId, checkLangKey } from './references';
import { checkWrongForms } from './wrongForms';

const MAX_PROPERTY_COUNT = 32;
const EVENT_NAME_KEYS = ['trigger', 'on_rider_enter_event', 'on_rider_exit_event'];
const REQUIRED_COMPONENTS = Object.entries({
    'minecraft:behavior.melee_attack': 'minecraft:attack',
    'minecraft:behavior.melee_box_attack': 'minecraft:attack',
    'minecraft:behavior.ranged_attack': 'minecraft:shooter',
});

export function* checkEntities(addon) {
    const clientEntities = addon.indexDefinitions('RP/entity/');
    for (const entity of addon.entities.values()) {
        const { path, id, definition } = entity;
        const componentSets = [definition.components ?? {}, ...Object.values(definition.component_groups ?? {})];
        const allComponents = Object.assign({}, ...componentSets);
        if (!clientEntities.has(id)) yield `${path}: missing client entity for ${id}`;
        for (const components of componentSets) yield* checkComponentValues(addon, path, components);
        yield* checkComponentCombination(path, allComponents);
        yield* checkEvents(entity);
        yield* checkProperties(entity);
        for (const key of listLangKeys(entity, allComponents)) yield* checkLangKey(addon, path, key);
    }
    for (const { path, id } of [
        ...clientEntities.values(),
        ...addon.listDefinitions('BP/spawn_rules/'),
        ...listSoundSets(addon),
    ]) {
        if (!addon.entities.has(id)) yield `${path}: unknown entity ${id}`;
    }
}

function* checkComponentValues(addon, path, components) {
    yield* checkWrongForms('entity', path, components);
    const { 'minecraft:health': health, 'minecraft:shooter': shooter, 'minecraft:tameable': tameable } = components;
    if (health && !(Number.isInteger(health.value) && health.value >= 1 && health.value <= health.max)) {
        yield `${path}: health needs an integer value from 1 to max, got ${JSON.stringify(health)}`;
    }
    if (shooter?.def) yield* checkEntityId(addon, path, shooter.def);
    for (const itemId of toList(tameable?.tame_items)) yield* checkItemId(addon, path, itemId);
    for (const table of findNestedValues(components, 'table')) yield* checkFilePath(addon, path, `BP/${table}`);
    const rangedAttack = components['minecraft:behavior.ranged_attack'];
    if (rangedAttack && !rangedAttack.attack_radius) yield `${path}: ranged_attack needs an attack_radius above 0`;
}

function* checkComponentCombination(path, components) {
    for (const [goal, requiredName] of REQUIRED_COMPONENTS) {
        if (components[goal] && !components[requiredName]) yield `${path}: ${goal} needs ${requiredName}`;
    }
    if (!isMob(components)) return;
    for (const prefix of ['minecraft:movement.', 'minecraft:navigation.']) {
        const count = Object.keys(components).filter((name) => name.startsWith(prefix)).length;
        if (count !== 1) yield `${path}: a mob needs exactly one ${prefix}* component, got ${count}`;
    }
}

function* checkEvents({ path, definition }) {
    for (const [key, value] of listNestedEntries(definition)) {
        if (key === 'queue_command') yield `${path}: queue_command may not run with cheats off`;
        const eventName = EVENT_NAME_KEYS.includes(key) && typeof value === 'string' ? value : value?.event;
        const targetsSelf = (value?.target ?? 'self') === 'self';
        if (typeof eventName === 'string' && targetsSelf && !definition.events?.[eventName]) {
            yield `${path}: unknown entity event ${eventName}`;
        }
    }
}

function* checkProperties({ path, definition }) {
    const names = Object.keys(definition.description.properties ?? {});
    if (names.length > MAX_PROPERTY_COUNT) {
        yield `${path}: an entity may have at most ${MAX_PROPERTY_COUNT} properties, got ${names.length}`;
    }
    for (const name of findNestedValues(definition.events, 'set_property').flatMap(Object.keys)) {
        if (!names.includes(name)) yield `${path}: unknown entity property ${name}`;
    }
}

function listLangKeys({ id, definition }, components) {
    const isSpawnable = definition.description.is_spawnable;
    const keys = [];
    if (isSpawnable || isMob(components)) keys.push(`entity.${id}.name`);
    if (isSpawnable) keys.push(`item.spawn_egg.entity.${id}.name`);
    if (components['minecraft:rideable']) {
        keys.push(`action.hint.exit.${id}`, `action.hint.exit.console.${id}`, `action.hint.exit.scheme.${id}`);
    }
    return keys;
}

/** Projectiles and markers have no AI goals. */
function isMob(components) {
    return Object.keys(components).some((name) => name.startsWith('minecraft:behavior.'));
}

function listSoundSets(addon) {
    const path = 'RP/sounds.json';
    return Object.keys(addon.getContent(path)?.entity_sounds?.entities ?? {}).map((id) => ({ path, id }));
}
