import { isMobBaseId, MOB_BASES } from '@/core/catalog/mobs/mobBases';
import { paintBaseSkin } from '@/core/catalog/mobs/paintBaseSkin';
import type { Bitmap } from '@/core/paint/bitmap';

import type { Mob } from './mobSchema';

export function createDefaultSkin({ baseId }: Pick<Mob, 'baseId' | 'model'>): Bitmap {
    if (!isMobBaseId(baseId)) throw new Error(`baseId must name a mob base, got ${baseId}`);
    return paintBaseSkin(MOB_BASES[baseId]);
}
