import { chunk } from 'es-toolkit';

import { findCommonItemName } from '@/core/catalog/items/commonItems';
import { createFamilyIcon } from '@/core/catalog/items/families/familyIcons';
import { ATLAS_COLUMN_COUNT, ATLAS_PAGE_CELL_COUNT, getAtlasCell } from '@/core/catalog/items/itemAtlas';
import { renderItemIcon } from '@/core/catalog/items/itemIcon';
import { createBitmap, type Bitmap } from '@/core/paint/bitmap';
import { drawBitmap } from '@/core/paint/drawBitmap';

import { createImageSet, type GeneratedFile } from './generatedFile';
import { listObtainableItemNames } from './vanillaNamesModule';

const ICON_SIZE_PX = 80;
// Keeps a scaled icon from sampling its neighbours.
const PADDING_PX = 2;
const CELL_SIZE_PX = ICON_SIZE_PX + 2 * PADDING_PX;

/** The icons are in the order of `SEARCH_ONLY_ITEM_IDS`. */
export function createItemAtlasFiles(): GeneratedFile[] {
    const itemNames = listObtainableItemNames().filter((name) => !findCommonItemName(`minecraft:${name}`));
    const pages = chunk(itemNames, ATLAS_PAGE_CELL_COUNT).map(
        (names, index) => [`page${String(index).padStart(2, '0')}`, renderPage(names)] as const,
    );
    return createImageSet('atlas', Object.fromEntries(pages));
}

function renderPage(itemNames: string[]): Bitmap {
    const page = createBitmap(ATLAS_COLUMN_COUNT * CELL_SIZE_PX, ATLAS_COLUMN_COUNT * CELL_SIZE_PX);
    itemNames.forEach((itemName, index) => {
        const { row, column } = getAtlasCell(index);
        const icon = renderItemIcon(createFamilyIcon(itemName), ICON_SIZE_PX);
        drawBitmap(page, icon, column * CELL_SIZE_PX + PADDING_PX, row * CELL_SIZE_PX + PADDING_PX);
    });
    return page;
}
