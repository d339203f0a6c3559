/**
 * The icons of the items that only search finds share square pages, because each image costs bytecode. The pages are
 * small, because a phone decodes a whole page to show one icon, and one search's results are spread over many.
 */
export const ATLAS_COLUMN_COUNT = 6;
export const ATLAS_PAGE_CELL_COUNT = ATLAS_COLUMN_COUNT ** 2;

/** Locates the icon of the item at `itemIndex` of the atlas, whose pages fill row by row. */
export function getAtlasCell(itemIndex: number): { pageIndex: number; row: number; column: number } {
    const cellIndex = itemIndex % ATLAS_PAGE_CELL_COUNT;
    return {
        pageIndex: Math.floor(itemIndex / ATLAS_PAGE_CELL_COUNT),
        row: Math.floor(cellIndex / ATLAS_COLUMN_COUNT),
        column: cellIndex % ATLAS_COLUMN_COUNT,
    };
}
