import { listPlacedBlockIds } from '@/core/catalog/items/vanillaItems';

import type { PackContent } from '../packContent';
import type { FunctionScope } from './functionScope';

/** `name`, at most 10 characters, distinguishes the polls of one scope. */
type StepPoll = { name: string; blockId: string; commands: string[] };

// A player stands above a solid block, but inside a carpet, a pressure plate or a plant.
const CONTACT_OFFSETS = ['~ ~-0.1 ~', '~ ~ ~'];

/** Runs `commands` as each player who steps on the block. A tag marks them, so that standing still fires only once. */
export function compileStepPoll({ name, blockId, commands }: StepPoll, scope: FunctionScope): PackContent {
    const onBlockTag = scope.getStateName(`on_${name}`);
    const functionName = `enter_${name}`;
    const blockTests = listPlacedBlockIds(blockId).flatMap((placedId) =>
        CONTACT_OFFSETS.map((offset) => `block ${offset} ${placedId}`),
    );
    const offBlockCondition = blockTests.map((blockTest) => `unless ${blockTest}`).join(' ');
    const enterCommand = `function ${scope.getFunctionPath(functionName)}`;
    return {
        tickCommands: [
            `execute as @a[tag=${onBlockTag}] at @s ${offBlockCondition} run tag @s remove ${onBlockTag}`,
            ...blockTests.map(
                (blockTest) => `execute as @a[tag=!${onBlockTag}] at @s if ${blockTest} run ${enterCommand}`,
            ),
        ],
        behaviorFiles: scope.createFunctionFiles({ [functionName]: [`tag @s add ${onBlockTag}`, ...commands] }),
    };
}
