import { mergeWith } from 'es-toolkit';

/** Deep-merges `fragments` into a new object. A later scalar replaces an earlier one and arrays are concatenated. */
export function mergeFragments<Fragment extends object>(fragments: Fragment[]): Partial<Fragment> {
    const result: Partial<Fragment> = {};
    for (const fragment of fragments) mergeWith(result, fragment, concatenateArrays);
    return result;
}

function concatenateArrays(target: unknown, source: unknown): unknown[] | undefined {
    return Array.isArray(target) && Array.isArray(source) ? target.concat(source) : undefined;
}
