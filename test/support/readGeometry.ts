import { readAddon } from './readAddon';

/** Returns the geometry of the entity whose identifier, without its namespace, is `name`. */
export function readGeometry(addonBytes, name) {
    const { resourcePack } = readAddon(addonBytes);
    const path = resourcePack.findPath(new RegExp(`^models/.*_${name}\\.json$`));
    return resourcePack.readJson(path)['minecraft:geometry'][0];
}
