import { createWornBitmap } from '@/core/mod/item/createWornBitmap';
import type { Armor } from '@/core/mod/item/itemSchema';
import { encodePng } from '@/core/paint/png';

import type { CompileContext } from '../compileContext';
import { FORMAT_VERSIONS } from '../formatVersions';
import type { PackContent } from '../packContent';
import { getElementNames } from './getElementNames';

/** The variables that show the outer layer of the wearer's skin, which would poke through the piece. */
const SKIN_LAYER_VARIABLES = {
    helmet: 'helmet_layer_visible',
    chestplate: 'chest_layer_visible',
    leggings: 'leg_layer_visible',
    boots: 'boot_layer_visible',
};

/** Without an attachable, a piece is invisible on its wearer. */
export function compileArmorAttachable(armor: Armor, context: CompileContext): PackContent {
    const { name, identifier, fileName } = getElementNames(armor, context);
    const texturePath = `textures/${context.namespace}/armor/${name}`;
    const png = armor.wornTexture ? context.getTexturePng(armor.wornTexture) : encodePng(createWornBitmap(armor));
    const description = {
        identifier,
        materials: { default: 'armor', enchanted: 'armor_enchanted' },
        textures: { default: texturePath, enchanted: 'textures/misc/enchanted_actor_glint' },
        geometry: { default: `geometry.humanoid.armor.${armor.itemType}` },
        scripts: { parent_setup: `variable.${SKIN_LAYER_VARIABLES[armor.itemType]} = 0.0;` },
        render_controllers: ['controller.render.armor'],
    };
    return {
        resourceFiles: {
            [`${texturePath}.png`]: png,
            [`attachables/${fileName}`]: {
                format_version: FORMAT_VERSIONS.attachable,
                'minecraft:attachable': { description },
            },
        },
    };
}
