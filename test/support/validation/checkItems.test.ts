import { validateAddon } from '../validateAddon';
import { createPng } from './fixtures/packFiles';
import { buildMutatedAddon } from './fixtures/validAddon';

const SWORD = 'BP/items/demo_sword.json#minecraft:item';
const PIE = 'BP/items/demo_pie.json#minecraft:item';
const ORE = 'BP/blocks/demo_ore.json#minecraft:block';
const ATTACHABLE = 'RP/attachables/demo_helmet.json#minecraft:attachable/description';
const SHAPED = 'BP/recipes/demo_shaped.json#minecraft:recipe_shaped';
const SHAPELESS = 'BP/recipes/demo_shapeless.json#minecraft:recipe_shapeless';
const FURNACE = 'BP/recipes/demo_furnace.json#minecraft:recipe_furnace';
const ITEM_ATLAS = 'RP/textures/item_texture.json';

it.each([
    ['unknown item component minecraft:durabilty', `${SWORD}/components/minecraft:durabilty`, {}],
    ['unknown item component tag:is_sword', `${SWORD}/components/tag:is_sword`, {}],
    ['no script names the custom component demo:hit_wear', `${SWORD}/components/demo:hit_wear`, {}],
    ['icon/texture is wrong', `${SWORD}/components/minecraft:icon`, { texture: 'demo:sword' }],
    ['fire_resistant is wrong', `${SWORD}/components/minecraft:fire_resistant`, { value: true }],
    ['damage is wrong', `${SWORD}/components/minecraft:damage/value`, 256],
    ['glint is wrong', `${SWORD}/components/minecraft:glint`, 1],
    ['speed is wrong', `${SWORD}/components/minecraft:digger/destroy_speeds/0/speed`, 1.5],
    [
        'unknown block minecraft:cobweb',
        `${SWORD}/components/minecraft:digger/destroy_speeds/0/block`,
        'minecraft:cobweb',
    ],
    ['unknown item demo:gem', `${SWORD}/components/minecraft:repairable/repair_items/0/items`, ['demo:gem']],
    ['unknown entity demo:ghost', `${SWORD}/components/minecraft:entity_placer`, { entity: 'demo:ghost' }],
    ['enchantable needs slot and value', `${SWORD}/components/minecraft:enchantable/value`, undefined],
    ['item needs minecraft:icon', `${SWORD}/components/minecraft:icon`, undefined],
    ['needs menu_category.category', `${SWORD}/description/menu_category`, undefined],
    ['group needs a namespace', `${SWORD}/description/menu_category/group`, 'itemGroup.name.sword'],
    ['food needs use_modifiers.use_duration', `${PIE}/components/minecraft:use_modifiers`, undefined],
    ['food/effects is wrong', `${PIE}/components/minecraft:food/effects`, []],
    ['invisible without an attachable', 'RP/attachables/demo_helmet.json', undefined],
    ['demo:hat is not an item', `${ATTACHABLE}/identifier`, 'demo:hat'],
    ['demo:cap is not an item', `${ATTACHABLE}/item`, { 'demo:cap': '1' }],
    ['must be geometry.player.armor.helmet', `${ATTACHABLE}/item`, { 'demo:helmet': '1' }],
    ['must be geometry.humanoid.armor.helmet', `${ATTACHABLE}/geometry/default`, 'geometry.humanoid.armor.boots'],
    ['armor texture must be 64x32', 'RP/textures/demo/armor/helmet.png', createPng(16, 16)],
    ['has no key demo:sword', `${ITEM_ATLAS}#texture_data/demo:sword`, undefined],
    ['key apple lacks the namespace', `${ITEM_ATLAS}#texture_data/apple`, { textures: 'textures/demo/items/pie' }],
    ['texture_name must be atlas.items', `${ITEM_ATLAS}#texture_name`, 'atlas.terrain'],
    ['missing file RP/textures/demo/items/pie.png', 'RP/textures/demo/items/pie.png', undefined],
    ['has no key demo:ore', 'RP/textures/terrain_texture.json', undefined],
    ['destroy_time is wrong', `${ORE}/components/minecraft:destroy_time`, 1],
    ['tags is wrong', `${ORE}/components/minecraft:tags`, []],
    ['unknown block component minecraft:on_step_on', `${ORE}/components/minecraft:on_step_on`, {}],
    ['needs both geometry and material_instances', `${ORE}/components/minecraft:geometry`, undefined],
    [
        'share one render_method',
        `${ORE}/components/minecraft:material_instances/up`,
        { texture: 'demo:ore', render_method: 'blend' },
    ],
    ['missing file BP/loot_tables/demo/ore.json', `${ORE}/components/minecraft:loot`, 'loot_tables/demo/ore.json'],
    ['stone is not a block of this add-on', 'RP/blocks.json#stone', { sound: 'glass' }],
    ['recipe needs unlock', `${SHAPED}/unlock`, undefined],
    ['context must not be inside an array', `${SHAPED}/unlock`, [{ context: 'AlwaysUnlocked' }]],
    ['pattern symbol B has no key', `${SHAPED}/key/B`, undefined],
    ['no empty outer row or column', `${SHAPED}/pattern`, ['  A', '  B']],
    ['pattern must be a rectangle', `${SHAPED}/pattern`, ['AA', 'B']],
    ['unknown item minecraft:oak_door', `${SHAPED}/key/B/item`, 'minecraft:oak_door'],
    ['count of demo:sword must be between 1 and 1', `${SHAPED}/result/count`, 2],
    ['1 to 9 slots, got 10', `${SHAPELESS}/ingredients/0/count`, 10],
    ['unknown item demo:dust', `${FURNACE}/input`, 'demo:dust'],
])('reports "%s"', (expected, location, value) => {
    expect(validateAddon(buildMutatedAddon(location, value))).toContainEqual(expect.stringContaining(expected));
});
