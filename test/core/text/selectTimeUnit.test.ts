import { selectTimeUnit } from '@/core/text/selectTimeUnit';

const DAY_MS = 86_400_000;

it.each([
    [60_000, 1, 'minute'],
    [3_599_999, 59, 'minute'],
    [3_600_000, 1, 'hour'],
    [6 * DAY_MS, 6, 'day'],
    [14 * DAY_MS, 2, 'week'],
    [90 * DAY_MS, 3, 'month'],
    [400 * DAY_MS, 1, 'year'],
])('expresses %d ms as %d %s', (elapsedMs, count, unit) => {
    expect(selectTimeUnit(elapsedMs)).toEqual({ count, unit });
});

it.each([59_999, -DAY_MS])('returns null for %d ms', (elapsedMs) => {
    expect(selectTimeUnit(elapsedMs)).toBeNull();
});
