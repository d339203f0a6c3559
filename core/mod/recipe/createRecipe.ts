import { range } from 'es-toolkit/math/range';

import type { Reference } from '@/core/mod/reference';

import { GRID_CELL_COUNT, GRID_SIZE, type Recipe } from './recipeSchema';

/** `pattern` has one string per row from the top left. A character that `ingredients` lacks is an empty cell. */
export function createShapedRecipe(pattern: string[], ingredients: Partial<Record<string, Reference>>): Recipe {
    const symbols = pattern.map((row) => row.padEnd(GRID_SIZE)).join('');
    const grid = range(GRID_CELL_COUNT).map((index) => ingredients[symbols.charAt(index)] ?? null);
    return { mode: 'shaped', grid, furnaceInput: null, resultCount: 1 };
}

export function createEmptyRecipe(): Recipe {
    return createShapedRecipe([], {});
}

export function createShapelessRecipe(ingredients: Reference[]): Recipe {
    const grid = range(GRID_CELL_COUNT).map((index) => ingredients.at(index) ?? null);
    return { ...createEmptyRecipe(), mode: 'shapeless', grid };
}

export function createFurnaceRecipe(furnaceInput: Reference): Recipe {
    return { ...createEmptyRecipe(), mode: 'furnace', furnaceInput };
}
