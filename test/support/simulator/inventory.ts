const SLOT_COUNT = 36;

/** The main hand is the selected slot. `equipment` holds the other slots, by their `EquipmentSlot` names. */
export function createInventory() {
    return { slots: Array(SLOT_COUNT).fill(undefined), selectedSlotIndex: 0, equipment: {} };
}

export function createStack(state, typeId, { count = 1, damage = 0, enchantments = {} } = {}) {
    if (!typeId.includes(':') || !state.content.hasItem(typeId)) {
        throw new Error(`typeId must be a namespaced item identifier, got ${typeId}`);
    }
    return { typeId, count, damage, enchantments };
}

/** Returns the components of an add-on's item. A vanilla item has none in the simulator. */
export function getItemComponents(state, stack) {
    return state.content.items.get(stack?.typeId)?.definition.components ?? {};
}

export function getEquipment({ inventory }, slot = 'Mainhand') {
    return slot === 'Mainhand' ? inventory.slots[inventory.selectedSlotIndex] : inventory.equipment[slot];
}

export function setEquipment({ inventory }, slot, stack) {
    if (slot === 'Mainhand') inventory.slots[inventory.selectedSlotIndex] = stack;
    else inventory.equipment[slot] = stack;
}

export function listStacks({ inventory }) {
    return [...inventory.slots, ...Object.values(inventory.equipment)].filter(Boolean);
}

/** Returns the total count of each item of `stacks`, by identifier. */
export function countItems(stacks) {
    const counts = {};
    for (const { typeId, count } of stacks) counts[typeId] = (counts[typeId] ?? 0) + count;
    return counts;
}

/** Fills the player's stacks of `typeId`, then empty slots, and drops the rest. */
export function addItems(state, { inventory: { slots } }, typeId, count) {
    const stackSize = state.content.getStackSize(typeId);
    for (let remainingCount = count; remainingCount > 0; remainingCount -= 1) {
        const partialStack = slots.find((stack) => stack?.typeId === typeId && stack.count < stackSize);
        if (partialStack) partialStack.count += 1;
        else if (slots.includes(undefined)) slots[slots.indexOf(undefined)] = createStack(state, typeId);
        else state.droppedItems.push(createStack(state, typeId));
    }
}

export function removeItems(player, typeId, maxCount) {
    let remainingCount = maxCount;
    for (const stack of listStacks(player).filter((candidate) => candidate.typeId === typeId)) {
        const removedCount = Math.min(stack.count, remainingCount);
        shrinkStack(player, stack, removedCount);
        remainingCount -= removedCount;
    }
}

export function shrinkStack({ inventory }, stack, count) {
    stack.count -= count;
    if (stack.count > 0) return;
    for (const container of [inventory.slots, inventory.equipment]) {
        const slot = Object.keys(container).find((key) => container[key] === stack);
        if (slot !== undefined) container[slot] = undefined;
    }
}

/** Puts the player's first stack of `typeId`, or else a new one, into `slot`, and applies `stackFields` to it. */
export function holdItem(state, player, typeId, { slot = 'Mainhand', ...stackFields } = {}) {
    const { inventory } = player;
    const findSlotIndex = () => inventory.slots.findIndex((stack) => stack?.typeId === typeId);
    if (findSlotIndex() === -1) addItems(state, player, typeId, 1);
    const slotIndex = findSlotIndex();
    if (slotIndex === -1) throw new Error(`the inventory of ${player.name} has no empty slot for ${typeId}`);

    const stack = Object.assign(inventory.slots[slotIndex], stackFields);
    if (slot === 'Mainhand') {
        inventory.selectedSlotIndex = slotIndex;
    } else {
        inventory.slots[slotIndex] = inventory.equipment[slot];
        inventory.equipment[slot] = stack;
    }
}
