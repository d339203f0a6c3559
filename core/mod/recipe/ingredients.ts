import { chunk } from 'es-toolkit/array/chunk';
import { compact } from 'es-toolkit/array/compact';
import { maxBy } from 'es-toolkit/array/maxBy';

import { createVanillaReference, type FieldReference, type Reference } from '@/core/mod/reference';

import { GRID_SIZE, type Recipe } from './recipeSchema';

const STICK = createVanillaReference('stick');
const DEFAULT_REPAIR_ITEM = createVanillaReference('iron_ingot');

/** Lists the slots of the recipe's current mode: nine for a crafting table and one for a furnace. */
export function listSlots({ mode, grid, furnaceInput }: Recipe): (Reference | null)[] {
    return mode === 'furnace' ? [furnaceInput] : grid;
}

export function replaceSlot(recipe: Recipe, slotIndex: number, item: Reference | null): Recipe {
    return recipe.mode === 'furnace'
        ? { ...recipe, furnaceInput: item }
        : { ...recipe, grid: recipe.grid.with(slotIndex, item) };
}

/** Lists one reference per filled slot. */
export function listIngredients(recipe: Recipe | null): Reference[] {
    return recipe ? compact(listSlots(recipe)) : [];
}

export function hasIngredients(recipe: Recipe | null): boolean {
    return listIngredients(recipe).length > 0;
}

/** Returns `recipe` in the first of `modes` that has an ingredient, or null if none has. */
export function selectFilledMode(recipe: Recipe, modes: Recipe['mode'][]): Recipe | null {
    return modes.map((mode) => ({ ...recipe, mode })).find(hasIngredients) ?? null;
}

export function listRecipeReferences(recipe: Recipe | null): FieldReference[] {
    return listIngredients(recipe).map((reference) => ({ field: 'recipe', reference, expectedType: 'item' }));
}

/** Returns the rows of the smallest rectangle that holds every filled cell of `grid`. */
export function trimGrid(grid: Recipe['grid']): Recipe['grid'][] {
    const filledIndices = grid.flatMap((cell, index) => (cell ? [index] : []));
    const rowIndices = filledIndices.map((index) => Math.floor(index / GRID_SIZE));
    const columnIndices = filledIndices.map((index) => index % GRID_SIZE);
    return chunk(grid, GRID_SIZE)
        .slice(Math.min(...rowIndices), Math.max(...rowIndices) + 1)
        .map((row) => row.slice(Math.min(...columnIndices), Math.max(...columnIndices) + 1));
}

/** Returns the item that repairs the result of `recipe` on an anvil: its most frequent ingredient other than sticks. */
export function getRepairItem(recipe: Recipe | null): Reference {
    const materials = listIngredients(recipe).filter(({ id }) => id !== STICK.id);
    const countOccurrences = (material: Reference) => materials.filter(({ id }) => id === material.id).length;
    return maxBy(materials, countOccurrences) ?? DEFAULT_REPAIR_ITEM;
}
