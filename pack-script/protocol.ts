// The values that the script and the compiled functions must agree on.

/** The score holder of state that belongs to the world instead of a player. */
export const WORLD_SCORE_HOLDER = '.world';

/** The scores of the clock objective. `peaceful` applies at any time of day. */
export const CLOCK_STATES = { day: 1, night: 2, peaceful: 3 };

/** The game's mobs that lack the family `mob`. */
export const TYPE_IDS_OUTSIDE_MOB_FAMILY = [
    'minecraft:cod',
    'minecraft:goat',
    'minecraft:panda',
    'minecraft:piglin_brute',
    'minecraft:pufferfish',
    'minecraft:salmon',
    'minecraft:tropicalfish',
];

/** Returns the tag that the mob that a player hits or aims at has while the triggered functions run. */
export function getVictimTag(namespace: string): string {
    return `${namespace}.target`;
}

/** Returns the `scriptevent` identifier of an action that no command can perform. */
export function getScriptEventId(namespace: string, action: 'ignite' | 'launch_projectile'): string {
    return `${namespace}:${action}`;
}
