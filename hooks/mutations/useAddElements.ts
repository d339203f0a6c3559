import { createMod } from '@/core/mod/createMod';
import { createDefaultModName } from '@/core/mod/displayNames';
import { insertElement } from '@/core/mod/elementEdits';
import type { ModElement } from '@/core/mod/elementSchema';
import { applyEdit, type EditContext } from '@/core/mod/modEdit';
import { MAX_ELEMENT_COUNT, type Mod } from '@/core/mod/modSchema';
import { useFetchMod } from '@/hooks/queries/useMod';
import { useEditContext } from '@/hooks/useEditContext';
import { useUniqueModName } from '@/hooks/useUniqueModName';

import { useModDrafts } from './useModDrafts';

/** Creates the element to open, followed by any others that come with it. */
export type ElementFactory = (context: EditContext) => [ModElement, ...ModElement[]];

type AddElementsRequest = {
    createElements: ElementFactory;
    /** The name of the elements as a whole, after which a new mod is named. Defaults to the first one's name. */
    groupName?: string;
};

export class ElementLimitError extends RangeError {
    override name = 'ElementLimitError';

    constructor(elementCount: number) {
        super(`elementCount must be at most ${MAX_ELEMENT_COUNT}, got ${elementCount}`);
    }
}

/**
 * Returns a function that adds elements to the mod `modId`, or to a new mod if `modId` is undefined. It has no
 * mutation state, whose changes would render the whole picker before the editor opens.
 */
export function useAddElements(modId: string | undefined) {
    const { setDraft } = useModDrafts();
    const fetchMod = useFetchMod();
    const createUniqueModName = useUniqueModName();
    const context = useEditContext();

    function createNamedMod(elementName: string): Mod {
        const name = createUniqueModName(createDefaultModName(elementName, context.translate));
        return createMod(name, new Date(), context.generateId);
    }

    return async ({ createElements, groupName }: AddElementsRequest) => {
        const elements = createElements(context);
        const mod = modId === undefined ? createNamedMod(groupName ?? elements[0].displayName) : await fetchMod(modId);
        const elementCount = mod.elements.length + elements.length;
        if (elementCount > MAX_ELEMENT_COUNT) throw new ElementLimitError(elementCount);

        const insertElements = (draft: Mod) => elements.forEach((element) => insertElement(draft, element));
        setDraft(applyEdit(mod, insertElements, context, new Date()));
        return { modId: mod.id, elementId: elements[0].id };
    };
}
