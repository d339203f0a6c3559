import type { Model } from '@/core/model/modelSchema';
import type { Bitmap } from '@/core/paint/bitmap';

import type { Edit } from './modEdit';
import type { Mod } from './modSchema';
import type { Texture, TextureLoader } from './textureSchema';

/** Everything that Paint needs to know about one texture of a mod. */
export type PaintTarget = {
    /** Null until the user paints it. */
    texture: Texture | null;
    /** The model that the texture covers, or null for a flat picture. */
    model: Model | null;
    /** False where the game treats each texel as opaque or as a hole. */
    allowsPartialAlpha: boolean;
    createDefaultBitmap: (loadTexture: TextureLoader) => Bitmap | Promise<Bitmap>;
    /** Returns the edit that stores `texture` in the target's field. */
    createTextureEdit: (texture: Texture) => Edit<Mod>;
};
