import { round } from 'es-toolkit';

import type { Block, BlockFace } from '@/core/mod/block/blockSchema';
import { getFaceTexture, isTranslucent, listDistinctFaces } from '@/core/mod/block/blockTextures';

import { buildLootTable, getLootTablePath } from '../buildLootTable';
import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import { FORMAT_VERSIONS } from '../formatVersions';
import { compileAtlasTexture } from '../item/compileAtlasTexture';
import { getElementNames } from '../item/getElementNames';
import type { PackContent } from '../packContent';
import { compileRecipe } from '../recipe/compileRecipe';

const JOIN_BLOCK_COUNT = 64;
const EXPLOSION_RESISTANCE_PER_HARDNESS = 5;
const MATERIAL_INSTANCE_NAMES: Record<BlockFace, string> = { top: 'up', side: '*', bottom: 'down' };

export function compileBlock(block: Block, context: CompileContext): PackContent {
    const { name, identifier, fileName } = getElementNames(block, context);
    const lootTablePath = getLootTablePath(context.namespace, name);
    const blockFile = {
        format_version: FORMAT_VERSIONS.block,
        'minecraft:block': {
            description: { identifier, menu_category: { category: 'construction' } },
            components: {
                ...buildAppearanceComponents(block, identifier),
                ...buildDestructionComponents(block),
                ...(!block.dropsItself && { 'minecraft:loot': lootTablePath }),
            },
        },
    };
    return combinePackContents([
        {
            behaviorFiles: {
                [`blocks/${fileName}`]: blockFile,
                ...(!block.dropsItself && { [lootTablePath]: buildLootTable(block.drops, context) }),
            },
            resourceFileFragments: {
                'blocks.json': { format_version: FORMAT_VERSIONS.blockSounds, [identifier]: { sound: block.sound } },
            },
            langEntries: { [`tile.${identifier}.name`]: context.getDisplayName(block) },
            joinStacks: [{ itemId: identifier, count: JOIN_BLOCK_COUNT }],
        },
        ...listDistinctFaces(block).map((face) =>
            compileAtlasTexture('blocks', `${name}_${face}`, getFaceTexture(block, face), context),
        ),
        compileRecipe(block, context),
    ]);
}

function buildAppearanceComponents(block: Block, identifier: string): object {
    // `alpha_test` would suit plain holes, but the game hides such blocks beyond half the render distance.
    const renderMethod = isTranslucent(block) ? 'blend' : 'opaque';
    return {
        'minecraft:geometry': 'minecraft:geometry.full_block',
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
