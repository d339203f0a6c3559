import { estimateLongestWordWidthEm, estimateTextWidthEm } from '@/core/text/estimateTextWidth';

it('counts one em for each full-width character', () => {
    expect(estimateTextWidthEm('ゾンビ')).toBe(3);
});

it.each([
    ['Wolf', 2.12],
    ['Eis Wolf', 2.12],
    ['Eis-Wolf', 2.12],
    ['こおりのWolf', 2.12],
])('measures the longest word of %j', (text, expectedWidthEm) => {
    expect(estimateLongestWordWidthEm(text)).toBeCloseTo(expectedWidthEm);
});
