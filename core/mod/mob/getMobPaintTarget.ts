import { createElementEdit } from '@/core/mod/elementEdits';
import type { PaintTarget } from '@/core/mod/paintTarget';

import { createDefaultSkin } from './createDefaultSkin';
import { isMob } from './isMob';
import type { Mob } from './mobSchema';

export function getMobPaintTarget(mob: Mob): PaintTarget {
    return {
        texture: mob.skin,
        model: mob.model,
        allowsPartialAlpha: false,
        createDefaultBitmap: () => createDefaultSkin(mob),
        createTextureEdit: (texture) => createElementEdit(mob.id, isMob, (draft) => (draft.skin = texture)),
    };
}
