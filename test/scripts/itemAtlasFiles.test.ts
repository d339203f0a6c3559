import { readFileSync } from 'node:fs';

import { createFamilyIcon } from '@/core/catalog/items/families/familyIcons';
import { getAtlasCell } from '@/core/catalog/items/itemAtlas';
import { renderItemIcon } from '@/core/catalog/items/itemIcon';
import { SEARCH_ONLY_ITEM_IDS } from '@/core/catalog/items/vanillaItems';
import { cropBitmap } from '@/core/paint/bitmap';
import { decodePng } from '@/core/paint/png';

function readPage(pageIndex) {
    return decodePng(readFileSync(`assets/generated/atlas/page${String(pageIndex).padStart(2, '0')}.png`));
}

it.each(['acacia_boat', 'lime_dye', 'zombie_head'])('draws %s in the cell that the app shows for it', (itemName) => {
    const { pageIndex, row, column } = getAtlasCell(SEARCH_ONLY_ITEM_IDS.indexOf(`minecraft:${itemName}`));

    const icon = cropBitmap(readPage(pageIndex), { x: column * 84 + 2, y: row * 84 + 2, width: 80, height: 80 });

    expect(icon).toEqual(renderItemIcon(createFamilyIcon(itemName), 80));
});

it('keeps a decoded page within 1 MiB', () => {
    expect(readPage(0).pixels.byteLength).toBeLessThanOrEqual(1_048_576);
});
