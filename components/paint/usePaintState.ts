import { useCallback, useSyncExternalStore } from 'react';

import type { PaintDocument, PaintState } from '@/core/paint/editor/PaintDocument';

export type PaintDocumentProps = { paintDocument: PaintDocument };

/** Returns what `selectValue` reads from the document's state, and renders only when that changes. */
export function usePaintState<Value>(paintDocument: PaintDocument, selectValue: (state: PaintState) => Value): Value {
    const subscribeToState = useCallback(
        (listener: () => void) => paintDocument.addListener('state', listener),
        [paintDocument],
    );
    return useSyncExternalStore(subscribeToState, () => selectValue(paintDocument.getState()));
}
