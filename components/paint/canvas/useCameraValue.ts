import { useCallback, useSyncExternalStore } from 'react';

import type { ViewportCamera } from '@/components/scene/ViewportCamera';

/** Returns a value that depends on `camera`, and renders only when that value changes. */
export function useCameraValue<Value>(camera: ViewportCamera, getValue: () => Value): Value {
    const subscribeToCamera = useCallback((listener: () => void) => camera.subscribeToChanges(listener), [camera]);
    return useSyncExternalStore(subscribeToCamera, getValue);
}
