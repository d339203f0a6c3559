import type { ModElement } from '@/core/mod/elementSchema';
import type { Mod } from '@/core/mod/modSchema';
import type { Reference } from '@/core/mod/reference';
import { listStructureReferences } from '@/core/mod/structure/listStructureReferences';

/** Tells whether a player in Survival can get `item`: from a recipe, a drop, a chest or a mechanic. */
export function isObtainable(item: Reference, mod: Mod): boolean {
    if (item.source === 'vanilla') return true;

    const hasRecipe = mod.elements.some((element) => element.id === item.id && 'recipe' in element && element.recipe);
    return hasRecipe || mod.elements.flatMap(listSuppliedItems).some(({ id }) => id === item.id);
}

function listSuppliedItems(element: ModElement): Reference[] {
    if (element.kind === 'structure') return listStructureReferences(element).map(({ reference }) => reference);
    if (element.kind === 'block' && element.dropsItself) return [];
    if ('drops' in element) return element.drops.filter(({ maxCount }) => maxCount > 0).map(({ item }) => item);
    if ('reward' in element) return [element.reward.item];
    if ('trades' in element) return element.trades.map(({ result }) => result.item);
    if ('stacks' in element) return element.stacks.map(({ item }) => item);
    if ('actions' in element)
        return element.actions.flatMap((action) => (action.type === 'give' ? action.stack.item : []));
    return [];
}
