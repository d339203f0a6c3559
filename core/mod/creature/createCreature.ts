import { BODY_PLANS, type BodyPlanId } from '@/core/catalog/mobs/creaturePlans';
import { isMobBaseId, type MobBaseId } from '@/core/catalog/mobs/mobBases';
import { applyDefaultSkin, createMob, createMobFromArt } from '@/core/mod/mob/mobEdits';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { EditContext } from '@/core/mod/modEdit';

export type CreatureBaseId = BodyPlanId | MobBaseId;

/** A creature starts with its default skin, because the builder's edits carry paint along. */
export function createCreature(baseId: CreatureBaseId, context: EditContext): Mob {
    const mob = isMobBaseId(baseId)
        ? createMob(baseId, context)
        : createMobFromArt(BODY_PLANS[baseId], {
              id: context.generateId(),
              baseId,
              displayName: context.translate('category.creature'),
          });
    applyDefaultSkin(mob, context);
    return { ...mob, kind: 'creature' };
}
