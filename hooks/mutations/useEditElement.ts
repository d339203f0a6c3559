import { useMemo } from 'react';

import { createElementEdit, type ElementGuard } from '@/core/mod/elementEdits';
import type { ModElement } from '@/core/mod/elementSchema';
import type { Edit } from '@/core/mod/modEdit';

import { useEditMod } from './useEditMod';

export type ElementMutations<Element extends ModElement> = {
    editElement: (edit: Edit<Element>) => void;
    setFields: (fields: Partial<Element>) => void;
};

export function useEditElement<Element extends ModElement>(
    modId: string,
    elementId: string,
    isExpectedKind: ElementGuard<Element>,
): ElementMutations<Element> {
    const editMod = useEditMod(modId);
    return useMemo(() => {
        const editElement = (edit: Edit<Element>) => editMod(createElementEdit(elementId, isExpectedKind, edit));
        return { editElement, setFields: (fields) => editElement((draft) => Object.assign(draft, fields)) };
    }, [editMod, elementId, isExpectedKind]);
}
