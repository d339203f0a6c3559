import type { Sprite } from '../sprites/sprite';

/** The tiling 16×16 textures of one block. An omitted `top` or `bottom` is the same as `side`. */
export type BlockSprites = { top?: Sprite; side: Sprite; bottom?: Sprite };
