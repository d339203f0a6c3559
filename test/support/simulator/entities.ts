import { mapValues } from 'es-toolkit';

import { VANILLA_MOBS } from '@/core/catalog/mobs/vanillaMobs';

import { createInventory, listStacks } from './inventory';
import { rollLootTable } from './loot';
import { assertSupportedKeys, isPlayer, throwUnsupported, TICKS_PER_SECOND } from './worldState';
import { toList } from '../validation/json';
import { qualifyId, VANILLA_EFFECT_IDS } from '../validation/vanillaData';

const DEFAULT_HEALTH = 20;
const BASE_IDS_OUTSIDE_MOB_FAMILY = ['cod', 'goat', 'panda', 'piglinBrute', 'pufferfish', 'salmon', 'tropicalFish'];
// `summon` names these mobs by their old identifiers and creates the current ones.
const CURRENT_TYPE_IDS = {
    'minecraft:villager': 'minecraft:villager_v2',
    'minecraft:zombie_villager': 'minecraft:zombie_villager_v2',
};

/** Adds an entity. `spawnEvent` is null for one that is loaded from a structure. */
export function spawnEntity(state, typeId, { dimension, position, spawnEvent = 'minecraft:entity_spawned' }) {
    if (!typeId.includes(':') || !state.content.hasEntity(typeId)) {
        throw new Error(`typeId must be a namespaced entity identifier, got ${typeId}`);
    }
    const entity = {
        id: String(state.nextEntityId++),
        typeId: CURRENT_TYPE_IDS[typeId] ?? typeId,
        dimension,
        position,
        yaw: 0,
        pitch: 0,
        tags: new Set(),
        componentGroups: new Set(),
        properties: {},
        queuedEventNames: getDefinition(state, { typeId }).events?.[spawnEvent] ? [spawnEvent] : [],
    };
    applyDefinition(state, entity);
    resetEntityState(entity);
    state.entities.push(entity);
    return entity;
}

/** Returns the add-on's definition of the entity. A vanilla entity has an empty one in the simulator. */
export function getDefinition(state, { typeId }) {
    return state.content.entities.get(typeId)?.definition ?? { description: {} };
}

/** Derives the components from the definition and the active groups, and gives each new property its default. */
export function applyDefinition(state, entity) {
    const { description, components, component_groups: groups } = getDefinition(state, entity);
    entity.components = Object.assign({}, components, ...[...entity.componentGroups].map((name) => groups?.[name]));
    entity.componentStartTicks = mapValues(entity.components, () => state.currentTick);
    entity.properties = mapValues(
        description.properties ?? {},
        (property, name) => entity.properties[name] ?? property.default,
    );
}

export function resetEntityState(entity) {
    entity.health = entity.components['minecraft:health']?.value ?? DEFAULT_HEALTH;
    entity.effects = new Map();
    entity.fire = undefined;
    entity.inventory = createInventory();
}

export function isAlive(entity) {
    return entity.health > 0;
}

export function hasFamily({ typeId, components }, family) {
    if (!typeId.startsWith('minecraft:')) return components['minecraft:type_family']?.family.includes(family) ?? false;
    if (family !== 'mob') throwUnsupported(`the family ${family} of a vanilla entity`);
    return VANILLA_MOBS.some((mob) => mob.typeId === typeId && !BASE_IDS_OUTSIDE_MOB_FAMILY.includes(mob.baseId));
}

export function removeEntity(state, entity) {
    state.entities = state.entities.filter((other) => other !== entity);
}

export function isImmune(entity, cause) {
    if (entity.gameMode === 'Creative') return true;
    return toList(entity.components['minecraft:damage_sensor']?.triggers).some((trigger) => {
        assertSupportedKeys('damage_sensor', trigger, ['cause', 'deals_damage']);
        return trigger.deals_damage === 'no' && ['all', cause].includes(trigger.cause ?? 'all');
    });
}

/** A dead mob stays loaded until the next tick, and a dead player until it respawns. */
export function killEntity(state, entity, damageSource) {
    if (!isAlive(entity)) return;
    const tablePath = entity.components['minecraft:loot']?.table;
    if (tablePath) state.droppedItems.push(...rollLootTable(state, tablePath));
    if (isPlayer(entity)) {
        state.droppedItems.push(...listStacks(entity));
        resetEntityState(entity);
    }
    entity.health = 0;
    state.queuedScriptEvents.push({ name: 'entityDie', fields: { deadEntity: entity, damageSource } });
}

export function addEffect(state, entity, effectName, { seconds, amplifier }) {
    if (!VANILLA_EFFECT_IDS.has(qualifyId(effectName))) throw new Error(`unknown effect ${effectName}`);
    const name = effectName.replace('minecraft:', '');
    if (entity.effects.get(name)?.amplifier > amplifier) return;
    entity.effects.set(name, { seconds, amplifier, endTick: state.currentTick + seconds * TICKS_PER_SECOND });
}

/** Returns whether the entity caught fire. */
export function igniteEntity(state, entity, seconds) {
    if (entity.components['minecraft:fire_immune'] || !(seconds > 0)) return false;
    entity.fire = { seconds, endTick: state.currentTick + seconds * TICKS_PER_SECOND };
    return true;
}
