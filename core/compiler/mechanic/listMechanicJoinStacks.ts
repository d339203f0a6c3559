import { findVanillaMob } from '@/core/catalog/mobs/vanillaMobs';
import type { Mechanic } from '@/core/mod/mechanic/mechanicSchema';
import type { Trigger } from '@/core/mod/mechanic/ruleSchema';
import type { Stack } from '@/core/mod/mechanic/stackSchema';
import type { Reference } from '@/core/mod/reference';

const VANILLA_SPAWN_EGG_COUNT = 16;

/** Lists the items that a player needs to try `mechanic`. The mod's own mobs hand out their eggs themselves. */
export function listMechanicJoinStacks(mechanic: Mechanic): Stack[] {
    switch (mechanic.template) {
        case 'shards':
            return listVanillaEggStacks(mechanic.sourceMob);
        case 'hunt':
            return listVanillaEggStacks(mechanic.target);
        case 'nightWaves':
            return mechanic.horn ? [{ item: mechanic.horn, count: 1 }] : [];
        case 'fireSword':
        case 'cursedBlade':
        case 'healingTotem':
            return [{ item: mechanic.item, count: 1 }];
        case 'trader':
            return mechanic.trades[0].costs;
        case 'rule':
            return listTriggerStacks(mechanic.trigger);
        case 'necromancer':
        case 'starterKit':
            return [];
    }
}

function listTriggerStacks(trigger: Trigger): Stack[] {
    if (trigger.event === 'playerJoined') return [];
    if (trigger.event === 'mobDefeated') return listVanillaEggStacks(trigger.subject);
    return [{ item: trigger.subject, count: 1 }];
}

function listVanillaEggStacks(mob: Reference | null): Stack[] {
    const vanillaMob = mob && findVanillaMob(mob.id);
    return vanillaMob
        ? [{ item: { source: 'vanilla', id: vanillaMob.spawnEggId }, count: VANILLA_SPAWN_EGG_COUNT }]
        : [];
}
