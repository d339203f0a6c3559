import { createWornBitmap } from '@/core/mod/item/createWornBitmap';
import type { Armor } from '@/core/mod/item/itemSchema';
import { encodePng } from '@/core/paint/png';

import type { CompileContext } from '../compileContext';
import type { PackContent } from '../packContent';
import { buildAttachableFile } from './buildAttachableFile';
import { getElementNames } from './getElementNames';

/** The variables that show the outer layer of the wearer's skin, which would poke through the piece. */
const SKIN_LAYER_VARIABLES = {
    helmet: 'helmet_layer_visible',
    chestplate: 'chest_layer_visible',
    leggings: 'leg_layer_visible',
    boots: 'boot_layer_visible',
};

/**
 * Without an attachable, a piece is invisible on its wearer. Like each of the game's pieces, it has a second one for
 * players, which follows a body from the character creator (bedrock-samples, attachables/diamond_helmet.player.json).
 */
export function compileArmorAttachables(armor: Armor, context: CompileContext): PackContent {
    const { itemType, wornTexture } = armor;
    const { name, identifier, fileName } = getElementNames(armor, context);
    const texturePath = `textures/${context.namespace}/armor/${name}`;
    const png = wornTexture ? context.getTexturePng(wornTexture) : encodePng(createWornBitmap(armor));
    const description = {
        identifier,
        materials: { default: 'armor', enchanted: 'armor_enchanted' },
        textures: { default: texturePath, enchanted: 'textures/misc/enchanted_actor_glint' },
        geometry: { default: `geometry.humanoid.armor.${itemType}` },
        scripts: { parent_setup: `variable.${SKIN_LAYER_VARIABLES[itemType]} = 0.0;` },
        render_controllers: ['controller.render.armor'],
    };
    const playerDescription = {
        ...description,
        identifier: `${identifier}.player`,
        item: { [identifier]: "query.is_owner_identifier_any('minecraft:player')" },
        geometry: { default: `geometry.player.armor.${itemType}` },
        animations: { offset: `animation.armor.${itemType}.offset` },
        scripts: { ...description.scripts, animate: ['offset'] },
    };
    return {
        resourceFiles: {
            [`${texturePath}.png`]: png,
            [`attachables/${fileName}`]: buildAttachableFile(description),
            [`attachables/${context.namespace}_${name}.player.json`]: buildAttachableFile(playerDescription),
        },
    };
}
