import { FORMAT_VERSIONS } from '../formatVersions';
import type { PackContent } from '../packContent';

/** `name` is the identifier without its namespace. */
type BlockDefinition = { name: string; displayName: string; sound: string; components: object };

/** Compiles the file, the sounds and the name of a custom full block. */
export function compileBlockDefinition(definition: BlockDefinition, namespace: string): PackContent {
    const { name, displayName, sound, components } = definition;
    const identifier = `${namespace}:${name}`;
    const blockFile = {
        format_version: FORMAT_VERSIONS.block,
        'minecraft:block': {
            description: { identifier, menu_category: { category: 'construction' } },
            components: { 'minecraft:geometry': 'minecraft:geometry.full_block', ...components },
        },
    };
    return {
        behaviorFiles: { [`blocks/${namespace}_${name}.json`]: blockFile },
        resourceFileFragments: {
            'blocks.json': { format_version: FORMAT_VERSIONS.blockSounds, [identifier]: { sound } },
        },
        langEntries: { [`tile.${identifier}.name`]: displayName },
    };
}
