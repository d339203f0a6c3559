import { isInstantEffect, type Effect } from '@/core/mod/effectSchema';
import type { Item } from '@/core/mod/item/itemSchema';
import type { FoodEffectParameters, ItemComponentName, ScriptEffect } from '@/pack-script/items/itemScriptData';

import { TICKS_PER_SECOND } from '../functions/compileScheduler';
import type { PackContent } from '../packContent';

type CustomComponent = { name: ItemComponentName; parameters?: FoodEffectParameters };

/** Returns the components of `item` that the pack script implements. */
export function buildCustomComponents(item: Item, namespace: string): Record<string, object> {
    return Object.fromEntries(
        listCustomComponents(item).map(({ name, parameters }) => [`${namespace}:${name}`, parameters ?? {}]),
    );
}

/** Makes the pack script register those components. An item that has none adds no script. */
export function compileCustomComponentData(item: Item): PackContent {
    const itemComponentNames = listCustomComponents(item).map(({ name }) => name);
    return itemComponentNames.length > 0 ? { scriptData: { itemComponentNames } } : {};
}

function listCustomComponents(item: Item): CustomComponent[] {
    if (item.kind === 'weapon') return [{ name: 'mining_wear' }, { name: 'hit_wear' }];
    if (item.kind === 'tool') return [{ name: 'mining_wear' }];
    if (item.kind === 'food' && item.effects.length > 0) {
        return [{ name: 'food_effect', parameters: { effects: item.effects.map(buildScriptEffect) } }];
    }
    return [];
}

function buildScriptEffect({ effectId, durationSeconds, level }: Effect): ScriptEffect {
    const durationTicks = isInstantEffect(effectId) ? 1 : durationSeconds * TICKS_PER_SECOND;
    return { effectId, durationTicks, amplifier: level - 1 };
}
