import type { ArmorType, Equipment, WeaponOrTool } from '@/core/mod/item/itemSchema';
import { findComparison, type ComparisonScale } from '@/core/text/comparison';
import type { MessageId } from '@/core/text/message';

/** The game's values for its weakest, iron, diamond and netherite version of one item type. */
type TierValues = [weakest: number, iron: number, diamond: number, netherite: number];

const TOOL_DURABILITIES: TierValues = [59, 250, 1561, 2031];
const SHIELD_DURABILITY = 336;
const MINING_SPEEDS: TierValues = [2, 6, 8, 9];
const ATTACK_DAMAGES: Record<WeaponOrTool['itemType'], TierValues> = {
    sword: [4, 6, 7, 8],
    axe: [3, 5, 6, 7],
    pickaxe: [2, 4, 5, 6],
    shovel: [1, 3, 4, 5],
};
const ARMOR_TIERS: Record<ArmorType, { durability: TierValues; armorPoints: TierValues }> = {
    helmet: { durability: [55, 165, 363, 407], armorPoints: [1, 2, 3, 3] },
    chestplate: { durability: [80, 240, 528, 592], armorPoints: [3, 6, 8, 8] },
    leggings: { durability: [75, 225, 495, 555], armorPoints: [2, 5, 6, 6] },
    boots: { durability: [65, 195, 429, 481], armorPoints: [1, 2, 3, 3] },
};
const SHIELD_COMPARISONS: ComparisonScale = [
    [1, 'durability.belowShield'],
    [SHIELD_DURABILITY * 0.8, 'durability.likeShield'],
    [SHIELD_DURABILITY * 1.2, 'durability.aboveShield'],
];

export const NUTRITION_COMPARISONS: ComparisonScale = [
    [1, 'nutrition.likeCookie'],
    [3, 'nutrition.likeApple'],
    [5, 'nutrition.likeBread'],
    [6, 'nutrition.likeChicken'],
    [8, 'nutrition.likeSteak'],
    [12, 'nutrition.likeCake'],
    [20, 'nutrition.fullBar'],
];

/** The message takes `itemType` as a value. */
export function findDamageComparison({ itemType }: WeaponOrTool, attackDamage: number): MessageId {
    return `toolTier.${findTier(ATTACK_DAMAGES[itemType], attackDamage)}`;
}

/** The message takes `itemType` as a value. */
export function findMiningSpeedComparison(miningSpeed: number): MessageId {
    return `toolTier.${findTier(MINING_SPEEDS, miningSpeed)}`;
}

/** The message takes `itemType` as a value. */
export function findDurabilityComparison(item: Equipment, durability: number): MessageId {
    if (item.kind === 'shield') return findComparison(SHIELD_COMPARISONS, durability);
    if (item.kind === 'armor') return `armorTier.${findTier(ARMOR_TIERS[item.itemType].durability, durability)}`;
    return `toolTier.${findTier(TOOL_DURABILITIES, durability)}`;
}

export function findArmorPointsComparison(armorType: ArmorType, armorPoints: number): MessageId {
    return `armorTier.${findTier(ARMOR_TIERS[armorType].armorPoints, armorPoints)}`;
}

function findTier([weakest, iron, diamond, netherite]: TierValues, value: number) {
    if (value > netherite) return 'aboveAll';
    if (value === netherite && netherite > diamond) return 'netherite';
    if (value >= diamond) return 'diamond';
    if (value >= iron) return 'iron';
    return value >= weakest ? 'weakest' : 'belowAll';
}
