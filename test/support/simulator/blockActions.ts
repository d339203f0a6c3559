import { AIR_ID, getBlock, setBlock } from './blocks';
import { getPositionAbove } from './coordinates';
import { addItems, countItems, createStack, getEquipment } from './inventory';
import { rollLootTable } from './loot';
import { callItemComponents } from './script/scriptRuntime';

export function breakBlock(state, player, position) {
    const { dimension } = player;
    const brokenBlock = getBlock(state, dimension, position);
    if (brokenBlock.typeId === AIR_ID) throw new Error(`position must hold a block, got air at ${position}`);
    const components = state.content.blocks.get(brokenBlock.typeId)?.definition.components;
    const isCreative = player.gameMode === 'Creative';
    if (!isCreative && components?.['minecraft:destructible_by_mining'] === false) return;

    setBlock(state, dimension, position, { typeId: AIR_ID });
    if (!isCreative && components) {
        const tablePath = components['minecraft:loot'];
        state.droppedItems.push(
            ...(tablePath ? rollLootTable(state, tablePath) : [createStack(state, brokenBlock.typeId)]),
        );
    }

    const block = { dimension, position: position.map(Math.floor) };
    const itemStack = getEquipment(player);
    callItemComponents(state, 'onMineBlock', { source: player, itemStack, block, minedBlockPermutation: brokenBlock });
    state.queuedScriptEvents.push({
        name: 'playerBreakBlock',
        fields: { player, dimension, block, brokenBlockPermutation: brokenBlock, itemStackBeforeBreak: itemStack },
    });
}

export function stepOnBlock(state, player, blockPosition) {
    if (getBlock(state, player.dimension, blockPosition).typeId === AIR_ID) {
        throw new Error(`blockPosition must hold a block, got air at ${blockPosition}`);
    }
    player.position = getPositionAbove(blockPosition);
}

/** Moves the container's contents into the player's inventory and returns their counts by identifier. */
export function lootChest(state, player, position) {
    const block = getBlock(state, player.dimension, position);
    if (!block.container) throw new Error(`position must hold a container, got ${block.typeId} at ${position}`);
    const { stacks, lootTablePath } = block.container;
    const counts = countItems([...stacks, ...(lootTablePath ? rollLootTable(state, lootTablePath) : [])]);
    block.container = { stacks: [] };
    for (const [typeId, count] of Object.entries(counts)) addItems(state, player, typeId, count);
    return counts;
}
