import { applyDefaultBlockTextures } from '@/core/mod/block/blockEdits';
import type { Block } from '@/core/mod/block/blockSchema';
import { getFaceField } from '@/core/mod/block/blockTextures';
import { isBlock } from '@/core/mod/block/isBlock';
import { createElementEdit } from '@/core/mod/elementEdits';
import type { Mod } from '@/core/mod/modSchema';

import { checkDrops } from './checkDrops';
import { checkRecipe } from './checkRecipe';
import { checkTexture } from './checkTexture';
import type { ElementProblem } from './problem';

export function checkBlock(block: Block, mod: Mod): ElementProblem[] {
    const applyDefault = createElementEdit(block.id, isBlock, applyDefaultBlockTextures);
    return [
        ...checkTexture(block.textures.side, getFaceField('side'), applyDefault),
        ...(block.dropsItself ? [] : checkDrops(block)),
        ...checkRecipe(block, mod),
    ];
}
