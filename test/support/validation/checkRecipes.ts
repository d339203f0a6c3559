import { findNestedValues, toList } from './json';
import { checkItemId } from './references';

const GRID_SIZE = 3;

export function* checkRecipes(addon) {
    for (const { path, rootKey, definition } of addon.listDefinitions('BP/recipes/')) {
        const bareItemIds = [definition.input, definition.output, definition.result].filter(
            (id) => typeof id === 'string',
        );
        for (const id of new Set([...bareItemIds, ...findNestedValues(definition, 'item')])) {
            yield* checkItemId(addon, path, id);
        }
        for (const { item, count } of toList(definition.result ?? definition.output)) {
            const stackSize = addon.getStackSize(item);
            if (count < 1 || count > stackSize) {
                yield `${path}: count of ${item} must be between 1 and ${stackSize}, got ${count}`;
            }
        }
        yield* checkUnlock(path, definition.unlock);
        if (rootKey === 'minecraft:recipe_shaped') yield* checkPattern(path, definition);
        if (rootKey === 'minecraft:recipe_shapeless') yield* checkIngredientCount(path, definition.ingredients);
    }
}

function* checkUnlock(path, unlock) {
    if (toList(unlock).length === 0) yield `${path}: recipe needs unlock`;
    if (Array.isArray(unlock) && unlock.some((entry) => entry.context)) {
        yield `${path}: an unlock context must not be inside an array`;
    }
}

function* checkPattern(path, { pattern, key }) {
    const patternText = JSON.stringify(pattern);
    const width = pattern[0]?.length ?? 0;
    if (pattern.length > GRID_SIZE || width > GRID_SIZE || pattern.some((row) => row.length !== width)) {
        yield `${path}: pattern must be a rectangle of at most ${GRID_SIZE}x${GRID_SIZE}, got ${patternText}`;
    }
    const getColumn = (index) => pattern.map((row) => row[index]).join('');
    if ([pattern.at(0), pattern.at(-1), getColumn(0), getColumn(width - 1)].some((edge) => !edge?.trim())) {
        yield `${path}: pattern must have no empty outer row or column, got ${patternText}`;
    }
    for (const symbol of new Set(pattern.join('').replaceAll(' ', ''))) {
        if (!key[symbol]) yield `${path}: pattern symbol ${symbol} has no key`;
    }
}

function* checkIngredientCount(path, ingredients) {
    const slotCount = toList(ingredients).reduce((total, { count = 1 }) => total + count, 0);
    if (slotCount < 1 || slotCount > GRID_SIZE ** 2) {
        yield `${path}: ingredients must fill 1 to ${GRID_SIZE ** 2} slots, got ${slotCount}`;
    }
}
