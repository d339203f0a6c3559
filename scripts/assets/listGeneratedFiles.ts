import { mapValues } from 'es-toolkit';

import { DEFAULT_ITEM_SPRITES } from '@/core/catalog/defaultTextures/defaultItemSprites';
import { COMMON_ITEM_ICONS } from '@/core/catalog/items/commonItemIcons';
import { renderItemIcon } from '@/core/catalog/items/itemIcon';
import { MOB_BASES } from '@/core/catalog/mobs/mobBases';
import { HEART_SPRITE, LOGO_SPRITE } from '@/core/catalog/sprites/interfaceSprites';

import { createAppIcons } from './appIcons';
import { createImageSet, type GeneratedFile } from './generatedFile';
import { renderModelArt, renderSquareSprite } from './renderArt';

const MOB_IMAGE_SIZE_PX = 320;
const ITEM_IMAGE_SIZE_PX = 144;
const LOGO_IMAGE_SIZE_PX = 80;

export function listGeneratedFiles(): GeneratedFile[] {
    const mobBitmaps = mapValues(MOB_BASES, (base) => renderModelArt(base, MOB_IMAGE_SIZE_PX));
    const itemBitmaps = mapValues(COMMON_ITEM_ICONS, (icon) => renderItemIcon(icon, ITEM_IMAGE_SIZE_PX));
    return [
        ...createAppIcons(),
        ...createImageSet('mob', mobBitmaps),
        ...createImageSet('item', itemBitmaps),
        ...createImageSet('interface', {
            logo: renderSquareSprite(LOGO_SPRITE, LOGO_IMAGE_SIZE_PX),
            heart: renderSquareSprite(HEART_SPRITE, ITEM_IMAGE_SIZE_PX),
            sword: renderSquareSprite(DEFAULT_ITEM_SPRITES.sword.flameBlade, ITEM_IMAGE_SIZE_PX),
        }),
    ];
}
