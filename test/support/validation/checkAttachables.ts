import { checkFilePath } from './references';

const ARMOR_TEXTURE_SIZE = '64x32';
const ARMOR_GEOMETRY_BY_SLOT = {
    'slot.armor.head': 'geometry.humanoid.armor.helmet',
    'slot.armor.chest': 'geometry.humanoid.armor.chestplate',
    'slot.armor.legs': 'geometry.humanoid.armor.leggings',
    'slot.armor.feet': 'geometry.humanoid.armor.boots',
};

export function* checkAttachables(addon) {
    const attachables = addon.indexDefinitions('RP/attachables/');
    for (const { path, id, definition } of attachables.values()) {
        if (!addon.items.has(id)) yield `${path}: ${id} is not an item of this add-on`;
        yield* checkFilePath(addon, path, `RP/${definition.description.textures.default}.png`);
    }
    for (const { path, id, definition } of addon.items.values()) {
        const expectedGeometry = ARMOR_GEOMETRY_BY_SLOT[definition.components['minecraft:wearable']?.slot];
        if (!expectedGeometry) continue;
        if (attachables.has(id)) yield* checkArmor(addon, attachables.get(id), expectedGeometry);
        else yield `${path}: armor ${id} is invisible without an attachable`;
    }
}

function* checkArmor(addon, { path, definition }, expectedGeometry) {
    const { geometry, textures } = definition.description;
    if (geometry.default !== expectedGeometry) {
        yield `${path}: geometry must be ${expectedGeometry}, got ${geometry.default}`;
    }
    const png = addon.getContent(`RP/${textures.default}.png`);
    if (png && `${png.width}x${png.height}` !== ARMOR_TEXTURE_SIZE) {
        yield `${path}: armor texture must be ${ARMOR_TEXTURE_SIZE}, got ${png.width}x${png.height}`;
    }
}
