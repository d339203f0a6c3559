import type { Texture } from '@/core/mod/textureSchema';

import type { Block } from './blockSchema';

export function listBlockTextures(block: Block): (Texture | null)[] {
    return [];
}
