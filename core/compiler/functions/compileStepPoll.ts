import type { PackContent } from '../packContent';
import type { FunctionScope } from './functionScope';

/** `name`, at most 10 characters, distinguishes the polls of one scope. */
type StepPoll = { name: string; blockId: string; commands: string[] };

/** Runs `commands` as each player who steps on the block. A tag marks them, so that standing still fires only once. */
export function compileStepPoll({ name, blockId, commands }: StepPoll, scope: FunctionScope): PackContent {
    const onBlockTag = scope.getStateName(`on_${name}`);
    const functionName = `enter_${name}`;
    const blockTest = `block ~ ~-0.1 ~ ${blockId}`;
    return {
        tickCommands: [
            `execute as @a[tag=${onBlockTag}] at @s unless ${blockTest} run tag @s remove ${onBlockTag}`,
            `execute as @a[tag=!${onBlockTag}] at @s if ${blockTest} run function ${scope.getFunctionPath(functionName)}`,
        ],
        behaviorFiles: scope.createFunctionFiles({ [functionName]: [`tag @s add ${onBlockTag}`, ...commands] }),
    };
}
