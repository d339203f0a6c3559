import { checkFilePath } from './references';

const ARMOR_TEXTURE_SIZE = '64x32';
const ARMOR_TYPES_BY_SLOT = {
    'slot.armor.head': 'helmet',
    'slot.armor.chest': 'chestplate',
    'slot.armor.legs': 'leggings',
    'slot.armor.feet': 'boots',
};

export function* checkAttachables(addon) {
    const attachables = addon.indexDefinitions('RP/attachables/');
    for (const attachable of attachables.values()) yield* checkAttachable(addon, attachable);
    for (const { path, id, definition } of addon.items.values()) {
        if (getArmorType(definition) && !attachables.has(id)) {
            yield `${path}: armor ${id} is invisible without an attachable`;
        }
    }
}

/** An attachable belongs to the items that its `item` conditions name, or else to the item of its own identifier. */
function* checkAttachable(addon, { path, id, definition: { description } }) {
    yield* checkFilePath(addon, path, `RP/${description.textures.default}.png`);
    for (const itemId of description.item ? Object.keys(description.item) : [id]) {
        if (!addon.items.has(itemId)) {
            yield `${path}: ${itemId} is not an item of this add-on`;
            continue;
        }
        const armorType = getArmorType(addon.items.get(itemId).definition);
        if (armorType) yield* checkArmor(addon, path, description, armorType);
    }
}

function getArmorType({ components }) {
    return ARMOR_TYPES_BY_SLOT[components['minecraft:wearable']?.slot];
}

function* checkArmor(addon, path, { item, geometry, textures }, armorType) {
    const expectedGeometry = `geometry.${item ? 'player' : 'humanoid'}.armor.${armorType}`;
    if (geometry.default !== expectedGeometry) {
        yield `${path}: geometry must be ${expectedGeometry}, got ${geometry.default}`;
    }
    const png = addon.getContent(`RP/${textures.default}.png`);
    if (png && `${png.width}x${png.height}` !== ARMOR_TEXTURE_SIZE) {
        yield `${path}: armor texture must be ${ARMOR_TEXTURE_SIZE}, got ${png.width}x${png.height}`;
    }
}
