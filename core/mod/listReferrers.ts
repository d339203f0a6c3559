import type { ModElement } from './elementSchema';
import { listReferences } from './listReferences';
import type { Mod } from './modSchema';

/** Lists the other elements of `mod` that refer to the element `elementId`. */
export function listReferrers(mod: Mod, elementId: string): ModElement[] {
    return mod.elements.filter(
        (element) =>
            element.id !== elementId && listReferences(element).some(({ reference }) => reference.id === elementId),
    );
}
