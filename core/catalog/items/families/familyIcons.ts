import { COMMON_ITEM_ICONS as ICONS } from '../commonItemIcons';
import { PALETTE } from '../icons/palette';
import { createCubeIcon, createFlatIcon, recolorIcon, type IconBox, type ItemIcon } from '../itemIcon';
import * as shapes from './blockShapes';
import * as grids from './flatGrids';
import { findMaterialColor } from './materialColors';
import * as textures from './textureGrids';

type Rule<Value> = [namePattern: RegExp, value: Value];

const { bone, brick, coal, copper, flame, glass, gold, iron, leaf, leather, oak, paper, red, stone, wood } = PALETTE;
const DARK_IRON = '#5F6470';

// In each list, the first rule that matches applies.

/** Icons that keep their colours, whatever material the name mentions. */
const FIXED_ICON_RULES: Rule<ItemIcon>[] = [
    [/_on_a_stick$/, ICONS.fishing_rod],
    [/^powder_snow_bucket$/, ICONS.milk_bucket],
    [/_bucket$/, ICONS.water_bucket],
    [/_seeds$|_pod$/, ICONS.wheat_seeds],
    [/_stew$|_soup$/, createFlatIcon(grids.STEW, ['#C9703A', wood])],
    [/^netherite_upgrade/, createFlatIcon(grids.TEMPLATE, ['#7A3A3A', PALETTE.diamond])],
    [/_template$/, createFlatIcon(grids.TEMPLATE, [DARK_IRON, PALETTE.diamond])],
    [/_sherd$/, createFlatIcon(grids.SHERD, [brick])],
    [/_pattern$|_map$/, ICONS.paper],
    [/^music_disc|^disc_/, createFlatIcon(grids.DISC, [coal, flame])],
    [/^soul_campfire$/, createFlatIcon(grids.CAMPFIRE, ['#3FD0E0', wood])],
    [/^campfire$/, createFlatIcon(grids.CAMPFIRE, [flame, wood])],
    [/bookshelf$/, createCubeIcon(textures.BOOKS, [red, oak, PALETTE.lapis], textures.SHELF_TOP)],
    [/^gilded_blackstone$/, createCubeIcon(textures.ORE, [gold, '#453D4A'])],
    [/^(grindstone|stonecutter_block|lodestone)$/, createCubeIcon(textures.MACHINE, [stone, iron])],
    [/^glistering_melon_slice$/, recolorIcon(ICONS.melon_slice, ['#F2664F', gold])],
    [/^writable_book$/, ICONS.book],
    [/^recovery_compass$/, recolorIcon(ICONS.compass, ['#137487'])],
    [/^fermented_spider_eye$/, recolorIcon(ICONS.spider_eye, ['#8A5A4A'])],
    [/^dried_ghast$/, recolorIcon(ICONS.soul_sand, ['#A8A09C'])],
];

