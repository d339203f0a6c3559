// A player can still be on the loading screen during their first seconds in the world.
const JOIN_DELAY_SECONDS = 5;

/**
 * Returns per-second commands that run `functionPath` as each player who has matched the selector argument
 * `playerFilter` for the length of the delay. The function must make that filter false.
 */
export function buildJoinDelayCommands(playerFilter: string, delayObjective: string, functionPath: string): string[] {
    // Unlike `@a`, `@e[type=player]` leaves out dead players, who would lose any item given to them.
    const readyPlayers = `@e[type=player,scores={${delayObjective}=${JOIN_DELAY_SECONDS}..}]`;
    return [
        `scoreboard players add @e[type=player,${playerFilter}] ${delayObjective} 1`,
        `execute as ${readyPlayers} at @s run function ${functionPath}`,
        `scoreboard players set ${readyPlayers} ${delayObjective} 0`,
    ];
}
