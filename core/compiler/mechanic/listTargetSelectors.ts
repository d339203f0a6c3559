import { resolveActionTarget } from '@/core/mod/mechanic/actionTargets';
import type { ActionTarget, Rule } from '@/core/mod/mechanic/ruleSchema';
import { getVictimTag, TYPE_IDS_OUTSIDE_MOB_FAMILY } from '@/pack-script/protocol';

// `family=!mob` keeps an aggressive panda from being selected twice.
const MOB_FILTERS = ['family=mob', ...TYPE_IDS_OUTSIDE_MOB_FAMILY.map((typeId) => `type=${typeId},family=!mob`)];

/** Returns disjoint selectors that together match `target` when they run at the player. */
export function listTargetSelectors(
    target: ActionTarget,
    { trigger, radiusBlocks }: Rule,
    namespace: string,
): string[] {
    switch (resolveActionTarget(target, trigger)) {
        case 'player':
            return ['@s'];
        case 'hitMob':
            return [`@e[tag=${getVictimTag(namespace)}]`];
        case 'nearbyPlayers':
            return [`@e[type=player,r=${radiusBlocks}]`];
        case 'nearbyMobs':
            return MOB_FILTERS.map((filter) => `@e[${filter},r=${radiusBlocks}]`);
    }
}
