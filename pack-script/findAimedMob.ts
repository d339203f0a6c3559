import type { Entity, Player } from '@minecraft/server';

import { TYPE_IDS_OUTSIDE_MOB_FAMILY } from './protocol';

const MAX_AIM_DISTANCE_BLOCKS = 32;

/** Returns the nearest mob in the line of sight of `player`. Pets and mounts, which have `is_tamed`, are skipped. */
export function findAimedMob(player: Player): Entity | undefined {
    const hits = player
        .getEntitiesFromViewDirection({ maxDistance: MAX_AIM_DISTANCE_BLOCKS })
        .filter(({ entity }) => isMob(entity) && !entity.hasComponent('minecraft:is_tamed'))
        .sort((first, second) => first.distance - second.distance);
    return hits[0]?.entity;
}

function isMob(entity: Entity): boolean {
    return entity.matches({ families: ['mob'] }) || TYPE_IDS_OUTSIDE_MOB_FAMILY.includes(entity.typeId);
}
