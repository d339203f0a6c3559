import { CLOCK_STATES, WORLD_SCORE_HOLDER } from '@/pack-script/protocol';

import { createFunctionScope } from '../functions/functionScope';
import type { PackContent } from '../packContent';

const CLOCK_RANGES = { ...CLOCK_STATES, notPeaceful: `${CLOCK_STATES.day}..${CLOCK_STATES.night}` };

/** Makes the script publish the time of day and the difficulty as a score, because no command can test them. */
export function compileClock(namespace: string): PackContent {
    const clockObjective = getClockObjective(namespace);
    return { objectives: [clockObjective], scriptData: { clockObjective } };
}

/** Returns an `execute` subcommand, `if score …`, which fails until the script has written the clock once. */
export function buildClockCondition(namespace: string, state: keyof typeof CLOCK_RANGES): string {
    return `if score ${WORLD_SCORE_HOLDER} ${getClockObjective(namespace)} matches ${CLOCK_RANGES[state]}`;
}

function getClockObjective(namespace: string): string {
    return createFunctionScope(namespace).getStateName('clock_state');
}
