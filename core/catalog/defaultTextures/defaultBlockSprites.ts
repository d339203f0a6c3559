import type { BlockSprites } from './blockSprites';
import { BRICKS_BLOCK, GLASS_BLOCK, LAMP_BLOCK, METAL_BLOCK, PLANKS_BLOCK } from './buildingBlockSprites';
import { CANDY_BLOCK, LUCKY_BLOCK, RAINBOW_BLOCK } from './fantasyBlockSprites';
import { CLOUD_BLOCK, CRYSTAL_BLOCK, GRASS_BLOCK, LAVA_BLOCK, LOG_BLOCK, ORE_BLOCK } from './natureBlockSprites';

export const DEFAULT_BLOCK_SPRITES = {
    ore: ORE_BLOCK,
    bricks: BRICKS_BLOCK,
    planks: PLANKS_BLOCK,
    crystal: CRYSTAL_BLOCK,
    glass: GLASS_BLOCK,
    metal: METAL_BLOCK,
    lava: LAVA_BLOCK,
    candy: CANDY_BLOCK,
    grass: GRASS_BLOCK,
    log: LOG_BLOCK,
    lucky: LUCKY_BLOCK,
    lamp: LAMP_BLOCK,
    cloud: CLOUD_BLOCK,
    rainbow: RAINBOW_BLOCK,
} satisfies Record<string, BlockSprites>;

export type BlockSpriteId = keyof typeof DEFAULT_BLOCK_SPRITES;

export const BLOCK_SPRITE_IDS = Object.keys(DEFAULT_BLOCK_SPRITES).filter(isBlockSpriteId);

function isBlockSpriteId(id: string): id is BlockSpriteId {
    return Object.hasOwn(DEFAULT_BLOCK_SPRITES, id);
}

/** A `spriteId` that this version of the app lacks, as a restored backup can hold, gives the first id. */
export function resolveBlockSpriteId(spriteId: string): BlockSpriteId {
    return isBlockSpriteId(spriteId) ? spriteId : BLOCK_SPRITE_IDS[0];
}

export function getBlockSprites(spriteId: string): BlockSprites {
    return DEFAULT_BLOCK_SPRITES[resolveBlockSpriteId(spriteId)];
}
