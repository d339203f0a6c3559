import { getDefinition, isAlive, removeEntity } from './entities';
import { matchesFilter } from './filters';
import { assertSupportedKeys, isPlayer, throwUnsupported, TICKS_PER_SECOND } from './worldState';
import { toList } from '../validation/json';

/** Runs one tick of `entity`. An event that is queued during a tick applies on the next one. */
export function updateEntity(state, entity) {
    for (const eventName of entity.queuedEventNames.splice(0)) {
        const event = getDefinition(state, entity).events?.[eventName];
        applyEvent(
            state,
            entity,
            event ?? throwUnsupported(`the event ${eventName}, which ${entity.typeId} does not define`),
        );
    }
    if (entity.components['minecraft:instant_despawn'] || (!isAlive(entity) && !isPlayer(entity))) {
        removeEntity(state, entity);
        return;
    }
    updateEnvironmentSensor(entity);
    updateTimer(state, entity);
    updateFuse(state, entity);
    expireEffects(state, entity);
}

function applyEvent(state, entity, event) {
    assertSupportedKeys('an entity event', event, ['filters', 'remove', 'add', 'set_property', 'sequence']);
    if (event.filters && !matchesFilter(entity, event.filters)) return;
    for (const name of event.remove?.component_groups ?? []) removeGroup(state, entity, name);
    for (const name of event.add?.component_groups ?? []) addGroup(state, entity, name);
    for (const [name, value] of Object.entries(event.set_property ?? {})) {
        if (typeof value !== typeof entity.properties[name])
            throwUnsupported(`setting the property ${name} to ${value}`);
        entity.properties[name] = value;
    }
    for (const step of event.sequence ?? []) applyEvent(state, entity, step);
}

function getGroup(state, entity, groupName) {
    const group = getDefinition(state, entity).component_groups?.[groupName];
    if (!group) throw new Error(`${entity.typeId} has no component group ${groupName}`);
    return group;
}

function addGroup(state, entity, groupName) {
    entity.componentGroups.add(groupName);
    for (const [name, component] of Object.entries(getGroup(state, entity, groupName))) {
        entity.components[name] = component;
        entity.componentStartTicks[name] = state.currentTick;
    }
}

/** As in the game, a base component of the same name does not return. */
function removeGroup(state, entity, groupName) {
    if (!entity.componentGroups.delete(groupName)) return;
    for (const name of Object.keys(getGroup(state, entity, groupName))) delete entity.components[name];
}

function fireTrigger(entity, { event, filters, target = 'self' }) {
    if (target !== 'self') throwUnsupported(`the event target ${target}`);
    if (!filters || matchesFilter(entity, filters)) entity.queuedEventNames.push(event);
}

function updateEnvironmentSensor(entity) {
    for (const trigger of toList(entity.components['minecraft:environment_sensor']?.triggers))
        fireTrigger(entity, trigger);
}

function updateTimer(state, entity) {
    const timer = entity.components['minecraft:timer'];
    if (!timer || !hasElapsed(state, entity, 'minecraft:timer', timer.time)) return;
    fireTrigger(entity, timer.time_down_event);
    entity.componentStartTicks['minecraft:timer'] = timer.looping === false ? Infinity : state.currentTick;
}

function updateFuse(state, entity) {
    const explode = entity.components['minecraft:explode'];
    if (!explode?.fuse_lit || !hasElapsed(state, entity, 'minecraft:explode', explode.fuse_length)) return;
    state.explosions.push({
        position: entity.position,
        power: explode.power,
        breaksBlocks: explode.breaks_blocks ?? true,
    });
    removeEntity(state, entity);
}

function hasElapsed(state, entity, componentName, seconds) {
    if (typeof seconds !== 'number') throwUnsupported(`the duration ${JSON.stringify(seconds)} of ${componentName}`);
    return state.currentTick - entity.componentStartTicks[componentName] >= seconds * TICKS_PER_SECOND;
}

function expireEffects({ currentTick }, entity) {
    for (const [name, { endTick }] of entity.effects) {
        if (endTick <= currentTick) entity.effects.delete(name);
    }
    if (entity.fire?.endTick <= currentTick) entity.fire = undefined;
}
