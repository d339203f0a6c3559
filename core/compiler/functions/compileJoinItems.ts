import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { MAX_VERSION_COMPONENT } from '@/core/mod/modSchema';

import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import type { JoinStack, PackContent } from '../packContent';
import { buildJoinDelayCommands } from './buildJoinDelayCommands';
import { createFunctionScope } from './functionScope';
import { formatRawText } from './rawText';

// Leaves 9 of the 36 inventory slots free.
const MAX_JOIN_STACK_COUNT = 27;

/** Hands out stacks and hints once per player and exported version. `elementContents` parallels `mod.elements`. */
export function compileJoinItems(elementContents: PackContent[], context: CompileContext): PackContent {
    const { mod, namespace } = context;
    const selectedStacks = selectJoinStacks(elementContents);
    const singleItemIds = new Set(elementContents.flatMap((content) => content.singleItemIds ?? []));
    // One function per element, because a line that the game cannot parse disables its whole function.
    const elementFunctions = elementContents
        .map(({ joinStacks = [], startHints = [] }, index) => ({
            scope: createFunctionScope(namespace, context.getName(mod.elements[index].id)),
            commands: [
                ...joinStacks
                    .filter((stack) => selectedStacks.has(stack))
                    .map(({ itemId, count }) => buildRefillCommand(itemId, singleItemIds.has(itemId) ? 1 : count)),
                ...startHints.map((hint) => `tellraw @s ${formatRawText(hint)}`),
            ],
        }))
        .filter(({ commands }) => commands.length > 0);
    if (elementFunctions.length === 0) return {};

    return combinePackContents([
        compileWelcome(
            elementFunctions.map(({ scope }) => `function ${scope.getFunctionPath('give_join_items')}`),
            context,
        ),
        ...elementFunctions.map(({ scope, commands }) => ({
            behaviorFiles: scope.createFunctionFiles({ give_join_items: commands }),
        })),
    ]);
}

/**
 * Selects the largest stack of each item. Above the limit, it keeps the stacks of the last elements, which are the
 * newest unless the user reordered them.
 */
function selectJoinStacks(elementContents: PackContent[]): Set<JoinStack> {
    const excludedItemIds = new Set(elementContents.flatMap(({ rewardItemIds = [] }) => rewardItemIds));
    const stacks = elementContents
        .flatMap(({ joinStacks = [] }) => joinStacks)
        .filter(({ itemId }) => !excludedItemIds.has(itemId));
    const largestStacks = new Set(uniqBy(orderBy(stacks, ['count'], ['desc']), ({ itemId }) => itemId));
    return new Set(stacks.filter((stack) => largestStacks.has(stack)).slice(-MAX_JOIN_STACK_COUNT));
}

function buildRefillCommand(itemId: string, count: number): string {
    return `give @s[hasitem={item=${itemId},quantity=0}] ${itemId} ${count}`;
}

function compileWelcome(commands: string[], { mod, namespace, translate }: CompileContext): PackContent {
    const scope = createFunctionScope(namespace);
    const versionObjective = scope.getStateName('join_version');
    const delayObjective = scope.getStateName('join_delay');
    const [, minor, patch] = mod.version;
    const versionScore = minor * (MAX_VERSION_COMPONENT + 1) + patch + 1;
    const outdatedFilter = `scores={${versionObjective}=..${versionScore - 1}}`;
    return {
        objectives: [versionObjective, delayObjective],
        secondCommands: [
            `scoreboard players add @a ${versionObjective} 0`,
            ...buildJoinDelayCommands(outdatedFilter, delayObjective, scope.getFunctionPath('welcome_player')),
        ],
        behaviorFiles: scope.createFunctionFiles({
            welcome_player: [
                `scoreboard players set @s ${versionObjective} ${versionScore}`,
                `tellraw @s ${formatRawText(translate('game.welcome', { modName: mod.name }))}`,
                ...commands,
            ],
        }),
    };
}
