import { MOB_BASES } from '@/core/catalog/mobs/mobBases';
import { findVanillaMob } from '@/core/catalog/mobs/vanillaMobs';
import { findElement } from '@/core/mod/elementEdits';
import type { Mod } from '@/core/mod/modSchema';
import type { Reference } from '@/core/mod/reference';
import type { Translate } from '@/core/text/message';

import { isMob } from './isMob';
import type { Mob } from './mobSchema';

/** Returns the mod's own mob that `reference` names, or undefined for a vanilla or deleted mob. */
export function findModMob(reference: Reference, mod: Mod): Mob | undefined {
    const element = findElement(mod, reference.id);
    return element && isMob(element) ? element : undefined;
}

export function getMobName(reference: Reference, mod: Mod, translate: Translate): string {
    const vanillaMob = findVanillaMob(reference.id);
    if (vanillaMob) return translate(`mob.${vanillaMob.baseId}.name`);
    return findModMob(reference, mod)?.displayName ?? translate('mobPicker.deletedMob');
}

/** Tells whether Peaceful difficulty may remove the mob. */
export function isHostileMob(reference: Reference, mod: Mod): boolean {
    const vanillaMob = findVanillaMob(reference.id);
    if (vanillaMob) return MOB_BASES[vanillaMob.baseId].categories.includes('monster');
    return findModMob(reference, mod)?.behavior === 'hostile';
}
