import type { MobBaseId } from '@/core/catalog/mobs/mobBases';
import { applyDefaultSkin, createMob } from '@/core/mod/mob/mobEdits';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { EditContext } from '@/core/mod/modEdit';

export function createPaintedMob(baseId: MobBaseId, context: EditContext, overrides: Partial<Mob> = {}): Mob {
    const mob = createMob(baseId, context);
    applyDefaultSkin(mob, context);
    return { ...mob, ...overrides };
}
