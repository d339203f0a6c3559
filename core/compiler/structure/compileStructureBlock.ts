import type { Bitmap } from '@/core/paint/bitmap';
import { encodePng } from '@/core/paint/png';

import { compileBlockDefinition } from '../block/compileBlockDefinition';
import { combinePackContents } from '../combinePackContents';
import { compileAtlasTexture } from '../item/compileAtlasTexture';
import type { PackContent } from '../packContent';

type StructureBlockDefinition = { name: string; displayName: string; texture: Bitmap; components: object };

/** Compiles an opaque block that has `texture` on every face. */
export function compileStructureBlock(
    { name, displayName, texture, components }: StructureBlockDefinition,
    namespace: string,
): PackContent {
    const material = { texture: `${namespace}:${name}`, render_method: 'opaque' };
    return combinePackContents([
        compileBlockDefinition(
            {
                name,
                displayName,
                sound: 'stone',
                components: { 'minecraft:material_instances': { '*': material }, ...components },
            },
            namespace,
        ),
        compileAtlasTexture('blocks', name, encodePng(texture), namespace),
    ]);
}
