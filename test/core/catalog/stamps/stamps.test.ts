import { getStampBitmap, listStampIds, STAMP_CATEGORIES } from '@/core/catalog/stamps/stamps';

const STAMP_IDS = STAMP_CATEGORIES.flatMap(listStampIds);

it('has 46 stamps with distinct ids', () => {
    expect(new Set(STAMP_IDS).size).toBe(46);
});

it.each(STAMP_IDS)('%s fits an 8×8 face', (stampId) => {
    const { width, height } = getStampBitmap(stampId);

    expect(Math.max(width, height)).toBeLessThanOrEqual(8);
});
