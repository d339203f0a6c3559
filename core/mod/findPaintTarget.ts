import { findBlockPaintTarget } from './block/findBlockPaintTarget';
import type { ModElement } from './elementSchema';
import { findItemPaintTarget } from './item/findItemPaintTarget';
import { getMobPaintTarget } from './mob/getMobPaintTarget';
import type { PaintTarget } from './paintTarget';

/** Returns the texture that `field` of `element` holds, or undefined if it holds none. */
export function findPaintTarget(element: ModElement, field: string): PaintTarget | undefined {
    switch (element.kind) {
        case 'mob':
        case 'creature':
            return field === 'skin' ? getMobPaintTarget(element) : undefined;
        case 'weapon':
        case 'tool':
        case 'shield':
        case 'armor':
        case 'questItem':
        case 'food':
            return findItemPaintTarget(element, field);
        case 'block':
            return findBlockPaintTarget(element, field);
        case 'mechanic':
        case 'structure':
            return undefined;
    }
}
