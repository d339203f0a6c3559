import { attempt } from 'es-toolkit/util/attempt';

import type { Texture } from '@/core/mod/textureSchema';
import { readPngChunks } from '@/core/paint/pngChunks';
import { readPngHeader } from '@/core/paint/pngHeader';

export type TextureFault = 'damagedTexture' | 'wrongTextureSize';

/** Checks, without decoding pixels, that `png` is complete and has the dimensions that `texture` declares. */
export function findTextureFault(png: Uint8Array, texture: Texture): TextureFault | null {
    const [, header] = attempt(() => readPngHeader(png));
    const [, chunks] = attempt(() => readPngChunks(png));
    if (!header || !chunks?.some(({ type }) => type === 'IDAT')) return 'damagedTexture';
    return header.width === texture.width && header.height === texture.height ? null : 'wrongTextureSize';
}
