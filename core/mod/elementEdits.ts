import { clamp } from 'es-toolkit/math/clamp';
import { current } from 'immer';

import { createUniqueName } from './displayNames';
import type { ModElement } from './elementSchema';
import type { Edit } from './modEdit';
import type { Mod } from './modSchema';

export type ElementGuard<Element extends ModElement> = (element: ModElement) => element is Element;

export function findElement(mod: Mod, elementId: string): ModElement | undefined {
    return mod.elements.find(({ id }) => id === elementId);
}

/** Lifts an edit of one element to an edit of its mod. It does nothing if the element has been deleted. */
export function createElementEdit<Element extends ModElement>(
    elementId: string,
    isExpectedKind: ElementGuard<Element>,
    edit: Edit<Element>,
): Edit<Mod> {
    return (mod, context) => {
        const element = findElement(mod, elementId);
        if (element && isExpectedKind(element)) edit(element, context);
    };
}

/** Inserts `element` at `index`, numbering its name if another element has it. */
export function insertElement(mod: Mod, element: ModElement, index = mod.elements.length): void {
    const existingNames = mod.elements.map(({ displayName }) => displayName);
    mod.elements.splice(index, 0, { ...element, displayName: createUniqueName(element.displayName, existingNames) });
}

export function duplicateElement(mod: Mod, elementId: string, copyId: string): void {
    const index = getElementIndex(mod, elementId);
    insertElement(mod, { ...current(mod.elements[index]), id: copyId, exportedName: null }, index + 1);
}

export function moveElement(mod: Mod, elementId: string, indexOffset: number): void {
    const index = getElementIndex(mod, elementId);
    const [element] = mod.elements.splice(index, 1);
    mod.elements.splice(clamp(index + indexOffset, 0, mod.elements.length), 0, element);
}

export function removeElement(mod: Mod, elementId: string): void {
    mod.elements.splice(getElementIndex(mod, elementId), 1);
}

function getElementIndex(mod: Mod, elementId: string): number {
    const index = mod.elements.findIndex(({ id }) => id === elementId);
    if (index === -1) throw new Error(`elementId must name an element of mod ${mod.id}, got ${elementId}`);
    return index;
}
