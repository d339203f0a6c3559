import type { ActionTarget, Rule, Trigger } from './ruleSchema';

/** Only a hit has a victim. Under any other trigger, an action aimed at the victim reaches the nearby mobs. */
export function resolveActionTarget(target: ActionTarget, { event }: Trigger): ActionTarget {
    return target === 'hitMob' && event !== 'mobHit' ? 'nearbyMobs' : target;
}

/** Tells whether any action depends on the rule's `radiusBlocks`. */
export function hasNearbyTarget({ actions, trigger }: Rule): boolean {
    const targets = actions.flatMap((action) =>
        'target' in action ? resolveActionTarget(action.target, trigger) : [],
    );
    return targets.includes('nearbyPlayers') || targets.includes('nearbyMobs');
}
