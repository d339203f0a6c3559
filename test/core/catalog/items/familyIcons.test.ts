import { createFamilyIcon } from '@/core/catalog/items/families/familyIcons';

it.each([
    ['golden_axe', '#fac42e'],
    ['light_blue_dye', '#4fb4e8'],
    ['waxed_oxidized_copper_door', '#4fb096'],
])('gives %s the main colour %s', (itemName, expectedHex) => {
    expect(createFamilyIcon(itemName).sprite.legend.m).toBe(expectedHex);
});

it('draws a slab as half a block', () => {
    expect(createFamilyIcon('oak_slab').boxes).toEqual([{ origin: [0, 0, 0], size: [16, 8, 16] }]);
});

it('rejects a name of no known family', () => {
    expect(() => createFamilyIcon('gizmo')).toThrow('itemName must match an icon rule, got gizmo');
});
