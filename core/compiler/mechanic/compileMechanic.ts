import { getStartHint } from '@/core/mod/mechanic/describeMechanic';
import type { Mechanic } from '@/core/mod/mechanic/mechanicSchema';
import { reduceToRule } from '@/core/mod/mechanic/reduceToRule';

import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import { createJoinStack } from '../functions/createJoinStack';
import type { PackContent } from '../packContent';
import { compileBossPhases } from './compileBossPhases';
import { compileHunt } from './compileHunt';
import { compileNightWaves } from './compileNightWaves';
import { compileRule } from './compileRule';
import { compileShardQuest } from './compileShardQuest';
import { listMechanicJoinStacks } from './listMechanicJoinStacks';
import { createMechanicContext, type MechanicContext } from './mechanicContext';

/** What a mechanic adds to one of the mod's mobs is compiled with that mob, by `compileMobWithMechanics`. */
export function compileMechanic(mechanic: Mechanic, context: CompileContext): PackContent {
    const rewardItem = 'reward' in mechanic ? mechanic.reward.item : null;
    return combinePackContents([
        compileTemplate(mechanic, createMechanicContext(mechanic, context)),
        {
            joinStacks: listMechanicJoinStacks(mechanic).map((stack) => createJoinStack(stack, context)),
            rewardItemIds: rewardItem?.source === 'mod' ? [context.resolveReference(rewardItem)] : [],
            singleItemIds: mechanic.template === 'shards' ? [context.resolveReference(mechanic.shard)] : [],
            startHints: [getStartHint(mechanic, context.mod, context.translate)],
        },
    ]);
}

function compileTemplate(mechanic: Mechanic, context: MechanicContext): PackContent {
    switch (mechanic.template) {
        case 'necromancer':
            return compileBossPhases(mechanic, context);
        case 'shards':
            return compileShardQuest(mechanic, context);
        case 'nightWaves':
            return compileNightWaves(mechanic, context);
        case 'hunt':
            return compileHunt(mechanic, context);
        case 'fireSword':
        case 'cursedBlade':
        case 'starterKit':
            return compileRule(reduceToRule(mechanic), context);
        case 'healingTotem':
            return compileRule(reduceToRule(mechanic), context, ['particle minecraft:heart_particle ~ ~2 ~']);
        case 'rule':
            return compileRule(mechanic, context);
        case 'trader':
            return {};
    }
}
