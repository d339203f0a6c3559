import { system, TicksPerSecond, type Entity, type Player } from '@minecraft/server';

// The longest burn of a fire sword and the longest curse of a cursed blade.
const KILL_CREDIT_TICKS = 30 * TicksPerSecond;

const lastAttacksByMobId = new Map<string, { player: Player }>();

/** Records an attack, because a death by fire, an effect, lightning or a pet does not name the player who caused it. */
export function recordAttack(player: Player, { id }: Entity): void {
    const attack = { player };
    lastAttacksByMobId.set(id, attack);
    system.runTimeout(() => {
        if (lastAttacksByMobId.get(id) === attack) lastAttacksByMobId.delete(id);
    }, KILL_CREDIT_TICKS);
}

/** Returns the player who attacked `mob` last, if that was within `KILL_CREDIT_TICKS`. */
export function findLastAttacker(mob: Entity): Player | undefined {
    return lastAttacksByMobId.get(mob.id)?.player;
}
