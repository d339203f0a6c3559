import { ENUMS } from '../../validation/commands/grammar';
import { qualifyId } from '../../validation/vanillaData';
import { runCommandLine } from '../commands/runCommand';
import { calculateViewDirection } from '../coordinates';
import { addEffect, getDefinition, hasFamily, igniteEntity, spawnEntity } from '../entities';
import { getEquipment, setEquipment } from '../inventory';
import { castViewRay, EYE_HEIGHT_BLOCKS } from '../viewRay';
import { assertSupportedKeys, isPlayer, TICKS_PER_SECOND } from '../worldState';
import { assertWritable, createApiObject, guardMethods, throwFatal, toPosition, toVector } from './apiObject';
import { unwrapItemStack, wrapItemStack } from './itemStackApi';

const MAX_EFFECT_TICKS = 20_000_000;
const VANILLA_PROJECTILE_IDS = ['arrow', 'snowball', 'egg', 'wind_charge_projectile'].map(qualifyId);

// Scripts test wrappers with `instanceof`.
export class Entity {}
export class Player extends Entity {}

export function wrapEntity(runtime, entity) {
    if (!entity) return undefined;
    if (!runtime.entityWrappers.has(entity)) runtime.entityWrappers.set(entity, createEntityWrapper(runtime, entity));
    return runtime.entityWrappers.get(entity);
}

function createEntityWrapper(runtime, entity) {
    const entityClass = isPlayer(entity) ? Player : Entity;
    const isValid = () => runtime.state.entities.includes(entity);

    function assertValid(memberName) {
        if (!isValid()) throw new Error(`InvalidEntityError: ${memberName} of the unloaded ${entity.typeId}`);
    }

    function assertValidAndWritable(memberName) {
        assertWritable(runtime, `Entity.${memberName}`);
        assertValid(memberName);
    }

    const members = Object.assign(new entityClass(), {
        id: entity.id,
        typeId: entity.typeId,
        ...guardMethods(assertValid, createReadMethods(runtime, entity)),
        ...guardMethods(assertValidAndWritable, createWriteMethods(runtime, entity)),
    });
    const getters = guardMethods(assertValid, {
        dimension: () => wrapDimension(runtime, entity.dimension),
        isSneaking: () => Boolean(entity.isSneaking),
        location: () => toVector(entity.position),
    });
    for (const [name, get] of Object.entries({ ...getters, isValid })) Object.defineProperty(members, name, { get });
    return createApiObject(runtime, entityClass.name, members);
}

function createReadMethods(runtime, entity) {
    return {
        getComponent: (id) => wrapComponent(runtime, entity, qualifyId(id)),
        getEntitiesFromViewDirection: (options) =>
            castViewRay(runtime.state, entity, options).map((hit) => ({
                ...hit,
                entity: wrapEntity(runtime, hit.entity),
            })),
        getHeadLocation: () => ({ ...toVector(entity.position), y: entity.position[1] + EYE_HEIGHT_BLOCKS }),
        getViewDirection: () => toVector(calculateViewDirection(entity)),
        hasComponent: (id) => qualifyId(id) in entity.components,
        matches(options) {
            assertSupportedKeys('the query options', options, ['families']);
            return options.families.every((family) => hasFamily(entity, family));
        },
        ...(isPlayer(entity) && { getGameMode: () => entity.gameMode }),
    };
}

function createWriteMethods(runtime, entity) {
    const { state } = runtime;
    return {
        addEffect(effectName, ticks, { amplifier = 0 } = {}) {
            if (!(ticks >= 1 && ticks <= MAX_EFFECT_TICKS)) {
                throwFatal(runtime, `duration must be between 1 and ${MAX_EFFECT_TICKS} ticks, got ${ticks}`);
            }
            addEffect(state, entity, effectName, { seconds: ticks / TICKS_PER_SECOND, amplifier });
        },
        addTag(tag) {
            const isNew = !entity.tags.has(tag);
            entity.tags.add(tag);
            return isNew;
        },
        removeTag: (tag) => entity.tags.delete(tag),
        runCommand: (line) => runScriptCommand(runtime, line, entity),
        setOnFire: (seconds) => igniteEntity(state, entity, seconds),
    };
}

function wrapComponent(runtime, entity, id) {
    switch (id) {
        case 'minecraft:equippable':
            return isPlayer(entity) ? wrapEquippable(runtime, entity) : undefined;
        case 'minecraft:projectile': {
            const isProjectile = id in entity.components || VANILLA_PROJECTILE_IDS.includes(entity.typeId);
            return isProjectile ? wrapProjectile(runtime, entity) : undefined;
        }
        default:
            return throwFatal(runtime, `the simulator does not model the entity component ${id}`);
    }
}

function wrapEquippable(runtime, player) {
    return createApiObject(runtime, 'EntityEquippableComponent', {
        getEquipment: (slot) => wrapItemStack(runtime, getEquipment(player, slot)),
        setEquipment(slot, itemStack) {
            assertWritable(runtime, 'EntityEquippableComponent.setEquipment');
            setEquipment(player, slot, unwrapItemStack(itemStack));
            return true;
        },
    });
}

function wrapProjectile(runtime, projectile) {
    const members = {
        get owner() {
            return wrapEntity(runtime, projectile.owner);
        },
        set owner(owner) {
            assertWritable(runtime, 'EntityProjectileComponent.owner');
            projectile.owner = runtime.state.entities.find(({ id }) => id === owner?.id);
        },
        shoot(velocity) {
            assertWritable(runtime, 'EntityProjectileComponent.shoot');
            projectile.velocity = toPosition(velocity);
        },
    };
    return createApiObject(runtime, 'EntityProjectileComponent', members, ['owner']);
}

export function wrapDimension(runtime, dimension) {
    const { state } = runtime;
    const methods = guardMethods((name) => assertWritable(runtime, `Dimension.${name}`), {
        playSound(name) {
            const listeners = state.entities.filter((entity) => isPlayer(entity) && entity.dimension === dimension);
            state.sounds.push({ name, listeners });
        },
        runCommand: (line) => runScriptCommand(runtime, `execute in ${dimension} run ${line}`),
        spawnEntity(id, location) {
            const typeId = qualifyId(id);
            if (!ENUMS.get('ENTITYTYPE').has(typeId) && !getDefinition(state, { typeId }).description.is_summonable) {
                throwFatal(runtime, `spawnEntity needs a summonable entity, got ${typeId}`);
            }
            return wrapEntity(runtime, spawnEntity(state, typeId, { dimension, position: toPosition(location) }));
        },
    });
    return createApiObject(runtime, 'Dimension', { id: qualifyId(dimension), ...methods });
}

function runScriptCommand(runtime, line, executor) {
    try {
        runCommandLine(runtime.state, line, executor);
    } catch (error) {
        throwFatal(runtime, `runCommand("${line}") failed: ${error.message}`);
    }
    return createApiObject(runtime, 'CommandResult', {});
}
