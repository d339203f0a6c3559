const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const TIME_UNITS = [
    { unit: 'year', durationMs: 365 * DAY_MS },
    { unit: 'month', durationMs: 30 * DAY_MS },
    { unit: 'week', durationMs: 7 * DAY_MS },
    { unit: 'day', durationMs: DAY_MS },
    { unit: 'hour', durationMs: 60 * MINUTE_MS },
    { unit: 'minute', durationMs: MINUTE_MS },
] as const;

/** Expresses `elapsedMs` in the largest whole unit, or returns null below one minute. */
export function selectTimeUnit(elapsedMs: number) {
    const timeUnit = TIME_UNITS.find(({ durationMs }) => elapsedMs >= durationMs);
    return timeUnit ? { count: Math.floor(elapsedMs / timeUnit.durationMs), unit: timeUnit.unit } : null;
}
