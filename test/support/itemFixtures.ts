import { listItemSpriteIds } from '@/core/catalog/defaultTextures/itemSpriteIds';
import { createTexturedBlock } from '@/core/mod/block/blockEdits';
import { createTexturedItem } from '@/core/mod/item/itemEdits';

import { buildSampleAddon, createTestSample } from './testSample';

/** Creates a textured item that is named after its type, so a sword is `test_000000:sword`. */
export function createTestItem(itemType, context, overrides = {}) {
    return {
        ...createTexturedItem(itemType, listItemSpriteIds(itemType)[0], context),
        displayName: itemType,
        ...overrides,
    };
}

export function createItemSample(itemType, overrides = {}) {
    return createTestSample((context) => [createTestItem(itemType, context, overrides)]);
}

/** The sample's block is `test_000000:block`. */
export function createBlockSample(spriteId, overrides = {}) {
    return createTestSample((context) => [
        { ...createTexturedBlock(spriteId, context), displayName: 'block', ...overrides },
    ]);
}

export function buildItemAddon(itemType, overrides = {}) {
    return buildSampleAddon(createItemSample(itemType, overrides));
}

export function buildBlockAddon(spriteId, overrides = {}) {
    return buildSampleAddon(createBlockSample(spriteId, overrides));
}
