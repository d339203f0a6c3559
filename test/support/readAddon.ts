import { strFromU8, unzipSync } from 'fflate';

/** Unzips an `.mcaddon` into readers for its two packs. Paths are relative to the pack. */
export function readAddon(addonBytes) {
    const entries = Object.entries(unzipSync(addonBytes));
    return {
        behaviorPack: createPackReader(entries, /^\w+_bp\//),
        resourcePack: createPackReader(entries, /^\w+_rp\//),
    };
}

function createPackReader(entries, directoryPattern) {
    const files = new Map<string, Uint8Array>(
        entries
            .filter(([path]) => directoryPattern.test(path))
            .map(([path, bytes]) => [path.replace(directoryPattern, ''), bytes]),
    );
    const paths = [...files.keys()];

    function readBytes(path) {
        if (!files.has(path)) throw new Error(`path must be one of ${paths.join(', ')}; got ${path}`);
        return files.get(path);
    }

    /** Returns the only path that matches `pattern`. */
    function findPath(pattern) {
        const matches = paths.filter((path) => pattern.test(path));
        if (matches.length !== 1) {
            throw new Error(`pattern ${pattern} must match one of ${paths.join(', ')}; got ${matches.length} matches`);
        }
        return matches[0];
    }

    const readText = (path) => strFromU8(readBytes(path));
    return { paths, findPath, readBytes, readText, readJson: (path) => JSON.parse(readText(path)) };
}

/** Returns the base components of the entity whose identifier, without its namespace, is `name`. */
export function readEntityComponents(addonBytes, name) {
    const { behaviorPack } = readAddon(addonBytes);
    const path = behaviorPack.findPath(new RegExp(`^entities/[a-z0-9]+_[0-9a-f]{6}_${name}\\.json$`));
    return behaviorPack.readJson(path)['minecraft:entity'].components;
}
