import { mapValues } from 'es-toolkit';

import { DEFAULT_BLOCK_SPRITES } from '@/core/catalog/defaultTextures/defaultBlockSprites';
import { DEFAULT_ITEM_SPRITES } from '@/core/catalog/defaultTextures/defaultItemSprites';
import { COMMON_ITEM_ICONS } from '@/core/catalog/items/commonItemIcons';
import { renderItemIcon } from '@/core/catalog/items/itemIcon';
import { MOB_BASES } from '@/core/catalog/mobs/mobBases';
import { HEART_SPRITE, LOGO_SPRITE } from '@/core/catalog/sprites/interfaceSprites';

import { createAppIcons } from './appIcons';
import { createCreatureFiles } from './creatureFiles';
import { createExampleFiles } from './exampleFiles';
import { createImageSet, type GeneratedFile } from './generatedFile';
import { createItemFiles } from './itemFiles';
import { createLicenseFile } from './licenseFile';
import { createMechanicFiles } from './mechanicFiles';
import { createPackScriptModule } from './packScriptModule';
import { renderModelArt, renderSquareSprite } from './renderArt';
import { createStructureFiles } from './structureFiles';
import { createVanillaNamesModule } from './vanillaNamesModule';

const MOB_IMAGE_SIZE_PX = 320;
const ITEM_IMAGE_SIZE_PX = 144;
const TILE_IMAGE_SIZE_PX = 288;
const LOGO_IMAGE_SIZE_PX = 80;

export async function listGeneratedFiles(): Promise<GeneratedFile[]> {
    const mobBitmaps = mapValues(MOB_BASES, (base) => renderModelArt(base, MOB_IMAGE_SIZE_PX));
    const itemBitmaps = mapValues(COMMON_ITEM_ICONS, (icon) => renderItemIcon(icon, ITEM_IMAGE_SIZE_PX));
    const oreSprite = DEFAULT_BLOCK_SPRITES.ore.side;
    return [
        createLicenseFile(),
        createPackScriptModule(),
        createVanillaNamesModule(),
        ...createAppIcons(),
        ...createCreatureFiles(),
        ...(await createExampleFiles()),
        ...createItemFiles(),
        ...createMechanicFiles(),
        ...(await createStructureFiles()),
        ...createImageSet('mob', mobBitmaps),
        ...createImageSet('item', itemBitmaps),
        ...createImageSet('interface', {
            logo: renderSquareSprite(LOGO_SPRITE, LOGO_IMAGE_SIZE_PX),
            heart: renderSquareSprite(HEART_SPRITE, ITEM_IMAGE_SIZE_PX),
            sword: renderSquareSprite(DEFAULT_ITEM_SPRITES.sword.flameBlade, TILE_IMAGE_SIZE_PX),
            chestplate: renderSquareSprite(DEFAULT_ITEM_SPRITES.chestplate.ice, TILE_IMAGE_SIZE_PX),
            shard: renderSquareSprite(DEFAULT_ITEM_SPRITES.shard.dragonShard, TILE_IMAGE_SIZE_PX),
            burger: renderSquareSprite(DEFAULT_ITEM_SPRITES.food.burger, TILE_IMAGE_SIZE_PX),
            ore: renderItemIcon({ shape: 'cube', top: oreSprite, side: oreSprite }, TILE_IMAGE_SIZE_PX),
        }),
    ];
}
