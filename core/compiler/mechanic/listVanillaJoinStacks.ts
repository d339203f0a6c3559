import { findVanillaMob } from '@/core/catalog/mobs/vanillaMobs';
import type { Mechanic } from '@/core/mod/mechanic/mechanicSchema';
import type { Trigger } from '@/core/mod/mechanic/ruleSchema';
import type { Reference } from '@/core/mod/reference';

import type { JoinStack } from '../packContent';

const SPAWN_EGG_COUNT = 16;

/** Lists the game's items that a player needs to try `mechanic`. The mod's own elements hand themselves out. */
export function listVanillaJoinStacks(mechanic: Mechanic): JoinStack[] {
    switch (mechanic.template) {
        case 'shards':
            return listSpawnEggStacks(mechanic.sourceMob);
        case 'hunt':
            return listSpawnEggStacks(mechanic.target);
        case 'nightWaves':
            return listItemStacks(mechanic.horn, 1);
        case 'fireSword':
        case 'cursedBlade':
        case 'healingTotem':
            return listItemStacks(mechanic.item, 1);
        case 'trader':
            return mechanic.trades[0].costs.flatMap(({ item, count }) => listItemStacks(item, count));
        case 'rule':
            return listTriggerStacks(mechanic.trigger);
        case 'necromancer':
        case 'starterKit':
            return [];
    }
}

function listTriggerStacks(trigger: Trigger): JoinStack[] {
    if (trigger.event === 'playerJoined') return [];
    return trigger.event === 'mobDefeated' ? listSpawnEggStacks(trigger.subject) : listItemStacks(trigger.subject, 1);
}

function listSpawnEggStacks(mob: Reference | null): JoinStack[] {
    const vanillaMob = mob && findVanillaMob(mob.id);
    return vanillaMob ? [{ itemId: vanillaMob.spawnEggId, count: SPAWN_EGG_COUNT }] : [];
}

function listItemStacks(item: Reference | null, count: number): JoinStack[] {
    return item?.source === 'vanilla' ? [{ itemId: item.id, count }] : [];
}
