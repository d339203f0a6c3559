import type { TrueSheet } from '@lodev09/react-native-true-sheet';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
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

    async function dismissAndRun(action?: () => void): Promise<void> {
        if (isClosingRef.current) return;
        isClosingRef.current = true;
        await presentationRef.current;
        await dismissNativeSheet(sheetRef);
        onClose();
        action?.();
    }

    function handleDidDismiss(): void {
        if (isClosingRef.current) return;
        isClosingRef.current = true;
        onClose();
    }

    // Without `onClose`, the owner would count the sheet as open and could never present it again.
    const handlePresentationError = useEffectEvent((error: unknown) => {
        console.error('sheet presentation failed', error);
        handleDidDismiss();
    });

    useEffect(() => {
        Keyboard.dismiss();
        presentationRef.current ??= sheetRef.current?.present().catch((error) => handlePresentationError(error));
    }, []);

    // A link or a render error can unmount an open sheet, which on iOS would stay visible and block all touches.
    // Only a layout effect's cleanup runs while `sheetRef` is still attached.
    useLayoutEffect(
        () => () => {
            if (!isClosingRef.current) void dismissNativeSheet(sheetRef);
        },
        [],
    );

    return { sheetRef, dismissSheet: (action) => void dismissAndRun(action), handleDidDismiss };
}

/** Never rejects: `dismiss` fails if the native view no longer exists, and then nothing is left to dismiss. */
async function dismissNativeSheet(sheetRef: SheetController['sheetRef']): Promise<void> {
    await attemptAsync(async () => sheetRef.current?.dismiss());
}
