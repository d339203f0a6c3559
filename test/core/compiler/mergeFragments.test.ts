import { mergeFragments } from '@/core/compiler/mergeFragments';

it.each([
    ['a later scalar replaces an earlier one', [{ value: 1 }, { value: 2 }], { value: 2 }],
    ['undefined replaces nothing', [{ value: 1 }, { value: undefined }], { value: 1 }],
    ['arrays are concatenated', [{ family: ['a'] }, { family: ['b'] }, { family: ['c'] }], { family: ['a', 'b', 'c'] }],
    ['nested objects are merged', [{ box: { width: 1 } }, { box: { height: 2 } }], { box: { width: 1, height: 2 } }],
])('%s', (_, fragments, expected) => {
    expect(mergeFragments(fragments)).toEqual(expected);
});

it('leaves its arguments unchanged', () => {
    const fragment = { box: { width: 1 }, family: ['a'] };

    mergeFragments([fragment, { box: { width: 2 }, family: ['b'] }]);

    expect(fragment).toEqual({ box: { width: 1 }, family: ['a'] });
});
