const MAX_PATH_LENGTH = 80;

// The game keeps these per pack or merges them by key. Any other path replaces the same path of a lower pack.
const SHARED_PATH_PATTERNS = [
    /^[BR]P\/(manifest\.json|pack_icon\.png)$/,
    /^BP\/(functions\/tick\.json$|scripts\/)/,
    /^RP\/(sounds|blocks|texts\/languages|textures\/(item|terrain)_texture)\.json$/,
    /^RP\/texts\/en_US\.lang$/,
];

export function* checkPaths({ files, namespace }) {
    for (const { archivePath, path } of files) {
        if (archivePath.length > MAX_PATH_LENGTH) {
            yield `${path}: path must have at most ${MAX_PATH_LENGTH} characters, got ${archivePath.length}`;
        }
        if (!/^[a-z0-9_./]+$/.test(archivePath.replace('en_US.lang', ''))) {
            yield `${path}: path must be lowercase ASCII`;
        }
        if (!path.includes(namespace) && !SHARED_PATH_PATTERNS.some((pattern) => pattern.test(path))) {
            yield `${path}: path lacks the namespace ${namespace}, so it can override a vanilla or third-party file`;
        }
    }
}
