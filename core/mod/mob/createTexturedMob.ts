import type { MobBaseId } from '@/core/catalog/mobs/mobBases';
import { recolorBitmap, type RecolorPreset } from '@/core/paint/recolor';

import { createDefaultSkin } from './createDefaultSkin';
import { createMob } from './mobEdits';
import type { Mob } from './mobSchema';
import type { EditContext } from '../modEdit';

/** Creates a mob with its default skin, in the colours of `preset` if one is given. */
export function createTexturedMob(baseId: MobBaseId, context: EditContext, preset?: RecolorPreset): Mob {
    const mob = createMob(baseId, context);
    const defaultSkin = createDefaultSkin(mob);
    return { ...mob, skin: context.addTexture(preset ? recolorBitmap(defaultSkin, preset) : defaultSkin) };
}
