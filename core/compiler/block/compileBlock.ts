import { round } from 'es-toolkit/math/round';

import type { Block, BlockFace } from '@/core/mod/block/blockSchema';
import { getFaceTexture, isTranslucent, listDistinctFaces } from '@/core/mod/block/blockTextures';

import { buildLootTable, getLootTablePath } from '../buildLootTable';
import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import { compileBlockDefinition } from './compileBlockDefinition';
import { compileAtlasTexture } from '../item/compileAtlasTexture';
import { getElementNames } from '../item/getElementNames';
import type { PackContent } from '../packContent';
import { compileRecipe } from '../recipe/compileRecipe';

const JOIN_BLOCK_COUNT = 16;
const EXPLOSION_RESISTANCE_PER_HARDNESS = 5;
const MATERIAL_INSTANCE_NAMES: Record<BlockFace, string> = { top: 'up', side: '*', bottom: 'down' };

export function compileBlock(block: Block, context: CompileContext): PackContent {
    const { namespace, getDisplayName, getTexturePng } = context;
    const { name, identifier } = getElementNames(block, context);
    const lootTablePath = getLootTablePath(namespace, name);
    const components = {
        ...buildAppearanceComponents(block, identifier),
        ...buildDestructionComponents(block),
        ...(!block.dropsItself && { 'minecraft:loot': lootTablePath }),
    };
    return combinePackContents([
        compileBlockDefinition({ name, displayName: getDisplayName(block), sound: block.sound, components }, namespace),
        block.dropsItself ? {} : { behaviorFiles: { [lootTablePath]: buildLootTable(block.drops, context) } },
        { joinStacks: [{ itemId: identifier, count: JOIN_BLOCK_COUNT }] },
        ...listDistinctFaces(block).map((face) =>
            compileAtlasTexture('blocks', `${name}_${face}`, getTexturePng(getFaceTexture(block, face)), namespace),
        ),
        compileRecipe(block, context),
    ]);
}

function buildAppearanceComponents(block: Block, identifier: string): object {
    // `alpha_test` would suit plain holes, but the game hides such blocks beyond half the render distance.
    const renderMethod = isTranslucent(block) ? 'blend' : 'opaque';
    return {
        'minecraft:material_instances': Object.fromEntries(
            listDistinctFaces(block).map((face) => [
                MATERIAL_INSTANCE_NAMES[face],
                { texture: `${identifier}_${face}`, render_method: renderMethod },
            ]),
        ),
        'minecraft:map_color': getFaceTexture(block, 'top')?.primaryColor,
        'minecraft:light_emission': block.lightLevel,
        ...(isTranslucent(block) && { 'minecraft:light_dampening': 0 }),
    };
}

function buildDestructionComponents({ hardness, preferredTool }: Block): object {
    return {
        // Despite its name, `seconds_to_destroy` is the hardness.
        'minecraft:destructible_by_mining': { seconds_to_destroy: hardness },
        'minecraft:destructible_by_explosion': {
            explosion_resistance: round(hardness * EXPLOSION_RESISTANCE_PER_HARDNESS, 1),
        },
        [`tag:minecraft:is_${preferredTool}_item_destructible`]: {},
    };
}
