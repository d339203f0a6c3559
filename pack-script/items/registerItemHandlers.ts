import { EquipmentSlot, Player, system, type ItemCustomComponent } from '@minecraft/server';

import { damageEquipment } from './damageEquipment';
import type { FoodEffectParameters, ItemComponentName, ItemScriptData } from './itemScriptData';
import { registerShieldBlocking } from './registerShieldBlocking';

const CUSTOM_COMPONENTS: Record<ItemComponentName, ItemCustomComponent> = {
    // The game takes no durability from a custom item for mining.
    mining_wear: {
        onMineBlock({ source, itemStack }) {
            if (source instanceof Player && itemStack)
                damageEquipment(source, EquipmentSlot.Mainhand, itemStack.typeId);
        },
    },
    // The game takes 2 durability for a hit, which is right for a tool but not for a sword.
    hit_wear: {
        onBeforeDurabilityDamage(event) {
            event.durabilityDamage = Math.min(event.durabilityDamage, 1);
        },
    },
    food_effect: {
        onConsume({ source }, { params }) {
            for (const { effectId, durationTicks, amplifier } of (params as FoodEffectParameters).effects) {
                source.addEffect(effectId, durationTicks, { amplifier });
            }
        },
    },
};

export function registerItemHandlers({ namespace, shieldIds, itemComponentNames }: ItemScriptData): void {
    system.beforeEvents.startup.subscribe(({ itemComponentRegistry }) => {
        // All packs of a world share the registry, and a repeated id throws.
        for (const name of new Set(itemComponentNames)) {
            itemComponentRegistry.registerCustomComponent(`${namespace}:${name}`, CUSTOM_COMPONENTS[name]);
        }
    });
    if (shieldIds.length > 0) registerShieldBlocking(shieldIds);
}
