import { FORMAT_VERSIONS } from '@/core/compiler/formatVersions';
import type { PackContent } from '@/core/compiler/packContent';

type ClientEntity = {
    /** The entity's identifier without its namespace. */
    name: string;
    texturePng: Uint8Array;
    buildGeometry: (geometryId: string) => object;
    /** Further fields of the client entity's `description`. */
    extraDescription?: object;
};

const RENDER_CONTROLLER = {
    geometry: 'Geometry.default',
    materials: [{ '*': 'Material.default' }],
    textures: ['Texture.default'],
};

/** Compiles a client entity with its geometry, texture and render controller. */
export function compileClientEntity(entity: ClientEntity, namespace: string): PackContent {
    const { name, texturePng, buildGeometry, extraDescription } = entity;
    const fileName = `${namespace}_${name}.json`;
    const texturePath = `textures/${namespace}/entity/${name}`;
    const geometryId = `geometry.${namespace}.${name}`;
    const renderControllerId = `controller.render.${namespace}.default`;
    const description = {
        identifier: `${namespace}:${name}`,
        materials: { default: 'entity_alphatest' },
        textures: { default: texturePath },
        geometry: { default: geometryId },
        render_controllers: [renderControllerId],
        ...extraDescription,
    };
    return {
        resourceFiles: {
            [`entity/${fileName}`]: {
                format_version: FORMAT_VERSIONS.clientEntity,
                'minecraft:client_entity': { description },
            },
            [`models/entity/${fileName}`]: buildGeometry(geometryId),
            [`${texturePath}.png`]: texturePng,
            [`render_controllers/${namespace}_default.json`]: {
                format_version: FORMAT_VERSIONS.renderController,
                render_controllers: { [renderControllerId]: RENDER_CONTROLLER },
            },
        },
    };
}
