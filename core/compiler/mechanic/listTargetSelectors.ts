import { resolveActionTarget } from '@/core/mod/mechanic/actionTargets';
import type { ActionTarget, Rule } from '@/core/mod/mechanic/ruleSchema';
import { getVictimTag } from '@/pack-script/protocol';

const NAMES_OUTSIDE_MOB_FAMILY = ['cod', 'goat', 'panda', 'piglin_brute', 'pufferfish', 'salmon', 'tropicalfish'];
// An aggressive panda does have the family, and must not be selected twice.
const MOB_FILTERS = ['family=mob', ...NAMES_OUTSIDE_MOB_FAMILY.map((name) => `type=minecraft:${name},family=!mob`)];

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
