/** Returns every `[key, value]` pair of `value` at any depth, array elements included. */
export function listNestedEntries(value, entries = []) {
    if (typeof value !== 'object' || value === null) return entries;
    for (const entry of Object.entries(value)) {
        entries.push(entry);
        listNestedEntries(entry[1], entries);
    }
    return entries;
}

/** Returns the values stored under `key` at any depth of `value`. */
export function findNestedValues(value, key) {
    return listNestedEntries(value)
        .filter(([entryKey]) => entryKey === key)
        .map(([, entryValue]) => entryValue);
}

/** Normalises a field that the game accepts as absent, one value or a list. */
export function toList(value) {
    return value === undefined ? [] : [value].flat();
}
