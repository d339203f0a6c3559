import { combinePackContents } from '@/core/compiler/combinePackContents';
import type { CompileContext } from '@/core/compiler/compileContext';
import type { PackContent } from '@/core/compiler/packContent';
import type { Texture } from '@/core/mod/textureSchema';
import type { Animation } from '@/core/model/animation/animation';

import { buildAnimateScript, buildAnimationFile } from './buildAnimationFile';
import { buildGeometryFile, type GeometrySource } from './buildGeometryFile';
import { compileClientEntity } from './compileClientEntity';

type Appearance = GeometrySource & {
    /** The entity's identifier without its namespace. */
    name: string;
    texturePng: Uint8Array;
    animations: Animation[];
    spawnEggColors: Pick<Texture, 'primaryColor' | 'secondaryColor'> | null;
};

/** Compiles the resource pack files that draw and animate one entity. */
export function compileAppearance(appearance: Appearance, { namespace }: CompileContext): PackContent {
    const { name, texturePng, animations, spawnEggColors } = appearance;
    const getAnimationId = (animation: Animation) => `animation.${namespace}.${name}.${animation.name}`;
    const buildGeometry = (geometryId: string) => buildGeometryFile(appearance, geometryId);
    const extraDescription = {
        animations: Object.fromEntries(animations.map((animation) => [animation.name, getAnimationId(animation)])),
        scripts: { animate: buildAnimateScript(animations) },
        ...(spawnEggColors && {
            spawn_egg: { base_color: spawnEggColors.primaryColor, overlay_color: spawnEggColors.secondaryColor },
        }),
    };
    return combinePackContents([
        compileClientEntity({ name, texturePng, buildGeometry, extraDescription }, namespace),
        { resourceFiles: { [`animations/${namespace}_${name}.json`]: buildAnimationFile(animations, getAnimationId) } },
    ]);
}
