import { router, type Href } from 'expo-router';
import { useRef } from 'react';

import { getElementRoute } from '@/components/shell/navigation';
import { showToast } from '@/components/ui/toasts';
import { MAX_ELEMENT_COUNT } from '@/core/mod/modSchema';
import { ElementLimitError, useAddElements, type ElementFactory } from '@/hooks/mutations/useAddElements';
import { useTranslate } from '@/hooks/useTranslate';

/** Returns a function that adds elements and replaces the screen with the first one's editor. A double tap adds once. */
export function useOpenNewElement(
    modId: string | undefined,
    getEditorRoute: (modId: string, elementId: string) => Href = getElementRoute,
): (createElements: ElementFactory, groupName?: string) => void {
    const translate = useTranslate();
    const addElements = useAddElements(modId);
    const hasStartedRef = useRef(false);

    return (createElements, groupName) => {
        if (hasStartedRef.current) return;
        hasStartedRef.current = true;
        addElements({ createElements, groupName }).then(
            (result) => router.replace(getEditorRoute(result.modId, result.elementId)),
            (error: unknown) => {
                hasStartedRef.current = false;
                const text =
                    error instanceof ElementLimitError
                        ? translate('mod.elements.limit', { max: MAX_ELEMENT_COUNT })
                        : translate('failure.loadMod');
                showToast(text, 'error');
            },
        );
    };
}
