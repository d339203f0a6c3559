import type { ItemSpriteId } from '@/core/catalog/defaultTextures/itemSpriteIds';
import type { Effect } from '@/core/mod/effectSchema';
import type { ModElement } from '@/core/mod/elementSchema';
import { createTexturedItem } from '@/core/mod/item/itemEdits';
import type { Item } from '@/core/mod/item/itemSchema';
import type { Stack } from '@/core/mod/mechanic/stackSchema';
import type { EditContext } from '@/core/mod/modEdit';
import { createElementReference } from '@/core/mod/reference';
import type { MessageId } from '@/core/text/message';

/** Creates the fields that the mechanics of all templates share. */
export function createMechanicBase(nameId: MessageId, { generateId, translate }: EditContext) {
    return { id: generateId(), kind: 'mechanic', displayName: translate(nameId), exportedName: null } as const;
}

export function createEffectFood(spriteId: ItemSpriteId<'food'>, effect: Effect, context: EditContext): Item {
    const food = createTexturedItem('food', spriteId, context);
    if (food.kind === 'food') food.effects = [effect];
    return food;
}

export function createElementStack({ id }: ModElement, count: number): Stack {
    return { item: createElementReference(id), count };
}
