import { createTexturedBlock } from '@/core/mod/block/blockEdits';
import type { Block } from '@/core/mod/block/blockSchema';
import type { ModElement } from '@/core/mod/elementSchema';
import { createTexturedItem } from '@/core/mod/item/itemEdits';
import type { Mechanic } from '@/core/mod/mechanic/mechanicSchema';
import { createTexturedMob } from '@/core/mod/mob/createTexturedMob';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { EditContext } from '@/core/mod/modEdit';
import { createFurnaceRecipe, createShapedRecipe } from '@/core/mod/recipe/createRecipe';
import { createElementReference, createVanillaReference } from '@/core/mod/reference';

import { createElementStack, createMechanicBase } from '../exampleElements';

export function createCrystalQuestElements(context: EditContext): ModElement[] {
    const shard = {
        ...createTexturedItem('shard', 'frostCrystal', context),
        displayName: context.translate('example.crystalQuest.shard'),
    };
    const shardReference = createElementReference(shard.id);
    const golem: Mob = {
        ...createTexturedMob('ironGolem', context, 'galaxy'),
        displayName: context.translate('example.crystalQuest.golem'),
        healthHearts: 12,
        attackDamage: 3,
        drops: [],
    };
    const ore: Block = {
        ...createTexturedBlock('ore', context),
        dropsItself: false,
        drops: [{ item: shardReference, minCount: 1, maxCount: 1, chancePercent: 50 }],
    };
    const crystalBlock: Block = {
        ...createTexturedBlock('crystal', context),
        recipe: createFurnaceRecipe(shardReference),
    };
    const pickaxe = {
        ...createTexturedItem('pickaxe', 'crystalPickaxe', context),
        recipe: createShapedRecipe(['CCC', ' S', ' S'], { C: shardReference, S: createVanillaReference('stick') }),
    };
    const sword = { ...createTexturedItem('sword', 'thunderSword', context), hasGlint: true };
    const quest: Mechanic = {
        ...createMechanicBase('mechanic.shards.name', context),
        template: 'shards',
        shard: shardReference,
        shardCount: 12,
        sourceMob: createElementReference(golem.id),
        dropChancePercent: 100,
        reward: createElementStack(sword, 1),
    };
    return [golem, shard, ore, crystalBlock, pickaxe, sword, quest];
}
