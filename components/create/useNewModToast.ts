import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { showToast } from '@/components/ui/toasts';
import { useTranslate } from '@/hooks/useTranslate';

/**
 * Tells a user who comes back from making a mod where it is, because the Create tab does not show it. Call the returned
 * function before leaving the tab.
 */
export function useNewModToast(modCount: number | undefined): () => void {
    const translate = useTranslate();
    const isFocused = useIsFocused();
    const previousModCountRef = useRef<number>(undefined);

    const handleFocus = useEffectEvent(() => {
        const previousModCount = previousModCountRef.current ?? Infinity;
        previousModCountRef.current = undefined;
        if (modCount !== undefined && modCount > previousModCount) showToast(translate('create.modSaved'));
    });

    useEffect(() => {
        if (isFocused) handleFocus();
    }, [isFocused]);

    return () => {
        previousModCountRef.current = modCount;
    };
}
