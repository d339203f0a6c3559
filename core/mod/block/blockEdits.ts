import {
    getBlockSprites,
    resolveBlockSpriteId,
    type BlockSpriteId,
} from '@/core/catalog/defaultTextures/defaultBlockSprites';
import { renderSprite } from '@/core/catalog/sprites/sprite';
import type { EditContext } from '@/core/mod/modEdit';

import type { Block, BlockSettings } from './blockSchema';

const DEFAULT_SETTINGS: Record<BlockSpriteId, BlockSettings> = {
    ore: { hardness: 3, preferredTool: 'pickaxe', lightLevel: 0, sound: 'stone' },
    bricks: { hardness: 1.5, preferredTool: 'pickaxe', lightLevel: 0, sound: 'stone' },
    planks: { hardness: 2, preferredTool: 'axe', lightLevel: 0, sound: 'wood' },
    crystal: { hardness: 1.5, preferredTool: 'pickaxe', lightLevel: 7, sound: 'amethyst_block' },
    glass: { hardness: 0.3, preferredTool: 'pickaxe', lightLevel: 0, sound: 'glass' },
    metal: { hardness: 5, preferredTool: 'pickaxe', lightLevel: 0, sound: 'metal' },
    lava: { hardness: 1.5, preferredTool: 'pickaxe', lightLevel: 12, sound: 'stone' },
    candy: { hardness: 0.5, preferredTool: 'axe', lightLevel: 0, sound: 'slime' },
    grass: { hardness: 0.6, preferredTool: 'shovel', lightLevel: 0, sound: 'grass' },
    log: { hardness: 2, preferredTool: 'axe', lightLevel: 0, sound: 'wood' },
    lucky: { hardness: 0.5, preferredTool: 'pickaxe', lightLevel: 3, sound: 'metal' },
    lamp: { hardness: 0.3, preferredTool: 'pickaxe', lightLevel: 15, sound: 'glass' },
    cloud: { hardness: 0.2, preferredTool: 'shovel', lightLevel: 0, sound: 'cloth' },
    rainbow: { hardness: 0.8, preferredTool: 'pickaxe', lightLevel: 7, sound: 'amethyst_block' },
};

/** Creates a block that has no textures yet. */
export function createBlock(spriteId: BlockSpriteId, { generateId, translate }: EditContext): Block {
    return {
        ...DEFAULT_SETTINGS[spriteId],
        id: generateId(),
        kind: 'block',
        displayName: translate(`blockSprite.${spriteId}`),
        exportedName: null,
        spriteId,
        hasSeparateFaces: hasTopSprite(spriteId),
        textures: { top: null, side: null, bottom: null },
        dropsItself: true,
        drops: [],
        recipe: null,
    };
}

/** Replaces the side texture with the default one. A top or bottom texture that the block already has is kept. */
export function applyDefaultBlockTextures({ spriteId, textures }: Block, { addTexture }: EditContext): void {
    const { top, side, bottom } = getBlockSprites(spriteId);
    textures.side = addTexture(renderSprite(side));
    if (top) textures.top ??= addTexture(renderSprite(top));
    if (bottom) textures.bottom ??= addTexture(renderSprite(bottom));
}

/** Creates a block with its default textures, which is ready for export. */
export function createTexturedBlock(spriteId: BlockSpriteId, context: EditContext): Block {
    const block = createBlock(spriteId, context);
    applyDefaultBlockTextures(block, context);
    return block;
}

/** Replaces all textures with other default ones. A name that the user has not changed follows them. */
export function changeBlockSprite(block: Block, spriteId: BlockSpriteId, context: EditContext): void {
    const defaultName = context.translate(`blockSprite.${resolveBlockSpriteId(block.spriteId)}`);
    if (block.displayName === defaultName) block.displayName = context.translate(`blockSprite.${spriteId}`);
    block.spriteId = spriteId;
    block.hasSeparateFaces = hasTopSprite(spriteId);
    block.textures = { top: null, side: null, bottom: null };
    applyDefaultBlockTextures(block, context);
}

function hasTopSprite(spriteId: BlockSpriteId): boolean {
    return getBlockSprites(spriteId).top !== undefined;
}
