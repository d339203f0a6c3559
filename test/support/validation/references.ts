// Each function yields a finding for the file at `path` when the thing that it refers to does not exist.

export function* checkItemId(addon, path, id) {
    if (!addon.hasItem(id)) yield `${path}: unknown item ${id}`;
}

export function* checkEntityId(addon, path, id) {
    if (!addon.hasEntity(id)) yield `${path}: unknown entity ${id}`;
}

export function* checkLangKey(addon, path, key) {
    if (!addon.langEntries.has(key)) yield `${path}: missing .lang key ${key}`;
}

export function* checkFilePath(addon, path, referencedPath) {
    if (!addon.hasFile(referencedPath)) yield `${path}: missing file ${referencedPath}`;
}