/** Icons whose first ramp takes the colour of the item's material, if the name has one. */
const MATERIAL_ICON_RULES: Rule<ItemIcon>[] = [
    [/_sword$/, ICONS.iron_sword],
    [/_pickaxe$/, ICONS.iron_pickaxe],
    [/_axe$/, ICONS.iron_axe],
    [/_shovel$/, ICONS.iron_shovel],
    [/_hoe$/, createFlatIcon(grids.HOE, [iron, wood])],
    [/_spear$/, createFlatIcon(grids.SPEAR, [iron, wood])],
    [/_helmet$/, ICONS.iron_helmet],
    [/_chestplate$/, ICONS.iron_chestplate],
    [/_leggings$/, ICONS.iron_leggings],
    [/_boots$/, ICONS.iron_boots],
    [/_nautilus_armor$/, ICONS.nautilus_shell],
    [/_armor$/, createFlatIcon(grids.ANIMAL_ARMOR, [iron, red])],
    [/_harness$/, createFlatIcon(grids.HARNESS, [red, leather, glass])],
    [/bundle$/, createFlatIcon(grids.BUNDLE, [leather, paper])],
    [/^spyglass$/, createFlatIcon(grids.SPYGLASS, [copper, wood, glass])],
    [/_key$/, createFlatIcon(grids.KEY, [copper])],
    [/^brush$/, recolorIcon(ICONS.feather, [paper, copper])],
    [/^lead$/, recolorIcon(ICONS.string, [leather])],
    [/_nugget$|_clump$/, ICONS.iron_nugget],
    [/^(netherbrick|resin_brick)$/, ICONS.brick],
    [/_dye$/, ICONS.white_dye],
    [/_scute$/, ICONS.prismarine_shard],
    [/_hide$/, ICONS.leather],
    [/^sniffer_egg$/, recolorIcon(ICONS.egg, [brick, leaf])],
    [/_egg$/, ICONS.egg],
    [/_skull$/, recolorIcon(ICONS.wither_skeleton_skull, [bone, coal])],
    [/^zombie_head$/, recolorIcon(ICONS.wither_skeleton_skull, [leaf, coal])],
    [/^piglin_head$/, recolorIcon(ICONS.wither_skeleton_skull, ['#E8A08A', coal])],

    [/^(cooked_cod|cooked_salmon)$/, ICONS.cod],
    [/^pufferfish$/, recolorIcon(ICONS.cod, [gold, glass])],
    [/^tropical_fish$/, recolorIcon(ICONS.cod, [flame, paper])],
    [/rabbit$/, ICONS.chicken],
    [/^mutton$/, recolorIcon(ICONS.cooked_mutton, ['#D93B42'])],
    [/potato$/, ICONS.potato],
    [/^beetroot$/, recolorIcon(ICONS.carrot, ['#B02848'])],
    [/chorus_(fruit|flower)$/, ICONS.chorus_fruit],

    [/_boat$|_raft$/, createFlatIcon(grids.BOAT, [oak])],
    [/minecart$/, createFlatIcon(grids.MINECART, [stone, coal])],
    [/rail$/, createFlatIcon(grids.RAIL, [iron, wood])],
    [/_door$/, createFlatIcon(grids.DOOR, [oak, iron])],
    [/_hanging_sign$/, createFlatIcon(grids.HANGING_SIGN, [oak, DARK_IRON])],
    [/_sign$/, createFlatIcon(grids.SIGN, [oak])],
    [/^bed$/, createFlatIcon(grids.BED, ['#D5D8E0', wood])],
    [/^banner$/, createFlatIcon(grids.BANNER, [coal, wood])],
    [/candle$/, createFlatIcon(grids.CANDLE, [paper, flame])],
    [/_bars$/, createFlatIcon(grids.BARS, [iron])],
    [/_chain$/, createFlatIcon(grids.CHAIN, [iron])],
    [/_rod$|^brewing_stand$/, recolorIcon(ICONS.blaze_rod, [paper])],
    [/^(lever|tripwire_hook|repeater|comparator)$/, createFlatIcon(grids.LEVER, [stone, wood, red])],
    [/anvil$/, createFlatIcon(grids.ANVIL, [DARK_IRON])],
    [/^bell$/, createFlatIcon(grids.BELL, [gold])],
    [/_pot$/, createFlatIcon(grids.POT, [brick])],
    [/^cauldron$/, createFlatIcon(grids.POT, [DARK_IRON])],
    [/^hopper$/, createFlatIcon(grids.HOPPER, [DARK_IRON])],
    [/frame$|^painting$/, createFlatIcon(grids.FRAME, [wood, leaf, glass])],
    [/^armor_stand$/, createFlatIcon(grids.ARMOR_STAND, [oak, stone])],
    [/_statue$/, ICONS.totem_of_undying],
    [/^scaffolding$/, recolorIcon(ICONS.ladder, ['#D1BB52'])],
    [/^conduit$/, ICONS.heart_of_the_sea],
    [/amethyst_(bud|cluster)$|^pointed_dripstone$/, ICONS.quartz],

    [/_coral(_fan)?$|^deadbush$|^sea_pickle$/, createFlatIcon(grids.CORAL, [leaf])],
    [/_sapling$|_propagule$|azalea$|bush$|dripleaf/, ICONS.oak_sapling],
    [/_fungus$|^nether_wart$/, ICONS.red_mushroom],
    [/vines$|_vein$|lichen$|hanging_|kelp$/, ICONS.vine],
    [/grass$|fern$|^(crimson|warped)_roots$|_sprouts$|_litter$/, createFlatIcon(grids.GRASS, [leaf])],
    [/dandelion$|daisy$|bluet$|^lily_of|eyeblossom$|sunflower$|wildflowers$/, recolorIcon(ICONS.dandelion, [paper])],
    [/tulip$|flower$|orchid$|blossom$|_petals$|_plant$|^(allium|lilac|peony)$/, ICONS.poppy],

    [/^ender_chest$/, recolorIcon(ICONS.chest, ['#27514F', PALETTE.obsidian])],
    [/chest$|^barrel$/, ICONS.chest],
    [/shulker_box$/, recolorIcon(ICONS.iron_block, ['#A46CB4'])],
    [/^(blast_furnace|smoker)$/, recolorIcon(ICONS.furnace, [DARK_IRON])],
    [/^enchanting_table$/, recolorIcon(ICONS.crafting_table, [red, PALETTE.obsidian, PALETTE.diamond])],
    [/_table$|^loom$/, ICONS.crafting_table],
    [/^(jukebox|noteblock|daylight_detector)$/, createCubeIcon(textures.MACHINE, [wood, gold])],
    [/piston$|^(dispenser|dropper|observer|crafter)$/, createCubeIcon(textures.MACHINE, [stone, red])],
    [/_bulb$|_lamp$|^creaking_heart$/, createCubeIcon(textures.MACHINE, [wood, gold])],
    [/^respawn_anchor$/, ICONS.crying_obsidian],
    [/^target$/, createCubeIcon(textures.CHISELED, [red])],
    [/pumpkin$|^melon_block$/, ICONS.pumpkin],
    [/^(bee_nest|beehive|hay_block)$/, recolorIcon(ICONS.oak_planks, ['#DDB23F'])],
    [/^honey_block$|froglight$|^sea_lantern$/, ICONS.slime],
    [/^shroomlight$|^raw_|^honeycomb_block$/, ICONS.glowstone],
    [/sponge$|_coral_block$|_wart_block$|mushroom_block$/, ICONS.sponge],
    [/^tinted_glass$/, recolorIcon(ICONS.ice, [PALETTE.obsidian])],
    [/^glass_pane$/, ICONS.glass],
    [/glass|_ice$/, ICONS.ice],
    [/sculk/, ICONS.sculk],
    [/leaves|^moss_|^pale_moss_|^waterlily$|^dried_kelp_block$|_roots$/, ICONS.oak_leaves],
    [/_wool$|_carpet$/, ICONS.white_wool],
    [/^(bone_block|mushroom_stem)$/, recolorIcon(ICONS.oak_log, [bone, bone])],
    [/_log$|_wood$|_stem$|_hyphae$|bamboo_block$|_pillar$|^basalt$/, ICONS.oak_log],
    [/glazed_terracotta$|_grate$/, createCubeIcon(textures.GLAZED, [brick])],
    [/terracotta$|^hardened_clay$/, createCubeIcon(textures.SMOOTH, ['#A8654A'])],
    [/chiseled/, createCubeIcon(textures.CHISELED, [stone])],
    [/^brick_/, ICONS.brick_block],
    [/brick|tile|cut_|purpur/, ICONS.stone_bricks],
    [/oak|wooden|acacia|bamboo|birch|cherry|jungle|mangrove|spruce/, ICONS.oak_planks],
    [/^(trapdoor|fence_gate|lectern|composter)$|^(crimson|warped)_(?!nylium)/, ICONS.oak_planks],
    [/copper|iron|weighted/, ICONS.iron_block],
    [/polished|smooth|quartz|concrete$|^resin_block$/, createCubeIcon(textures.SMOOTH, [stone])],
    [/^(clay|mycelium)$/, recolorIcon(ICONS.sand, ['#98A3BD', '#8A86A0'])],
    [/_powder$|sand$|dirt|mud$|_soil$|^podzol$|_nylium$|^snow_/, ICONS.sand],
    [/cobble|^stone_stairs$|prismarine/, ICONS.cobblestone],
    [/stone|andesite|diorite|granite|tuff|calcite|cinnabar|sulfur/, ICONS.stone],
];

