import type { MobBaseId } from '@/core/catalog/mobs/mobBases';
import { createTexturedMob } from '@/core/mod/mob/createTexturedMob';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { EditContext } from '@/core/mod/modEdit';

export function createPaintedMob(baseId: MobBaseId, context: EditContext, overrides: Partial<Mob> = {}): Mob {
    return { ...createTexturedMob(baseId, context), ...overrides };
}
