import { DEFAULT_ITEM_SPRITES } from '@/core/catalog/defaultTextures/defaultItemSprites';
import { COMMON_ITEM_ICONS } from '@/core/catalog/items/commonItemIcons';
import { renderItemIcon, type ItemIcon } from '@/core/catalog/items/itemIcon';
import { buildBaseModel } from '@/core/catalog/mobs/buildBaseModel';
import type { ModelArt } from '@/core/catalog/mobs/mobBase';
import { MOB_BASES } from '@/core/catalog/mobs/mobBases';
import { paintBaseSkin } from '@/core/catalog/mobs/paintBaseSkin';
import { HEART_SPRITE } from '@/core/catalog/sprites/interfaceSprites';
import { BOLT_SPRITE, FLAME_SPRITE, MOON_SPRITE } from '@/core/catalog/sprites/mechanicSprites';
import type { Sprite } from '@/core/catalog/sprites/sprite';
import type { Mechanic, MechanicTemplate } from '@/core/mod/mechanic/mechanicSchema';
import { renderModel } from '@/core/model/renderModel';
import { createBitmap, type Bitmap } from '@/core/paint/bitmap';
import { drawBitmap } from '@/core/paint/drawBitmap';

type Art = ModelArt | ItemIcon | Sprite;

/** A square picture. Its position and size are percentages of the thumbnail's size. */
type Layer = { art: Art; left: number; top: number; size: number };

const { sword, shard, staff, token } = DEFAULT_ITEM_SPRITES;

/** From back to front. */
const TEMPLATE_LAYERS: Record<MechanicTemplate, Layer[]> = {
    necromancer: [
        { art: MOB_BASES.skeleton, left: -12, top: 42, size: 54 },
        { art: MOB_BASES.skeleton, left: 58, top: 42, size: 54 },
        { art: MOB_BASES.necromancer, left: 0, top: 0, size: 100 },
    ],
    shards: [
        { art: shard.frostCrystal, left: 0, top: 55, size: 40 },
        { art: shard.fireGem, left: 60, top: 58, size: 40 },
        { art: shard.dragonShard, left: 15, top: 0, size: 75 },
    ],
    nightWaves: [
        { art: MOON_SPRITE, left: 0, top: 0, size: 35 },
        { art: MOB_BASES.skeleton, left: -8, top: 40, size: 56 },
        { art: MOB_BASES.creeper, left: 58, top: 44, size: 52 },
        { art: MOB_BASES.zombie, left: 10, top: 14, size: 86 },
    ],
    hunt: [
        { art: MOB_BASES.spider, left: 4, top: 18, size: 96 },
        { art: COMMON_ITEM_ICONS.bow, left: 0, top: 0, size: 45 },
    ],
    fireSword: [
        { art: FLAME_SPRITE, left: 6, top: 4, size: 35 },
        { art: FLAME_SPRITE, left: 62, top: 56, size: 35 },
        { art: sword.flameBlade, left: 8, top: 8, size: 85 },
    ],
    cursedBlade: [
        { art: MOB_BASES.ghost, left: -2, top: 0, size: 50 },
        { art: sword.cursedBlade, left: 12, top: 12, size: 85 },
    ],
    healingTotem: [
        { art: HEART_SPRITE, left: 0, top: 2, size: 25 },
        { art: HEART_SPRITE, left: 75, top: 70, size: 25 },
        { art: token.totem, left: 10, top: 10, size: 80 },
    ],
    trader: [
        { art: COMMON_ITEM_ICONS.emerald, left: 0, top: 50, size: 30 },
        { art: COMMON_ITEM_ICONS.diamond, left: 70, top: 24, size: 30 },
        { art: MOB_BASES.wanderingTrader, left: 0, top: 0, size: 100 },
    ],
    starterKit: [
        { art: COMMON_ITEM_ICONS.bread, left: 2, top: 8, size: 40 },
        { art: COMMON_ITEM_ICONS.iron_sword, left: 48, top: 0, size: 50 },
        { art: COMMON_ITEM_ICONS.chest, left: 17, top: 34, size: 66 },
    ],
    rule: [
        { art: BOLT_SPRITE, left: 55, top: 50, size: 45 },
        { art: staff.magicStaff, left: 2, top: 4, size: 85 },
    ],
};

export function renderMechanicThumbnail({ template }: Pick<Mechanic, 'template'>, sizePx: number): Bitmap {
    const convertToPixels = (percent: number) => Math.round((percent * sizePx) / 100);
    const thumbnail = createBitmap(sizePx, sizePx);
    for (const { art, left, top, size } of TEMPLATE_LAYERS[template]) {
        drawBitmap(thumbnail, renderArt(art, convertToPixels(size)), convertToPixels(left), convertToPixels(top));
    }
    return thumbnail;
}

function renderArt(art: Art, sizePx: number): Bitmap {
    if ('parts' in art) return renderModel(buildBaseModel(art).parts, paintBaseSkin(art), sizePx);
    return renderItemIcon('shape' in art ? art : { shape: 'flat', sprite: art }, sizePx);
}
