import type { CompileContext } from '@/core/compiler/compileContext';
import { FORMAT_VERSIONS } from '@/core/compiler/formatVersions';
import type { PackContent } from '@/core/compiler/packContent';
import type { Texture } from '@/core/mod/textureSchema';
import type { Animation } from '@/core/model/animation/animation';

import { buildAnimateScript, buildAnimationFile } from './buildAnimationFile';
import { buildGeometryFile, type GeometrySource } from './buildGeometryFile';

type Appearance = GeometrySource & {
    /** The entity's identifier without its namespace. */
    name: string;
    texturePng: Uint8Array;
    animations: Animation[];
    spawnEggColors: Pick<Texture, 'primaryColor' | 'secondaryColor'> | null;
};

const RENDER_CONTROLLER = {
    geometry: 'Geometry.default',
    materials: [{ '*': 'Material.default' }],
    textures: ['Texture.default'],
};

/** Compiles the resource pack files that draw one entity. */
export function compileAppearance(appearance: Appearance, { namespace }: CompileContext): PackContent {
    const { name, texturePng, animations, spawnEggColors } = appearance;
    const fileName = `${namespace}_${name}.json`;
    const texturePath = `textures/${namespace}/entity/${name}`;
    const geometryId = `geometry.${namespace}.${name}`;
    const renderControllerId = `controller.render.${namespace}.default`;
    const getAnimationId = (animation: Animation) => `animation.${namespace}.${name}.${animation.name}`;

    const description = {
        identifier: `${namespace}:${name}`,
        materials: { default: 'entity_alphatest' },
        textures: { default: texturePath },
        geometry: { default: geometryId },
        animations: Object.fromEntries(animations.map((animation) => [animation.name, getAnimationId(animation)])),
        scripts: { animate: buildAnimateScript(animations) },
        render_controllers: [renderControllerId],
        ...(spawnEggColors && {
            spawn_egg: { base_color: spawnEggColors.primaryColor, overlay_color: spawnEggColors.secondaryColor },
        }),
    };
    return {
        resourceFiles: {
            [`entity/${fileName}`]: {
                format_version: FORMAT_VERSIONS.clientEntity,
                'minecraft:client_entity': { description },
            },
            [`models/entity/${fileName}`]: buildGeometryFile(appearance, geometryId),
            [`animations/${fileName}`]: buildAnimationFile(animations, getAnimationId),
            [`${texturePath}.png`]: texturePng,
        },
        resourceFileFragments: {
            [`render_controllers/${namespace}_default.json`]: {
                format_version: FORMAT_VERSIONS.renderController,
                render_controllers: { [renderControllerId]: RENDER_CONTROLLER },
            },
        },
    };
}
