import type { Armor, Equipment, Food, Item, WeaponOrTool } from '@/core/mod/item/itemSchema';
import { getRepairItem } from '@/core/mod/recipe/ingredients';

import type { CompileContext } from '../compileContext';
import { getElementNames } from './getElementNames';
import { hasFoodEatenRule } from './itemMechanics';

type ItemComponents = Record<string, unknown>;

const ARMOR_SLOTS = {
    helmet: { wearableSlot: 'slot.armor.head', enchantmentSlot: 'armor_head' },
    chestplate: { wearableSlot: 'slot.armor.chest', enchantmentSlot: 'armor_torso' },
    leggings: { wearableSlot: 'slot.armor.legs', enchantmentSlot: 'armor_legs' },
    boots: { wearableSlot: 'slot.armor.feet', enchantmentSlot: 'armor_feet' },
};
const SWORD_DESTROY_SPEEDS = [
    { block: 'minecraft:web', speed: 15 },
    { block: 'minecraft:bamboo', speed: 10 },
];
// The enchantability of the game's iron tools.
const ENCHANTABILITY = 14;

/** Returns the components that make `item` act as its kind. */
export function buildKindComponents(item: Item, context: CompileContext): ItemComponents {
    switch (item.kind) {
        case 'weapon':
        case 'tool':
            return { ...buildEquipmentComponents(item, item.itemType, context), ...buildToolComponents(item) };
        case 'shield':
            return { ...buildEquipmentComponents(item, 'shield', context), 'minecraft:allow_off_hand': true };
        case 'armor':
            return buildArmorComponents(item, context);
        case 'questItem':
            return {
                'minecraft:rarity': item.rarity,
                'minecraft:should_despawn': false,
                ...(item.itemType === 'staff' && { 'minecraft:hand_equipped': true }),
            };
        case 'food':
            return buildFoodComponents(item, context);
    }
}

function buildEquipmentComponents(item: Equipment, enchantmentSlot: string, context: CompileContext): ItemComponents {
    const { identifier } = getElementNames(item, context);
    const repairItemId = context.resolveReference(getRepairItem(item.recipe));
    return {
        'minecraft:durability': { max_durability: item.durability },
        'minecraft:enchantable': { slot: enchantmentSlot, value: ENCHANTABILITY },
        'minecraft:repairable': {
            repair_items: [
                { items: [identifier], repair_amount: 'context.other->query.remaining_durability' },
                { items: [repairItemId], repair_amount: 'query.max_durability * 0.25' },
            ],
        },
    };
}

function buildToolComponents(item: WeaponOrTool): ItemComponents {
    // Mined blocks drop nothing without `is_tool`. The tier is that of the tools that can mine every block.
    const tags = ['minecraft:is_tool', 'minecraft:diamond_tier', `minecraft:is_${item.itemType}`];
    const components = {
        'minecraft:hand_equipped': true,
        ...(item.attackDamage > 0 && { 'minecraft:damage': { value: item.attackDamage } }),
    };
    if (item.kind === 'weapon') {
        return {
            ...components,
            'minecraft:tags': { tags },
            'minecraft:digger': { use_efficiency: true, destroy_speeds: SWORD_DESTROY_SPEEDS },
            'minecraft:can_destroy_in_creative': false,
        };
    }

    const block = { tags: `q.any_tag('minecraft:is_${item.itemType}_item_destructible')` };
    return {
        ...components,
        'minecraft:tags': { tags: [...tags, 'minecraft:digger'] },
        'minecraft:digger': { use_efficiency: true, destroy_speeds: [{ block, speed: item.miningSpeed }] },
    };
}

function buildArmorComponents(armor: Armor, context: CompileContext): ItemComponents {
    const { wearableSlot, enchantmentSlot } = ARMOR_SLOTS[armor.itemType];
    return {
        ...buildEquipmentComponents(armor, enchantmentSlot, context),
        'minecraft:wearable': { slot: wearableSlot, protection: armor.armorPoints },
        'minecraft:tags': { tags: ['minecraft:is_armor'] },
    };
}

function buildFoodComponents({ id, nutrition, useAnimation, effects }: Food, { mod }: CompileContext): ItemComponents {
    // Like the game's golden apple and chorus fruit, a food that does more than feed can be eaten without hunger.
    const canAlwaysEat = effects.length > 0 || hasFoodEatenRule(id, mod);
    return {
        'minecraft:food': { nutrition, saturation_modifier: 0.6, can_always_eat: canAlwaysEat },
        // Without `use_duration` the item cannot be eaten.
        'minecraft:use_modifiers': { use_duration: 1.6, movement_modifier: 0.35 },
        'minecraft:use_animation': useAnimation,
        'minecraft:tags': { tags: ['minecraft:is_food'] },
    };
}
