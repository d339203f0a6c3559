import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

/** Merges the values that two or more fragments have for `key`. */
type ValueMerger = (values: unknown[], key: string) => unknown;

/**
 * Deep-merges `fragments` without changing them. A later scalar replaces an earlier one and arrays are concatenated.
 * The result shares each value that only one fragment has, which makes this several times faster than `mergeWith`.
 */
export function mergeFragments<Fragment extends object>(
    fragments: Fragment[],
    mergeTopLevelValues: ValueMerger = mergeValues,
): Partial<Fragment> {
    const result: Record<string, unknown> = {};
    const conflictsByKey = new Map<string, unknown[]>();
    for (const fragment of fragments) {
        for (const key in fragment) {
            const value = fragment[key];
            if (value === undefined) continue;
            if (result[key] === undefined) result[key] = value;
            else if (conflictsByKey.has(key)) conflictsByKey.get(key)?.push(value);
            else conflictsByKey.set(key, [result[key], value]);
        }
    }
    for (const [key, values] of conflictsByKey) result[key] = mergeTopLevelValues(values, key);
    return result as Partial<Fragment>;
}

export function mergeValues(values: unknown[]): unknown {
    if (values.every(Array.isArray)) return values.flat();
    return values.every(isPlainObject) ? mergeFragments(values) : values.at(-1);
}
