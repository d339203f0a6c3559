import { calculateInflations } from '@/core/model/inflation';

import { createTestPart } from './createTestPart';

it('gives coincident boxes different inflations', () => {
    expect(calculateInflations([createTestPart(), createTestPart(), createTestPart()])).toEqual([0, 0.02, 0.04]);
});

it('does not inflate coplanar boxes that are apart', () => {
    expect(calculateInflations([createTestPart(), createTestPart({ origin: [10, 0, -4] })])).toEqual([0, 0]);
});

it('does not inflate overlapping boxes without a coplanar face', () => {
    expect(calculateInflations([createTestPart(), createTestPart({ origin: [-3, 1, -3] })])).toEqual([0, 0]);
});
