import { EntityDamageCause, EquipmentSlot, Player, system, world, type EntityDamageSource } from '@minecraft/server';

import { damageEquipment } from './damageEquipment';

type HeldShield = { slot: EquipmentSlot; itemId: string };

const BLOCKABLE_CAUSES = [
    EntityDamageCause.entityAttack,
    EntityDamageCause.projectile,
    EntityDamageCause.entityExplosion,
];
const HAND_SLOTS = [EquipmentSlot.Offhand, EquipmentSlot.Mainhand];
// A cancelled hit may not start the game's invulnerability timer, so a touching mob could hit on every tick.
const WEAR_COOLDOWN_TICKS = 10;

const playerIdsOnCooldown = new Set<string>();

/** Cancels damage from the front while a player sneaks with one of `shieldIds`. No item component can block. */
export function registerShieldBlocking(shieldIds: string[]): void {
    world.beforeEvents.entityHurt.subscribe((event) => {
        const player = event.hurtEntity;
        if (event.cancel || !(player instanceof Player) || !player.isSneaking) return;

        const shield = findHeldShield(player, shieldIds);
        if (!shield || !isBlockable(event.damageSource, player)) return;

        event.cancel = true;
        // A before-event handler may not change the world.
        system.run(() => applyShieldWear(player, shield));
    });
}

function findHeldShield(player: Player, shieldIds: string[]): HeldShield | undefined {
    const equippable = player.getComponent('minecraft:equippable');
    for (const slot of HAND_SLOTS) {
        const itemId = equippable?.getEquipment(slot)?.typeId;
        if (itemId && shieldIds.includes(itemId)) return { slot, itemId };
    }
    return undefined;
}

function isBlockable({ cause, damagingEntity, damagingProjectile }: EntityDamageSource, player: Player): boolean {
    const source = [damagingEntity, damagingProjectile].find((entity) => entity?.isValid);
    if (!source || !BLOCKABLE_CAUSES.includes(cause)) return false;

    const viewDirection = player.getViewDirection();
    const offsetX = source.location.x - player.location.x;
    const offsetZ = source.location.z - player.location.z;
    return offsetX * viewDirection.x + offsetZ * viewDirection.z > 0;
}

function applyShieldWear(player: Player, { slot, itemId }: HeldShield): void {
    if (!player.isValid || playerIdsOnCooldown.has(player.id)) return;

    playerIdsOnCooldown.add(player.id);
    system.runTimeout(() => playerIdsOnCooldown.delete(player.id), WEAR_COOLDOWN_TICKS);
    player.dimension.playSound('item.shield.block', player.location);
    damageEquipment(player, slot, itemId);
}