const BLOCK_SHAPE_RULES: Rule<IconBox[]>[] = [
    [/_slab$|^daylight_detector$|sculk_(sensor|shrieker)$/, shapes.SLAB],
    [/_stairs$/, shapes.STAIRS],
    [/_wall$/, shapes.WALL],
    [/_fence$/, shapes.FENCE],
    [/fence_gate$/, shapes.GATE],
    [/_button$/, shapes.BUTTON],
    [/_pane$/, shapes.PANE],
    [/_shelf$/, shapes.SHELF],
    [/^lectern$/, shapes.TABLE],
    [/_plate$|_carpet$|trapdoor$|^snow_layer$|^waterlily$/, shapes.PLATE],
];

/** Derives an icon for a game item that has none of its own, from the family and the material in its name. */
export function createFamilyIcon(itemName: string): ItemIcon {
    const icon = findRuleValue(FIXED_ICON_RULES, itemName) ?? createMaterialIcon(itemName);
    return icon.shape === 'cube' ? { ...icon, boxes: findRuleValue(BLOCK_SHAPE_RULES, itemName) } : icon;
}

function createMaterialIcon(itemName: string): ItemIcon {
    const color = findMaterialColor(itemName);
    if (color && itemName.endsWith('_ore')) return createCubeIcon(textures.ORE, [color, getOreRockColor(itemName)]);
    if (color && itemName.endsWith('_torch')) return recolorIcon(ICONS.torch, [wood, color, color]);
    if (color && /(soul|copper)_lantern$/.test(itemName)) return recolorIcon(ICONS.lantern, [color, color]);

    const icon = findRuleValue(MATERIAL_ICON_RULES, itemName);
    if (!icon) throw new RangeError(`itemName must match an icon rule, got ${itemName}`);
    if (!color) return icon;
    // The second ramp of a block is its mortar, specks or rings, which would clash with a new first one.
    return recolorIcon(icon, icon.shape === 'cube' ? [color, color] : [color]);
}

function getOreRockColor(itemName: string): string {
    if (itemName.startsWith('deepslate_')) return '#5A5C69';
    return /^(nether|quartz)_/.test(itemName) ? '#963A3A' : stone;
}

function findRuleValue<Value>(rules: Rule<Value>[], itemName: string): Value | undefined {
    return rules.find(([namePattern]) => namePattern.test(itemName))?.[1];
}
