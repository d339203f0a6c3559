import { EquipmentSlot, Player, system, world, type Entity, type Vector3 } from '@minecraft/server';

import { getVictimTag } from './protocol';
import type { ScriptData, ScriptTrigger } from './scriptData';

/** Turns the game's events into calls of the mod's functions. */
export function registerTriggers({ namespace, triggers }: ScriptData): void {
    function findTriggers(event: ScriptTrigger['event'], typeId: string | null | undefined): ScriptTrigger[] {
        return triggers.filter((trigger) => trigger.event === event && trigger.typeId === typeId);
    }

    // Only the before-event fires for an item with no use of its own. It is read-only, so the call is deferred.
    world.beforeEvents.itemUse.subscribe(({ source, itemStack }) => {
        const matches = findTriggers('itemUsed', itemStack.typeId);
        if (matches.length > 0) system.run(() => runTriggers(matches, source));
    });

    world.afterEvents.entityHitEntity.subscribe(({ damagingEntity, hitEntity }) => {
        if (!isValidPlayer(damagingEntity)) return;
        const heldItem = damagingEntity.getComponent('minecraft:equippable')?.getEquipment(EquipmentSlot.Mainhand);
        const matches = findTriggers('mobHit', heldItem?.typeId);
        if (matches.length > 0) runHitTriggers(matches, damagingEntity, hitEntity, getVictimTag(namespace));
    });

    world.afterEvents.itemCompleteUse.subscribe(({ source, itemStack }) => {
        runTriggers(findTriggers('foodEaten', itemStack.typeId), source);
    });

    world.afterEvents.entityDie.subscribe(({ deadEntity, damageSource: { damagingEntity } }) => {
        const location = deadEntity.isValid ? deadEntity.location : undefined;
        runTriggers(findTriggers('mobDefeated', deadEntity.typeId), damagingEntity, location);
    });

    world.afterEvents.playerBreakBlock.subscribe(({ player, block, brokenBlockPermutation }) => {
        runTriggers(findTriggers('blockBroken', brokenBlockPermutation.type.id), player, block.bottomCenter());
    });

    world.afterEvents.playerSpawn.subscribe(({ player, initialSpawn }) => {
        if (initialSpawn) runTriggers(findTriggers('playerJoined', null), player);
    });
}

function runHitTriggers(triggers: ScriptTrigger[], player: Player, victim: Entity, victimTag: string): void {
    if (!victim.isValid) return runTriggers(triggers, player);

    victim.addTag(victimTag);
    runTriggers(triggers, player, victim.location);
    if (victim.isValid) victim.removeTag(victimTag);
}

/** Does nothing unless `source` is a player. `location` defaults to theirs. One failure does not stop the others. */
function runTriggers(triggers: ScriptTrigger[], source: Entity | undefined, location?: Vector3): void {
    if (!isValidPlayer(source)) return;

    const { x, y, z } = location ?? source.location;
    const position = [x, y, z].map((coordinate) => coordinate.toFixed(2)).join(' ');
    for (const { functionPath } of triggers) {
        try {
            source.runCommand(`execute positioned ${position} run function ${functionPath}`);
        } catch (error) {
            console.warn(`function ${functionPath} failed:`, error);
        }
    }
}

function isValidPlayer(entity: Entity | undefined): entity is Player {
    return entity instanceof Player && entity.isValid;
}
