import type { Edit } from '@/core/mod/modEdit';
import type { Mod } from '@/core/mod/modSchema';
import type { Texture } from '@/core/mod/textureSchema';

import { createError, createWarning } from './createProblem';
import type { ElementProblem } from './problem';

/** Reports a texture of an item or a block that is missing or fully transparent. */
export function checkTexture(texture: Texture | null, field: string, applyDefault: Edit<Mod>): ElementProblem[] {
    if (texture !== null && texture.opacity !== 'transparent') return [];
    const problem =
        texture === null ? createError('missingTexture', field) : createWarning('transparentTexture', field);
    return [{ ...problem, fix: { labelId: 'common.useDefaultTexture', edit: applyDefault } }];
}
