import type { CommonItemName } from './commonItems';
import { ARMOR_ICONS } from './icons/armor';
import { BUILDING_BLOCK_ICONS } from './icons/buildingBlocks';
import { MATERIAL_ICONS } from './icons/materials';
import { MEAL_ICONS } from './icons/meals';
import { MINERAL_ICONS } from './icons/minerals';
import { MOB_LOOT_ICONS } from './icons/mobLoot';
import { MOB_PART_ICONS } from './icons/mobParts';
import { PLANT_BLOCK_ICONS } from './icons/plantBlocks';
import { PLANT_ICONS } from './icons/plants';
import { PRODUCE_ICONS } from './icons/produce';
import { RARE_BLOCK_ICONS } from './icons/rareBlocks';
import { SUPPLY_ICONS } from './icons/supplies';
import { TERRAIN_BLOCK_ICONS } from './icons/terrainBlocks';
import { TOOL_ICONS } from './icons/tools';
import { TREASURE_ICONS } from './icons/treasures';
import { UTILITY_BLOCK_ICONS } from './icons/utilityBlocks';
import { WEAPON_ICONS } from './icons/weapons';
import type { ItemIcon } from './itemIcon';

export const COMMON_ITEM_ICONS: Record<CommonItemName, ItemIcon> = {
    ...ARMOR_ICONS,
    ...BUILDING_BLOCK_ICONS,
    ...MATERIAL_ICONS,
    ...MEAL_ICONS,
    ...MINERAL_ICONS,
    ...MOB_LOOT_ICONS,
    ...MOB_PART_ICONS,
    ...PLANT_BLOCK_ICONS,
    ...PLANT_ICONS,
    ...PRODUCE_ICONS,
    ...RARE_BLOCK_ICONS,
    ...SUPPLY_ICONS,
    ...TERRAIN_BLOCK_ICONS,
    ...TOOL_ICONS,
    ...TREASURE_ICONS,
    ...UTILITY_BLOCK_ICONS,
    ...WEAPON_ICONS,
};
