import type { PackContent } from '../packContent';

const ATLASES = {
    items: { filePath: 'textures/item_texture.json', textureName: 'atlas.items' },
    blocks: { filePath: 'textures/terrain_texture.json', textureName: 'atlas.terrain' },
};

type AtlasName = keyof typeof ATLASES;

/** Returns the path without its extension, which is how pack files refer to a texture. */
export function getAtlasTexturePath(atlasName: AtlasName, name: string, namespace: string): string {
    return `textures/${namespace}/${atlasName}/${name}`;
}

/** Writes `texturePng` and lists it in an atlas under the key `<namespace>:<name>`. */
export function compileAtlasTexture(
    atlasName: AtlasName,
    name: string,
    texturePng: Uint8Array,
    namespace: string,
): PackContent {
    const { filePath, textureName } = ATLASES[atlasName];
    const texturePath = getAtlasTexturePath(atlasName, name, namespace);
    return {
        resourceFiles: { [`${texturePath}.png`]: texturePng },
        resourceFileFragments: {
            [filePath]: {
                resource_pack_name: namespace,
                texture_name: textureName,
                texture_data: { [`${namespace}:${name}`]: { textures: texturePath } },
            },
        },
    };
}
