import { GameMode, type EquipmentSlot, type ItemStack, type Player } from '@minecraft/server';

/** Takes 1 durability from the item in `slot` if it is still an `itemId`, and breaks it when none is left. */
export function damageEquipment(player: Player, slot: EquipmentSlot, itemId: string): void {
    if (!player.isValid || player.getGameMode() === GameMode.Creative) return;

    const equippable = player.getComponent('minecraft:equippable');
    const stack = equippable?.getEquipment(slot);
    if (!equippable || stack?.typeId !== itemId) return;

    const durability = stack.getComponent('minecraft:durability');
    if (!durability || Math.random() >= getDamageChance(stack)) return;

    if (durability.damage + 1 < durability.maxDurability) {
        durability.damage += 1;
        // `stack` is a copy, so the change counts only once it is written back.
        equippable.setEquipment(slot, stack);
    } else {
        equippable.setEquipment(slot, undefined);
        player.dimension.playSound('random.break', player.location);
    }
}

function getDamageChance(stack: ItemStack): number {
    const unbreakingLevel = stack.getComponent('minecraft:enchantable')?.getEnchantment('unbreaking')?.level ?? 0;
    return 1 / (unbreakingLevel + 1);
}
