import { Difficulty, system, TicksPerSecond, TimeOfDay, world } from '@minecraft/server';

import { CLOCK_STATES, WORLD_SCORE_HOLDER } from './protocol';

/** Writes the clock state to `objectiveName` once a second. */
export function startClock(objectiveName: string): void {
    system.runInterval(() => {
        world.scoreboard.getObjective(objectiveName)?.setScore(WORLD_SCORE_HOLDER, getClockState());
    }, TicksPerSecond);
}

function getClockState(): number {
    if (world.getDifficulty() === Difficulty.Peaceful) return CLOCK_STATES.peaceful;

    const time: TimeOfDay = world.getTimeOfDay();
    return time >= TimeOfDay.Night && time < TimeOfDay.Sunrise ? CLOCK_STATES.night : CLOCK_STATES.day;
}
