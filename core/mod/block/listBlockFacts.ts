import type { Translate } from '@/core/text/message';

import type { Block } from './blockSchema';

export function listBlockFacts({ lightLevel, recipe }: Block, translate: Translate): string[] {
    return [
        translate('category.block'),
        ...(lightLevel > 0 ? [translate('blockFact.glows')] : []),
        ...(recipe ? [translate('itemFact.hasRecipe')] : []),
    ];
}
