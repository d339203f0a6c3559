import { getItemStackSize } from '@/core/mod/item/getItemStackSize';
import { createVanillaReference } from '@/core/mod/reference';

it.each([
    ['diamond_sword', 1],
    ['bow', 1],
    ['lava_bucket', 1],
    ['music_disc_cat', 1],
    ['bowl', 64],
    ['blaze_rod', 64],
    ['stick', 64],
])('stacks the vanilla item %s to %d', (itemName, expectedSize) => {
    expect(getItemStackSize(createVanillaReference(itemName), { elements: [] })).toBe(expectedSize);
});
