import type { ModElement } from '@/core/mod/elementSchema';
import type { Item } from '@/core/mod/item/itemSchema';
import type { Mechanic } from '@/core/mod/mechanic/mechanicSchema';
import { createVanillaStack } from '@/core/mod/mechanic/stackSchema';
import { createTexturedMob } from '@/core/mod/mob/createTexturedMob';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { EditContext } from '@/core/mod/modEdit';
import { createElementReference } from '@/core/mod/reference';
import type { MessageId } from '@/core/text/message';

import { createEffectFood, createElementStack, createMechanicBase } from '../exampleElements';

export function createPetPicnicElements(context: EditContext): ModElement[] {
    function createPet(mob: Mob, nameId: MessageId, tameItem: Item): Mob {
        return {
            ...mob,
            displayName: context.translate(nameId),
            behavior: 'tameable',
            tameItem: createElementReference(tameItem.id),
            healthHearts: 20,
            drops: [],
        };
    }

    const strawberry = createEffectFood('strawberry', { effectId: 'speed', durationSeconds: 30, level: 2 }, context);
    const cupcake = createEffectFood('cupcake', { effectId: 'slow_falling', durationSeconds: 30, level: 1 }, context);
    const donut = createEffectFood('donut', { effectId: 'jump_boost', durationSeconds: 30, level: 3 }, context);
    const fox = createPet(createTexturedMob('fox', context), 'example.petPicnic.fox', strawberry);
    const rabbit = createPet(createTexturedMob('rabbit', context, 'candy'), 'example.petPicnic.rabbit', donut);
    const unicorn = createPet(createTexturedMob('unicorn', context), 'example.petPicnic.unicorn', cupcake);
    const penguin: Mob = {
        ...createTexturedMob('penguin', context),
        displayName: context.translate('example.petPicnic.penguin'),
        behavior: 'peaceful',
        locomotion: 'walk',
        scale: 1.3,
    };
    const foodTrades = [strawberry, cupcake, donut].map((food) => ({
        costs: [createVanillaStack('emerald', 1)],
        result: createElementStack(food, 8),
    }));
    const shop: Mechanic = {
        ...createMechanicBase('example.petPicnic.shop', context),
        template: 'trader',
        mob: createElementReference(penguin.id),
        // A flat world has nothing else to sell.
        trades: [...foodTrades, { costs: [createVanillaStack('dirt', 4)], result: createVanillaStack('emerald', 1) }],
    };
    return [fox, cupcake, rabbit, donut, unicorn, strawberry, penguin, shop];
}
