import { system, type Entity, type Vector3 } from '@minecraft/server';

import { getScriptEventId } from './protocol';

// Far enough from the head that the projectile does not hit its owner.
const LAUNCH_OFFSET_BLOCKS = 1.5;
const LAUNCH_SPEED_BLOCKS_PER_TICK = 2;

/** Performs the actions that the mod's functions request with `scriptevent`, on the entity that ran the command. */
export function registerActions(namespace: string): void {
    system.afterEvents.scriptEventReceive.subscribe(({ id, message, sourceEntity }) => {
        if (!sourceEntity?.isValid) return;
        if (id === getScriptEventId(namespace, 'ignite')) sourceEntity.setOnFire(Number(message));
        if (id === getScriptEventId(namespace, 'launch_projectile')) launchProjectile(sourceEntity, message);
    });
}

function launchProjectile(owner: Entity, typeId: string): void {
    const head = owner.getHeadLocation();
    const direction = owner.getViewDirection();
    const offset = scaleVector(direction, LAUNCH_OFFSET_BLOCKS);
    const location = { x: head.x + offset.x, y: head.y + offset.y, z: head.z + offset.z };
    const projectile = owner.dimension.spawnEntity(typeId, location).getComponent('minecraft:projectile');
    if (!projectile) throw new Error(`typeId must name a projectile, got ${typeId}`);

    projectile.owner = owner;
    projectile.shoot(scaleVector(direction, LAUNCH_SPEED_BLOCKS_PER_TICK));
}

function scaleVector({ x, y, z }: Vector3, factor: number): Vector3 {
    return { x: x * factor, y: y * factor, z: z * factor };
}
