import { EquipmentSlot, system, world, type Entity, type Player, type Vector3 } from '@minecraft/server';

import { findLastAttacker, recordAttack } from './attackerHistory';
import { findAimedMob } from './findAimedMob';
import { getVictimTag } from './protocol';
import { isValidPlayer, runTriggers } from './runTriggers';
import type { ScriptData, ScriptTrigger } from './scriptData';

/** Turns the game's events into calls of the mod's functions. */
export function registerTriggers({ namespace, triggers }: ScriptData): void {
    function findTriggers(event: ScriptTrigger['event'], typeId: string | null | undefined): ScriptTrigger[] {
        return triggers.filter((trigger) => trigger.event === event && trigger.typeId === typeId);
    }

    function runWithVictim(matches: ScriptTrigger[], player: Player, victim: Entity, location: Vector3): void {
        recordAttack(player, victim);
        victim.addTag(getVictimTag(namespace));
        runTriggers(matches, player, location);
        if (victim.isValid) victim.removeTag(getVictimTag(namespace));
    }

    // Only the before-event fires for an item with no use of its own. It is read-only, so the call is deferred.
    world.beforeEvents.itemUse.subscribe(({ source, itemStack }) => {
        const matches = findTriggers('itemUsed', itemStack.typeId);
        if (matches.length === 0) return;

        system.run(() => {
            const aimedMob = source.isValid ? findAimedMob(source) : undefined;
            if (aimedMob) runWithVictim(matches, source, aimedMob, source.location);
            else runTriggers(matches, source);
        });
    });

    world.afterEvents.entityHitEntity.subscribe(({ damagingEntity, hitEntity }) => {
        if (!isValidPlayer(damagingEntity)) return;

        const heldItem = damagingEntity.getComponent('minecraft:equippable')?.getEquipment(EquipmentSlot.Mainhand);
        const matches = findTriggers('mobHit', heldItem?.typeId);
        if (matches.length === 0) return;

        if (hitEntity.isValid) runWithVictim(matches, damagingEntity, hitEntity, hitEntity.location);
        else runTriggers(matches, damagingEntity);
    });

    world.afterEvents.itemCompleteUse.subscribe(({ source, itemStack }) => {
        runTriggers(findTriggers('foodEaten', itemStack.typeId), source);
    });

    world.afterEvents.entityHurt.subscribe(({ hurtEntity, damageSource: { damagingEntity } }) => {
        const hasDeathTrigger = findTriggers('mobDefeated', hurtEntity.typeId).length > 0;
        if (hasDeathTrigger && isValidPlayer(damagingEntity)) recordAttack(damagingEntity, hurtEntity);
    });

    world.afterEvents.entityDie.subscribe(({ deadEntity, damageSource: { damagingEntity } }) => {
        const killer = isValidPlayer(damagingEntity) ? damagingEntity : findLastAttacker(deadEntity);
        const location = deadEntity.isValid ? deadEntity.location : undefined;
        runTriggers(findTriggers('mobDefeated', deadEntity.typeId), killer, location);
    });

    world.afterEvents.playerBreakBlock.subscribe(({ player, block, brokenBlockPermutation }) => {
        runTriggers(findTriggers('blockBroken', brokenBlockPermutation.type.id), player, block.bottomCenter());
    });

    world.afterEvents.playerSpawn.subscribe(({ player, initialSpawn }) => {
        if (initialSpawn) runTriggers(findTriggers('playerJoined', null), player);
    });
}
