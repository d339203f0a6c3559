import { insertElement } from '@/core/mod/elementEdits';
import { applyDefaultSkin, createMob } from '@/core/mod/mob/mobEdits';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { EditContext } from '@/core/mod/modEdit';
import type { Mod } from '@/core/mod/modSchema';
import { createElementReference } from '@/core/mod/reference';

import { createTemplateGuard } from './isMechanic';
import type { MechanicOf } from './mechanicSchema';

/** A mechanic that turns one of the mod's mobs into a boss or a trader, by rewriting its entity file. */
export type MobRole = MechanicOf<'necromancer' | 'trader'>;

const BOSS_HEALTH_HEARTS = 100;

const isMobRole = createTemplateGuard('necromancer', 'trader');

/** Returns the first role of the mob `mobId`. Check reports any further one. */
export function findMobRole(mobId: string, mod: Mod): MobRole | undefined {
    return mod.elements.filter(isMobRole).find(({ mob }) => mob.id === mobId);
}

export function createRoleMob(template: MobRole['template'], context: EditContext): Mob {
    const mob =
        template === 'necromancer'
            ? { ...createMob('necromancer', context), healthHearts: BOSS_HEALTH_HEARTS }
            : createMob('wanderingTrader', context);
    applyDefaultSkin(mob, context);
    return { ...mob, displayName: context.translate(`mechanic.${template}.defaultMobName`) };
}

/** Adds a new default mob to `mod` and gives it the role `roleId`. */
export function addRoleMob(mod: Mod, roleId: string, context: EditContext): void {
    const role = mod.elements.filter(isMobRole).find(({ id }) => id === roleId);
    if (!role) return;

    const mob = createRoleMob(role.template, context);
    insertElement(mod, mob);
    role.mob = createElementReference(mob.id);
}
