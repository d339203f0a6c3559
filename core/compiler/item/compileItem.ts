import type { Item } from '@/core/mod/item/itemSchema';
import { getMaxStackSize } from '@/core/mod/recipe/craftable';

import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import { FORMAT_VERSIONS } from '../formatVersions';
import { buildRuleItemComponents } from '../mechanic/buildRuleItemComponents';
import type { PackContent } from '../packContent';
import { compileRecipe } from '../recipe/compileRecipe';
import { buildKindComponents } from './buildKindComponents';
import { compileArmorAttachable } from './compileArmorAttachable';
import { compileAtlasTexture } from './compileAtlasTexture';
import { compileShield } from './compileShield';
import { buildCustomComponents, compileCustomComponentData } from './customComponents';
import { getElementNames } from './getElementNames';

const JOIN_ITEM_COUNT = 8;

export function compileItem(item: Item, context: CompileContext): PackContent {
    const { name, identifier, fileName } = getElementNames(item, context);
    return combinePackContents([
        {
            behaviorFiles: { [`items/${fileName}`]: buildItemFile(item, identifier, context) },
            langEntries: { [getNameKey(identifier)]: context.getDisplayName(item) },
            joinStacks: [{ itemId: identifier, count: Math.min(JOIN_ITEM_COUNT, getMaxStackSize(item)) }],
        },
        compileAtlasTexture('items', name, item.texture, context),
        compileCustomComponentData(item),
        compileRecipe(item, context),
        item.kind === 'armor' ? compileArmorAttachable(item, context) : {},
        item.kind === 'shield' ? compileShield(item, context) : {},
    ]);
}

function buildItemFile(item: Item, identifier: string, context: CompileContext): object {
    return {
        format_version: FORMAT_VERSIONS.item,
        'minecraft:item': {
            description: { identifier, menu_category: { category: item.kind === 'questItem' ? 'items' : 'equipment' } },
            components: {
                'minecraft:icon': { textures: { default: identifier } },
                'minecraft:display_name': { value: getNameKey(identifier) },
                'minecraft:max_stack_size': getMaxStackSize(item),
                ...(item.hasGlint && { 'minecraft:glint': true }),
                ...buildKindComponents(item, context),
                ...buildCustomComponents(item, context.namespace),
                ...buildRuleItemComponents(item.id, context),
            },
        },
    };
}

function getNameKey(identifier: string): string {
    return `item.${identifier}`;
}
