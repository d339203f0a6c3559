import type { Item } from '@/core/mod/item/itemSchema';
import { getMaxStackSize } from '@/core/mod/recipe/craftable';

import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import type { PackContent } from '../packContent';
import { buildKindComponents } from './buildKindComponents';
import { compileArmorAttachables } from './compileArmorAttachables';
import { compileItemDefinition } from './compileItemDefinition';
import { compileShield } from './compileShield';
import { buildCustomComponents, compileCustomComponentData } from './customComponents';
import { getElementNames } from './getElementNames';
import { hasUseMechanic } from './itemMechanics';
import { compileRecipe } from '../recipe/compileRecipe';

export function compileItem(item: Item, context: CompileContext): PackContent {
    const { name, identifier } = getElementNames(item, context);
    return combinePackContents([
        compileItemDefinition(
            {
                name,
                displayName: context.getDisplayName(item),
                texturePng: context.getTexturePng(item.texture),
                menuCategory: item.kind === 'questItem' ? 'items' : 'equipment',
                components: buildItemComponents(item, context),
            },
            context.namespace,
        ),
        { joinStacks: [{ itemId: identifier, count: 1 }] },
        compileCustomComponentData(item),
        compileRecipe(item, context),
        item.kind === 'armor' ? compileArmorAttachables(item, context) : {},
        item.kind === 'shield' ? compileShield(item, context) : {},
    ]);
}

function buildItemComponents(item: Item, context: CompileContext): object {
    return {
        'minecraft:max_stack_size': getMaxStackSize(item),
        ...(item.hasGlint && { 'minecraft:glint': true }),
        ...buildKindComponents(item, context),
        ...buildCustomComponents(item, context.namespace),
        // On a touch screen, an item with no use of its own needs a button.
        ...(hasUseMechanic(item.id, context.mod) && { 'minecraft:interact_button': true }),
    };
}
