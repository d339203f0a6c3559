import { getPositionAbove } from './coordinates';
import { spawnEntity } from './entities';
import { addItems, getEquipment, getItemComponents, shrinkStack } from './inventory';
import { callItemComponents, emitBeforeEvent } from './script/scriptRuntime';
import { qualifyId } from '../validation/vanillaData';

/** Returns false when a script cancelled the use. */
export function activateItem(state, player) {
    const fields = { source: player, itemStack: getHeldStack(player) };
    if (emitBeforeEvent(state, 'itemUse', fields).cancel) return false;
    callItemComponents(state, 'onUse', fields);
    return true;
}

/** Spawns the entity of the held `entity_placer` item or spawn egg on top of the block at `blockPosition`. */
export function activateItemOnBlock(state, player, blockPosition) {
    const itemStack = getHeldStack(player);
    const placer = getItemComponents(state, itemStack)['minecraft:entity_placer'];
    const typeId = placer?.entity ?? itemStack.typeId.match(/^(.+)_spawn_egg$/)?.[1];
    if (!typeId) throw new Error(`the held item must be an entity placer or a spawn egg, got ${itemStack.typeId}`);
    spawnEntity(state, typeId, { dimension: player.dimension, position: getPositionAbove(blockPosition) });
    if (player.gameMode !== 'Creative') shrinkStack(player, itemStack, 1);
}

/** The simulator has no data on vanilla items, so each of them counts as food. */
export function eatItem(state, player) {
    const itemStack = getHeldStack(player);
    const { 'minecraft:food': food, 'minecraft:use_modifiers': modifiers } = getItemComponents(state, itemStack);
    if (!itemStack.typeId.startsWith('minecraft:') && !(food && modifiers?.use_duration > 0)) {
        throw new Error(`the held item needs food and use_modifiers.use_duration to be eaten, got ${itemStack.typeId}`);
    }
    if (!activateItem(state, player)) return;

    const fields = { source: player, itemStack: { ...itemStack } };
    if (player.gameMode !== 'Creative') {
        shrinkStack(player, itemStack, 1);
        if (food?.using_converts_to) addItems(state, player, qualifyId(food.using_converts_to), 1);
    }
    callItemComponents(state, 'onCompleteUse', fields);
    callItemComponents(state, 'onConsume', fields);
    state.queuedScriptEvents.push({ name: 'itemCompleteUse', fields });
}

function getHeldStack(player) {
    const stack = getEquipment(player);
    if (!stack) throw new Error(`player must hold an item, got ${player.name} with an empty main hand`);
    return stack;
}
