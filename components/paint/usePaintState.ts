import { useCallback, useSyncExternalStore } from 'react';

import type { PaintDocument, PaintState } from '@/core/paint/editor/PaintDocument';

export type PaintDocumentProps = { paintDocument: PaintDocument };

/** Returns one field of the document's state, and renders only when that field changes. */
export function usePaintState<Key extends keyof PaintState>(paintDocument: PaintDocument, key: Key): PaintState[Key] {
    const subscribeToState = useCallback(
        (listener: () => void) => paintDocument.addListener('state', listener),
        [paintDocument],
    );
    return useSyncExternalStore(subscribeToState, () => paintDocument.getState()[key]);
}
