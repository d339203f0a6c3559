import type { ModBundle } from '@/core/backup/backupFormat';
import { createTexturedBlock } from '@/core/mod/block/blockEdits';
import type { Block } from '@/core/mod/block/blockSchema';
import { createArmorSet, createTexturedItem } from '@/core/mod/item/itemEdits';
import type { Item } from '@/core/mod/item/itemSchema';
import type { EditContext } from '@/core/mod/modEdit';
import { createFurnaceRecipe, createShapedRecipe, createShapelessRecipe } from '@/core/mod/recipe/createRecipe';
import { createElementReference, createVanillaReference, type Reference } from '@/core/mod/reference';

import { createSampleMod } from './sampleMod';

export function createAllItemsSample(): ModBundle {
    return createSampleMod('All Items', (mod, context) => {
        const shard = createTexturedItem('shard', 'dragonShard', context);
        const shardReference = createElementReference(shard.id);
        const ingredients = { D: shardReference, S: createVanillaReference('stick') };
        mod.description = 'One item of every type, two blocks and every kind of recipe.';
        mod.elements = [
            { ...createTexturedItem('sword', 'flameBlade', context), hasGlint: true },
            createTexturedItem('axe', 'battleAxe', context),
            {
                ...createTexturedItem('pickaxe', 'crystalPickaxe', context),
                recipe: createShapedRecipe(['DDD', ' S', ' S'], ingredients),
            },
            createTexturedItem('shovel', 'leafShovel', context),
            createTexturedItem('shield', 'knightShield', context),
            ...createArmorSet('ice', context),
            shard,
            {
                ...createTexturedItem('staff', 'magicStaff', context),
                recipe: createShapedRecipe([' D', ' D', ' S'], ingredients),
            },
            createTexturedItem('token', 'coin', context),
            createBurger(context),
            ...createBlocks(shardReference, context),
        ];
    });
}

function createBurger(context: EditContext): Item {
    const burger = createTexturedItem('food', 'burger', context);
    burger.recipe = createShapelessRecipe(['bread', 'cooked_beef'].map(createVanillaReference));
    if (burger.kind === 'food') burger.effects = [{ effectId: 'speed', durationSeconds: 30, level: 2 }];
    return burger;
}

function createBlocks(shard: Reference, context: EditContext): Block[] {
    return [
        {
            ...createTexturedBlock('ore', context),
            dropsItself: false,
            drops: [{ item: shard, minCount: 1, maxCount: 3, chancePercent: 100 }],
        },
        { ...createTexturedBlock('glass', context), recipe: { ...createFurnaceRecipe(shard), resultCount: 4 } },
    ];
}
