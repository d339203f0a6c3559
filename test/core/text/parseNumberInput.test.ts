import { parseNumberInput } from '@/core/text/parseNumberInput';

const HEARTS_RANGE = { min: 0.5, max: 500, step: 0.5 };

it.each([
    ['10', 10],
    ['2.5', 2.5],
    ['2,5', 2.5],
    ['.5', 0.5],
    ['7.', 7],
    [' 12 ', 12],
    ['１２', 12],
    ['500', 500],
    ['1,500', 1.5],
])('reads %j as %d', (text, expected) => {
    expect(parseNumberInput(text, HEARTS_RANGE)).toBe(expected);
});

it.each(['1,500', '1.500', '1 500'])('reads %j as 1500 in a range that reaches the thousands', (text) => {
    expect(parseNumberInput(text, { min: 1, max: 5000, step: 1 })).toBe(1500);
});

it.each(['-3', '−3'])('reads %j as a negative number', (text) => {
    expect(parseNumberInput(text, { min: -8, max: 8, step: 1 })).toBe(-3);
});

it('snaps to the step', () => {
    expect(parseNumberInput('2.7', HEARTS_RANGE)).toBe(2.5);
});

it.each(['', '.', 'ten', '1.2.3', '1e2', '0x10', 'Infinity'])('rejects %j, which is no decimal number', (text) => {
    expect(parseNumberInput(text, HEARTS_RANGE)).toBeNull();
});

it.each(['0', '-1', '500.5'])('rejects %j, which is out of range', (text) => {
    expect(parseNumberInput(text, HEARTS_RANGE)).toBeNull();
});
