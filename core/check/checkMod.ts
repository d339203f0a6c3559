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
import type { ElementProblem, Problem } from './problem';

const EMPTY_MOD_PROBLEM: Problem = {
    severity: 'error',
    elementId: null,
    field: 'elements',
    titleId: 'problem.emptyMod.title',
    detailId: 'problem.emptyMod.detail',
};

export function checkMod(mod: Mod): Problem[] {
    if (mod.elements.length === 0) return [EMPTY_MOD_PROBLEM];

    return mod.elements.flatMap((element) => checkElement(element, mod));
}

export function checkElement(element: ModElement, mod: Mod): Problem[] {
    return [
        ...checkIdentifier(element, mod),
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
            return checkStructure(element);
    }
}

/** Identifiers that still follow a name are unique by construction, so only frozen ones can repeat. */
function checkIdentifier(element: ModElement, mod: Mod): ElementProblem[] {
    if (element.exportedName === null) return [];
    const firstOwner = mod.elements.find(({ exportedName }) => exportedName === element.exportedName);
    if (!firstOwner || firstOwner === element) return [];

    function releaseIdentifier(draft: Mod): void {
        const draftElement = findElement(draft, element.id);
        if (draftElement) draftElement.exportedName = null;
    }

    return [
        {
            severity: 'error',
            field: 'displayName',
            titleId: 'problem.duplicateIdentifier.title',
            detailId: 'problem.duplicateIdentifier.detail',
            values: { otherName: firstOwner.displayName },
            fix: { labelId: 'problem.duplicateIdentifier.fix', edit: releaseIdentifier },
        },
    ];
}
