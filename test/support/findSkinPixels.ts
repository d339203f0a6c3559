import { findPngPixels } from './findPngPixels';
import { readAddon } from './readAddon';

/** The colour that Paint starts with. */
export const DEFAULT_PAINT_COLOR = '#e84141';

/** Lists the [x, y] of every texel of `hexColor` in the exported skin of the mob `mobName`. */
export function findSkinPixels(addon, mobName, hexColor = DEFAULT_PAINT_COLOR) {
    const { resourcePack } = readAddon(addon);
    const skinPath = resourcePack.findPath(new RegExp(`/entity/${mobName}\\.png$`));
    return findPngPixels(resourcePack.readBytes(skinPath), hexColor);
}
