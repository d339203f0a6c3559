import type { Drop } from '@/core/mod/dropSchema';
import { createTemplateGuard } from '@/core/mod/mechanic/isMechanic';
import { findMobRole } from '@/core/mod/mechanic/roleMob';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { Mod } from '@/core/mod/modSchema';

import type { CompileContext } from '../compileContext';
import { compileMob } from '../mob/compileMob';
import type { PackContent } from '../packContent';
import { compileBossMob } from './compileBossMob';
import { compileTraderMob } from './compileTraderMob';

/** Compiles `mob` with the shards that it drops and with its role as a boss or a trader, if it has one. */
export function compileMobWithMechanics(mob: Mob, context: CompileContext): PackContent {
    const { mod } = context;
    const mobWithShards = { ...mob, drops: [...mob.drops, ...listShardDrops(mob, mod)] };
    const role = findMobRole(mob.id, mod);
    if (!role) return compileMob(mobWithShards, context);

    return role.template === 'necromancer'
        ? compileBossMob(mobWithShards, role, context)
        : compileTraderMob(mobWithShards, role, context);
}

function listShardDrops(mob: Mob, mod: Mod): Drop[] {
    return mod.elements
        .filter(createTemplateGuard('shards'))
        .filter(({ sourceMob }) => sourceMob?.id === mob.id)
        .map((quest) => ({ item: quest.shard, minCount: 1, maxCount: 1, chancePercent: quest.dropChancePercent }));
}
