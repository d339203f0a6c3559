import { mapValues } from 'es-toolkit';

import type { BlockSprites } from '@/core/catalog/defaultTextures/blockSprites';
import { DEFAULT_BLOCK_SPRITES } from '@/core/catalog/defaultTextures/defaultBlockSprites';
import { getItemSprite, listItemSpriteIds, type ArmorSetId } from '@/core/catalog/defaultTextures/itemSpriteIds';
import { renderItemIcon } from '@/core/catalog/items/itemIcon';
import { PLAYER_FIGURE } from '@/core/catalog/items/playerFigure';
import { buildBaseModel } from '@/core/catalog/mobs/buildBaseModel';
import { paintBaseSkin } from '@/core/catalog/mobs/paintBaseSkin';
import { listWornQuads } from '@/core/mod/item/armorModel';
import { createWornBitmap } from '@/core/mod/item/createWornBitmap';
import { ARMOR_TYPES, ITEM_TYPES } from '@/core/mod/item/itemSchema';
import { THREE_QUARTER_VIEW } from '@/core/model/presentation';
import { listPosedQuads, type Quad } from '@/core/model/quads';
import { renderQuads } from '@/core/model/renderModel';
import { createBitmap, type Bitmap } from '@/core/paint/bitmap';
import { drawBitmap } from '@/core/paint/drawBitmap';

import { createImageSet, type GeneratedFile } from './generatedFile';
import { createItemAtlasFiles } from './itemAtlasFiles';
import { renderSquareSprite, renderSupersampled } from './renderArt';

type Mesh = { quads: Quad[]; texture: Bitmap };

const IMAGE_SIZE_PX = 256;
const ATLAS_CELL_SIZE_PX = 64;

export function createItemFiles(): GeneratedFile[] {
    const spriteEntries = ITEM_TYPES.flatMap((itemType) =>
        listItemSpriteIds(itemType).map(
            (spriteId) =>
                [
                    `${itemType}_${spriteId}`,
                    renderSquareSprite(getItemSprite(itemType, spriteId), IMAGE_SIZE_PX),
                ] as const,
        ),
    );
    const armorEntries = listItemSpriteIds('helmet').map((setId) => [setId, renderArmorSet(setId)] as const);
    return [
        ...createItemAtlasFiles(),
        ...createImageSet('sprite', Object.fromEntries(spriteEntries)),
        ...createImageSet('armor', Object.fromEntries(armorEntries)),
        ...createImageSet('block', mapValues(DEFAULT_BLOCK_SPRITES, renderBlock)),
    ];
}

function renderBlock({ side, top = side }: BlockSprites): Bitmap {
    return renderItemIcon({ shape: 'cube', top, side }, IMAGE_SIZE_PX);
}

function renderArmorSet(spriteId: ArmorSetId): Bitmap {
    const { quads, texture } = mergeMeshes([
        { quads: listPosedQuads(buildBaseModel(PLAYER_FIGURE).parts), texture: paintBaseSkin(PLAYER_FIGURE) },
        ...ARMOR_TYPES.map((itemType) => ({
            quads: listWornQuads(itemType),
            texture: createWornBitmap({ itemType, spriteId, texture: null }),
        })),
    ]);
    return renderSupersampled(IMAGE_SIZE_PX, (sizePx) => renderQuads(quads, texture, sizePx, THREE_QUARTER_VIEW));
}

/** Stacks the textures in one atlas, because `renderQuads` takes a single texture. */
function mergeMeshes(meshes: Mesh[]): Mesh {
    const atlas = createBitmap(ATLAS_CELL_SIZE_PX, ATLAS_CELL_SIZE_PX * meshes.length);
    const atlasQuads = meshes.flatMap(({ quads, texture }, index) => {
        const top = index * ATLAS_CELL_SIZE_PX;
        drawBitmap(atlas, texture, 0, top);
        return quads.map(({ face, corners }) => ({
            face: { ...face, rect: { ...face.rect, y: face.rect.y + top } },
            corners,
        }));
    });
    return { quads: atlasQuads, texture: atlas };
}
