import { getAtlasCell } from '@/core/catalog/items/itemAtlas';

it.each([
    [0, { pageIndex: 0, row: 0, column: 0 }],
    [35, { pageIndex: 0, row: 5, column: 5 }],
    [44, { pageIndex: 1, row: 1, column: 2 }],
])('puts item %i at %j', (itemIndex, expectedCell) => {
    expect(getAtlasCell(itemIndex)).toEqual(expectedCell);
});
