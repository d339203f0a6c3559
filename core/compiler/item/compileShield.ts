import type { Item } from '@/core/mod/item/itemSchema';

import type { CompileContext } from '../compileContext';
import { FORMAT_VERSIONS } from '../formatVersions';
import type { PackContent } from '../packContent';
import { buildAttachableFile } from './buildAttachableFile';
import { getAtlasTexturePath } from './compileAtlasTexture';
import { getElementNames } from './getElementNames';

/** The x, y and z of the variables that the game's first-person shield animations read. */
const POSE_VECTORS = {
    main_hand_first_person_pos: { x: 5.3, y: 26, z: 0.4 },
    main_hand_first_person_rot: { x: 91, y: 65, z: -43 },
    off_hand_first_person_pos: { x: -13.5, y: -5.8, z: 5.1 },
    off_hand_first_person_rot: { x: 1, y: 176, z: -2.5 },
    off_hand_first_person_with_bow_pos: { z: -25 },
};

// The game's own controller selects on `query.blocking`, which is true only for the vanilla shield.
const POSES = [
    { name: 'wield_third_person', condition: '!c.is_first_person' },
    ...['main_hand', 'off_hand'].flatMap((hand) => {
        const handCondition = `c.is_first_person && c.item_slot == '${hand}'`;
        return [
            { name: `wield_${hand}_first_person`, condition: `${handCondition} && !q.is_sneaking` },
            { name: `wield_${hand}_first_person_blocking`, condition: `${handCondition} && q.is_sneaking` },
        ];
    }),
];

/** Shows the icon as a plate in the pose of the game's shield, and has the pack script block damage. */
export function compileShield(shield: Item, context: CompileContext): PackContent {
    const { name, identifier, fileName } = getElementNames(shield, context);
    const geometryId = `geometry.${context.namespace}.${name}`;
    const texturePath = getAtlasTexturePath('items', name, context.namespace);
    return {
        resourceFiles: {
            [`attachables/${fileName}`]: buildAttachableFile(buildDescription(identifier, geometryId, texturePath)),
            [`models/entity/${fileName}`]: buildPlateGeometryFile(geometryId),
        },
        scriptData: { shieldIds: [identifier] },
    };
}

function buildDescription(identifier: string, geometryId: string, texturePath: string): object {
    const poseAssignments = Object.entries(POSE_VECTORS).flatMap(([prefix, vector]) =>
        Object.entries(vector).map(([axis, value]) => `variable.${prefix}_${axis} = ${value};`),
    );
    return {
        identifier,
        materials: { default: 'entity_alphatest', enchanted: 'entity_alphatest_glint' },
        textures: { default: texturePath, enchanted: 'textures/misc/enchanted_item_glint' },
        geometry: { default: geometryId },
        animations: Object.fromEntries(POSES.map(({ name }) => [name, `animation.shield.${name}`])),
        scripts: {
            initialize: [...poseAssignments, 'variable.is_using_bow = 0;'],
            animate: POSES.map(({ name, condition }) => ({ [name]: condition })),
        },
        render_controllers: ['controller.render.item_default'],
    };
}

function buildPlateGeometryFile(identifier: string): object {
    const wholeTexture = { uv: [0, 0], uv_size: [16, 16] };
    // The game's animations address the bone by this name. The plate has the centre of the vanilla one.
    const bone = {
        name: 'shield',
        binding: 'q.item_slot_to_bone_name(c.item_slot)',
        pivot: [1, 15.5, 3],
        cubes: [{ origin: [-7, 20, -1], size: [16, 16, 1], uv: { north: wholeTexture, south: wholeTexture } }],
    };
    return {
        format_version: FORMAT_VERSIONS.boundGeometry,
        'minecraft:geometry': [{ description: { identifier, texture_width: 16, texture_height: 16 }, bones: [bone] }],
    };
}
