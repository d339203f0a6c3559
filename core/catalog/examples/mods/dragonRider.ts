import type { ModElement } from '@/core/mod/elementSchema';
import { createArmorSet, createTexturedItem } from '@/core/mod/item/itemEdits';
import type { Mechanic } from '@/core/mod/mechanic/mechanicSchema';
import { createTexturedMob } from '@/core/mod/mob/createTexturedMob';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { EditContext } from '@/core/mod/modEdit';
import { createShapelessRecipe } from '@/core/mod/recipe/createRecipe';
import { createElementReference, createVanillaReference } from '@/core/mod/reference';

import { createEffectFood, createMechanicBase } from '../exampleElements';

export function createDragonRiderElements(context: EditContext): ModElement[] {
    const { translate } = context;
    const snack = {
        ...createEffectFood('drumstick', { effectId: 'fire_resistance', durationSeconds: 120, level: 1 }, context),
        displayName: translate('example.dragonRider.snack'),
        recipe: createShapelessRecipe(['cooked_chicken', 'blaze_powder'].map(createVanillaReference)),
    };
    const fireDragon: Mob = {
        ...createTexturedMob('dragon', context),
        kind: 'creature',
        displayName: translate('example.dragonRider.fireDragon'),
        tameItem: createElementReference(snack.id),
    };
    const iceDragon: Mob = {
        ...createTexturedMob('dragon', context, 'ice'),
        displayName: translate('example.dragonRider.iceDragon'),
        tameItem: createElementReference(snack.id),
        healthHearts: 25,
        speedBps: 8,
        scale: 1.4,
        attackStyle: 'snowball',
    };
    const sword = createTexturedItem('sword', 'flameBlade', context);
    const fireSword: Mechanic = {
        ...createMechanicBase('mechanic.fireSword.name', context),
        template: 'fireSword',
        item: createElementReference(sword.id),
        burnSeconds: 5,
        chancePercent: 100,
    };
    return [fireDragon, sword, iceDragon, snack, fireSword, ...createArmorSet('dragon', context)];
}
