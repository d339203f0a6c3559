import { FORMAT_VERSIONS } from '../formatVersions';
import type { PackContent } from '../packContent';
import { compileAtlasTexture } from './compileAtlasTexture';

type ItemDefinition = {
    /** The identifier without its namespace. */
    name: string;
    displayName: string;
    texturePng: Uint8Array;
    menuCategory: 'items' | 'equipment';
    components: object;
};

/** Compiles the file, the icon and the name that every custom item has. */
export function compileItemDefinition(definition: ItemDefinition, namespace: string): PackContent {
    const { name, displayName, texturePng, menuCategory, components } = definition;
    const identifier = `${namespace}:${name}`;
    const nameKey = `item.${identifier}`;
    const itemFile = {
        format_version: FORMAT_VERSIONS.item,
        'minecraft:item': {
            description: { identifier, menu_category: { category: menuCategory } },
            components: {
                'minecraft:icon': { textures: { default: identifier } },
                'minecraft:display_name': { value: nameKey },
                ...components,
            },
        },
    };
    return {
        ...compileAtlasTexture('items', name, texturePng, namespace),
        behaviorFiles: { [`items/${namespace}_${name}.json`]: itemFile },
        langEntries: { [nameKey]: displayName },
    };
}
