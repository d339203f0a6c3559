import { findElement } from '@/core/mod/elementEdits';
import { findPaintTarget } from '@/core/mod/findPaintTarget';
import type { Mod } from '@/core/mod/modSchema';
import type { PaintTarget } from '@/core/mod/paintTarget';
import { renderModIcon } from '@/core/thumbnail/modIcon';

/** Returns the texture in `field` of an element, or the pack icon if `elementId` is undefined. */
export function resolvePaintTarget(mod: Mod, elementId?: string, field = ''): PaintTarget | undefined {
    if (elementId === undefined) return getIconPaintTarget(mod);
    const element = findElement(mod, elementId);
    return element && findPaintTarget(element, field);
}

function getIconPaintTarget(mod: Mod): PaintTarget {
    return {
        texture: mod.icon,
        model: null,
        allowsPartialAlpha: true,
        createDefaultBitmap: (loadTexture) => renderModIcon({ ...mod, icon: null }, loadTexture),
        createTextureEdit: (texture) => (draft) => (draft.icon = texture),
    };
}
