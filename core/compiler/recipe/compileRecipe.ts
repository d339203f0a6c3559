import { uniq } from 'es-toolkit/array/uniq';

import type { Craftable } from '@/core/mod/recipe/craftable';
import { listIngredients, trimGrid } from '@/core/mod/recipe/ingredients';
import type { Recipe } from '@/core/mod/recipe/recipeSchema';

import type { CompileContext } from '../compileContext';
import { FORMAT_VERSIONS } from '../formatVersions';
import { getElementNames } from '../item/getElementNames';
import type { PackContent } from '../packContent';

// The lower priority wins, and the game's own recipes start at -1.
const RECIPE_PRIORITY = -2;
const PATTERN_SYMBOLS = 'ABCDEFGHI';
const COOKING_TAGS = ['furnace', 'smoker', 'campfire', 'soul_campfire'];

export function compileRecipe(element: Craftable, context: CompileContext): PackContent {
    if (element.recipe === null) return {};

    const { identifier, fileName } = getElementNames(element, context);
    const file = {
        format_version: FORMAT_VERSIONS.recipe,
        [`minecraft:recipe_${element.recipe.mode}`]: {
            description: { identifier },
            priority: RECIPE_PRIORITY,
            ...buildModeFields(element, element.recipe, context),
        },
    };
    return { behaviorFiles: { [`recipes/${fileName}`]: file } };
}

function buildModeFields(element: Craftable, recipe: Recipe, context: CompileContext): object {
    const itemIds = listIngredients(recipe).map(context.resolveReference);
    const result = { item: getElementNames(element, context).identifier, count: recipe.resultCount };
    // The game drops a crafting recipe that has no `unlock`.
    const craftingFields = { tags: ['crafting_table'], unlock: { context: 'AlwaysUnlocked' }, result };

    switch (recipe.mode) {
        case 'shaped':
            return { ...craftingFields, ...buildPattern(recipe.grid, uniq(itemIds), context) };
        case 'shapeless':
            return { ...craftingFields, ingredients: itemIds.map((item) => ({ item })) };
        case 'furnace':
            return {
                tags: element.kind === 'food' ? COOKING_TAGS : ['furnace'],
                unlock: [{ item: itemIds[0] }],
                input: itemIds[0],
                output: result.count === 1 ? result.item : result,
            };
    }
}

/** The grid is trimmed, because an empty outer row or column would fix the pattern's position on the table. */
function buildPattern(grid: Recipe['grid'], distinctItemIds: string[], { resolveReference }: CompileContext): object {
    const getSymbol = (itemId: string) => PATTERN_SYMBOLS[distinctItemIds.indexOf(itemId)];
    return {
        pattern: trimGrid(grid).map((row) =>
            row.map((cell) => (cell ? getSymbol(resolveReference(cell)) : ' ')).join(''),
        ),
        key: Object.fromEntries(distinctItemIds.map((item) => [getSymbol(item), { item }])),
    };
}
