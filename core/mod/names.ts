import { MAX_NAME_LENGTH } from './elementBaseSchema';

/** Returns `name` if it is free, and otherwise the first free one of "`name` 2", "`name` 3" and so on. */
export function createUniqueName(name: string, existingNames: string[]): string {
    const stem = name.replace(/ \d+$/, '');
    let candidate = truncateName(name, MAX_NAME_LENGTH);
    for (let number = 2; existingNames.includes(candidate); number++) {
        const suffix = ` ${number}`;
        candidate = truncateName(stem, MAX_NAME_LENGTH - suffix.length) + suffix;
    }
    return candidate;
}

/** Cuts to `maxLength` UTF-16 code units without splitting a surrogate pair. */
function truncateName(name: string, maxLength: number): string {
    return name.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}
