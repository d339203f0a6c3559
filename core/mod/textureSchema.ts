import { z } from 'zod';

import type { Bitmap } from '@/core/paint/bitmap';

const MAX_TEXTURE_SIZE_PX = 1024;

export const textureSizeSchema = z.int().min(1).max(MAX_TEXTURE_SIZE_PX);
const hexColorSchema = z.string().regex(/^#[0-9a-f]{6}$/);

/**
 * Names one immutable PNG of the mod; every change to the pixels gets a new `id`. The other fields summarise
 * the pixels, so that neither Check nor the compiler has to decode the file.
 */
export const textureSchema = z.object({
    id: z.uuid(),
    width: textureSizeSchema,
    height: textureSizeSchema,
    opacity: z.enum(['opaque', 'partial', 'transparent']),
    primaryColor: hexColorSchema,
    secondaryColor: hexColorSchema,
});

export type Texture = z.infer<typeof textureSchema>;

export type TextureLoader = (texture: Texture) => Promise<Bitmap>;
