import { delay } from 'es-toolkit/promise/delay';
import { useState } from 'react';

import type { ProgressListener } from '@/core/progress/progressListener';

const RENDER_INTERVAL_MS = 50;

/** The progress of an operation that occupies the JavaScript thread. `startProgress` returns the listener of one run. */
export function useProgress(): { progress: number; startProgress: () => ProgressListener } {
    const [progress, setProgress] = useState(0);

    function startProgress(): ProgressListener {
        let renderedAtMs = 0;
        setProgress(0);
        return async (nextProgress) => {
            if (nextProgress < 1 && Date.now() - renderedAtMs < RENDER_INTERVAL_MS) return;
            setProgress(nextProgress);
            await delay(0);
            renderedAtMs = Date.now();
        };
    }

    return { progress, startProgress };
}
