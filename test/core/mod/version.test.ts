import { calculateRestoredVersion, incrementVersion } from '@/core/mod/version';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

it.each([
    { version: [1, 0, 4], expected: [1, 0, 5] },
    { version: [1, 0, 65535], expected: [1, 1, 0] },
    { version: [1, 65535, 65535], expected: [2, 0, 0] },
])('increments $version to $expected', ({ version, expected }) => {
    expect(incrementVersion(version)).toEqual(expected);
});

it.each([
    { situation: 'at once', localVersion: [1, 0, 5], ageMs: 0, expected: [1, 1, 0] },
    { situation: 'after 20 minutes', localVersion: [1, 0, 5], ageMs: 20 * MINUTE_MS, expected: [1, 1, 20] },
    { situation: 'after 3 days', localVersion: [1, 0, 5], ageMs: 3 * DAY_MS, expected: [1, 4, 0] },
    { situation: 'over a higher local version', localVersion: [1, 10, 2], ageMs: DAY_MS, expected: [1, 11, 0] },
    { situation: 'with the clock set back', localVersion: [1, 4, 2], ageMs: -DAY_MS, expected: [1, 5, 0] },
    { situation: 'with the clock centuries ahead', localVersion: [1, 0, 5], ageMs: 1e14, expected: [1, 65535, 1439] },
])('restores 1.0.2 $situation as $expected', ({ localVersion, ageMs, expected }) => {
    expect(calculateRestoredVersion([[1, 0, 2], localVersion], ageMs)).toEqual(expected);
});
