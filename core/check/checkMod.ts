import { uniqBy } from 'es-toolkit/array/uniqBy';

import { findElement } from '@/core/mod/elementEdits';
import type { ModElement } from '@/core/mod/elementSchema';
import type { Mod } from '@/core/mod/modSchema';

import { checkBlock } from './checkBlock';
import { checkItem } from './checkItem';
import { checkMechanic } from './checkMechanic';
import { checkMob } from './checkMob';
import { checkReferences } from './checkReferences';
import { checkReferenceTypes } from './checkReferenceTypes';
import { checkStructure } from './checkStructure';
import { createError } from './createProblem';
import type { ElementProblem, Problem } from './problem';

/** For each `exportedName`, the first element that has it. */
type FirstOwners = Map<string | null, ModElement>;

const EMPTY_MOD_PROBLEM: Problem = { ...createError('emptyMod', 'elements'), elementId: null };

export function checkMod(mod: Mod): Problem[] {
    if (mod.elements.length === 0) return [EMPTY_MOD_PROBLEM];

    const firstOwners = mapFirstOwners(mod);
    return mod.elements.flatMap((element) => checkElement(element, mod, firstOwners));
}

export function checkElement(element: ModElement, mod: Mod, firstOwners = mapFirstOwners(mod)): Problem[] {
    return [
        ...checkIdentifier(element, firstOwners),
        ...checkReferences(element, mod),
        ...checkReferenceTypes(element, mod),
        ...checkKindRules(element, mod),
    ].map((problem) => ({
        ...problem,
        elementId: element.id,
        values: { name: element.displayName, ...problem.values },
    }));
}

function checkKindRules(element: ModElement, mod: Mod): ElementProblem[] {
    switch (element.kind) {
        case 'mob':
        case 'creature':
            return checkMob(element);
        case 'weapon':
        case 'tool':
        case 'shield':
        case 'armor':
        case 'questItem':
        case 'food':
            return checkItem(element, mod);
        case 'block':
            return checkBlock(element, mod);
        case 'mechanic':
            return checkMechanic(element, mod);
        case 'structure':
            return checkStructure(element, mod);
    }
}

function mapFirstOwners({ elements }: Mod): FirstOwners {
    const owners = uniqBy(elements, ({ exportedName }) => exportedName);
    return new Map(owners.map((owner) => [owner.exportedName, owner]));
}

/** Identifiers that still follow a name are unique by construction, so only frozen ones can repeat. */
function checkIdentifier(element: ModElement, firstOwners: FirstOwners): ElementProblem[] {
    if (element.exportedName === null) return [];
    const firstOwner = firstOwners.get(element.exportedName);
    if (!firstOwner || firstOwner === element) return [];

    function releaseIdentifier(draft: Mod): void {
        const draftElement = findElement(draft, element.id);
        if (draftElement) draftElement.exportedName = null;
    }

    return [
        {
            ...createError('duplicateIdentifier', 'displayName'),
            values: { otherName: firstOwner.displayName },
            fix: { labelId: 'problem.duplicateIdentifier.fix', edit: releaseIdentifier },
        },
    ];
}
