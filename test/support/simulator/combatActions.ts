import { isImmune, killEntity, removeEntity } from './entities';
import { getEquipment, getItemComponents, shrinkStack } from './inventory';
import { callItemComponents, emitBeforeEvent } from './script/scriptRuntime';

const BASE_ATTACK_DAMAGE = 1;
const DURABILITY_DAMAGE_PER_HIT = 2;

export function hitEntity(state, attacker, target) {
    const itemStack = getEquipment(attacker);
    const itemDamage = getItemComponents(state, itemStack)['minecraft:damage'] ?? 0;
    const baseDamage = attacker.components['minecraft:attack']?.damage ?? BASE_ATTACK_DAMAGE;
    state.queuedScriptEvents.push({ name: 'entityHitEntity', fields: { damagingEntity: attacker, hitEntity: target } });
    const hadEffect = hurtEntity(state, target, baseDamage + (itemDamage.value ?? itemDamage), { attacker });

    const fields = { attackingEntity: attacker, hitEntity: target, itemStack };
    applyHitWear(state, fields);
    callItemComponents(state, 'onHitEntity', { ...fields, hadEffect });
}

function applyHitWear(state, fields) {
    const { attackingEntity, itemStack } = fields;
    const durability = getItemComponents(state, itemStack)['minecraft:durability'];
    if (!durability || attackingEntity.gameMode === 'Creative') return;
    const event = callItemComponents(state, 'onBeforeDurabilityDamage', {
        ...fields,
        durabilityDamage: DURABILITY_DAMAGE_PER_HIT,
    });
    itemStack.damage += event.durabilityDamage;
    if (itemStack.damage > durability.max_durability) shrinkStack(attackingEntity, itemStack, 1);
}

/** Returns whether the entity took the damage. */
export function hurtEntity(state, entity, damage, source) {
    const damageSource = createDamageSource(source);
    if (isImmune(entity, damageSource.cause)) return false;
    const event = emitBeforeEvent(state, 'entityHurt', { hurtEntity: entity, damage, damageSource });
    if (event.cancel) return false;
    const fields = { hurtEntity: entity, damage: event.damage, damageSource };
    state.queuedScriptEvents.push({ name: 'entityHurt', fields });
    if (event.damage >= entity.health) killEntity(state, entity, damageSource);
    else entity.health -= event.damage;
    return true;
}

export function applyLethalDamage(state, entity, { isUnloaded = false, ...source } = {}) {
    killEntity(state, entity, createDamageSource(source));
    if (isUnloaded) removeEntity(state, entity);
}

function createDamageSource({ attacker, projectile, cause } = {}) {
    const directCause = attacker ? 'entityAttack' : 'none';
    return {
        cause: cause ?? (projectile ? 'projectile' : directCause),
        damagingEntity: attacker,
        damagingProjectile: projectile,
    };
}
