import { uniq } from 'es-toolkit/array/uniq';

import { WORLD_SCORE_HOLDER } from '@/pack-script/protocol';

import type { PackContent } from '../packContent';
import { createFunctionScope } from './functionScope';

export const TICKS_PER_SECOND = 20;

/** Compiles `tick.json` and the functions that create the objectives and run the repeating commands of `content`. */
export function compileScheduler(content: PackContent, namespace: string): PackContent {
    const { tickCommands = [], secondCommands = [], objectives = [] } = content;
    if (tickCommands.length + secondCommands.length + objectives.length === 0) return {};

    const scope = createFunctionScope(namespace);
    const timerObjective = scope.getStateName('timer');
    const timer = `${WORLD_SCORE_HOLDER} ${timerObjective}`;
    return {
        behaviorFiles: {
            'functions/tick.json': { values: [scope.getFunctionPath('run_tick')] },
            ...scope.createFunctionFiles({
                run_tick: [
                    // There is no "initialised" flag, because an updated mod would never get its new objectives.
                    ...uniq([timerObjective, ...objectives]).map((name) => `scoreboard objectives add ${name} dummy`),
                    ...uniq(tickCommands),
                    `execute if entity @a run scoreboard players add ${timer} 1`,
                    `execute if score ${timer} matches ${TICKS_PER_SECOND}.. run function ${scope.getFunctionPath('run_second')}`,
                ],
                run_second: [`scoreboard players set ${timer} 0`, ...uniq(secondCommands)],
            }),
        },
    };
}
