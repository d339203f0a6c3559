import { AXE_SPRITES } from './axeSprites';
import { BOOTS_SPRITES } from './bootsSprites';
import { CHESTPLATE_SPRITES } from './chestplateSprites';
import { FOOD_SPRITES } from './foodSprites';
import { HELMET_SPRITES } from './helmetSprites';
import { LEGGINGS_SPRITES } from './leggingsSprites';
import { PICKAXE_SPRITES } from './pickaxeSprites';
import { SHARD_SPRITES } from './shardSprites';
import { SHIELD_SPRITES } from './shieldSprites';
import { SHOVEL_SPRITES } from './shovelSprites';
import { STAFF_SPRITES } from './staffSprites';
import { SWORD_SPRITES } from './swordSprites';
import { TOKEN_SPRITES } from './tokenSprites';

/** The 16×16 default textures by item type and sprite id. The four armour types share their ids, one per set. */
export const DEFAULT_ITEM_SPRITES = {
    sword: SWORD_SPRITES,
    axe: AXE_SPRITES,
    pickaxe: PICKAXE_SPRITES,
    shovel: SHOVEL_SPRITES,
    shield: SHIELD_SPRITES,
    helmet: HELMET_SPRITES,
    chestplate: CHESTPLATE_SPRITES,
    leggings: LEGGINGS_SPRITES,
    boots: BOOTS_SPRITES,
    shard: SHARD_SPRITES,
    staff: STAFF_SPRITES,
    token: TOKEN_SPRITES,
    food: FOOD_SPRITES,
};
