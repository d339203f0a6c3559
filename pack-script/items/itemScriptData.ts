/** The custom item components, without their namespace. */
export type ItemComponentName = 'mining_wear' | 'hit_wear' | 'food_effect';

export type ScriptEffect = { effectId: string; durationTicks: number; amplifier: number };

/** The value of the `food_effect` component in an item's file. */
export type FoodEffectParameters = { effects: ScriptEffect[] };

export type ItemScriptData = {
    namespace: string;
    /** The namespaced identifiers of the mod's shields. */
    shieldIds: string[];
    /** The custom components of the mod's items, once per item that has them. */
    itemComponentNames?: ItemComponentName[];
};
