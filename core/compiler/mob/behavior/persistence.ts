import type { MobSettings } from '@/core/mod/mob/mobSchema';

import { hasSpawnRules } from '../buildSpawnRules';
import type { EntityFragment } from '../entityFragment';

/** Keeps `mob` from despawning, unless it spawns naturally: those would accumulate in the world without limit. */
export function buildPersistenceFragment(mob: MobSettings): EntityFragment {
    return hasSpawnRules(mob) ? {} : { components: { 'minecraft:persistent': {} } };
}
