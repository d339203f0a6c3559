import type { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';

export type SheetController = {
    sheetRef: RefObject<TrueSheet | null>;
    /**
     * Dismisses the sheet, calls `onClose` and then `action`. On iOS a sheet must be gone before the app
     * navigates, shares or unmounts it. Calls after the first are ignored, so a double tap acts once.
     */
    dismissSheet: (action?: () => void) => void;
    handleDidDismiss: () => void;
};

/** Presents a sheet when its component mounts. The owner unmounts that component in `onClose`. */
export function useSheet(onClose: () => void): SheetController {
    const sheetRef = useRef<TrueSheet>(null);
    const presentationRef = useRef<Promise<void>>(undefined);
    const isClosingRef = useRef(false);

    useEffect(() => {
        Keyboard.dismiss();
        presentationRef.current ??= sheetRef.current?.present();
    }, []);

    async function dismissAndRun(action?: () => void): Promise<void> {
        if (isClosingRef.current) return;
        isClosingRef.current = true;
        await presentationRef.current;
        await sheetRef.current?.dismiss();
        onClose();
        action?.();
    }

    function handleDidDismiss(): void {
        if (isClosingRef.current) return;
        isClosingRef.current = true;
        onClose();
    }

    return { sheetRef, dismissSheet: (action) => void dismissAndRun(action), handleDidDismiss };
}
