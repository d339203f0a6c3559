import { delay } from 'es-toolkit/promise/delay';
import { Mutex } from 'es-toolkit/promise/mutex';

import type { Bitmap } from '@/core/paint/bitmap';
import type { ProgressListener } from '@/core/progress/progressListener';

const SCROLL_END_DELAY_MS = 150;

const renderMutex = new Mutex();
let resumeAtMs = 0;

/** The `onScroll` handler of a list with thumbnails. It pauses the queue until the list has stopped. */
export function postponeThumbnails(): void {
    resumeAtMs = performance.now() + SCROLL_END_DELAY_MS;
}

/**
 * Renders one thumbnail at a time, and each of its steps in a task of its own, which lets touches through. Rejects
 * at the next step once `signal` is aborted, so that a row that scrolled away does not delay the visible ones.
 */
export async function enqueueThumbnail(
    renderThumbnail: (onProgress: ProgressListener) => Promise<Bitmap>,
    signal: AbortSignal,
): Promise<Bitmap> {
    async function startNextStep(): Promise<void> {
        do {
            await delay(Math.max(0, resumeAtMs - performance.now()), { signal });
        } while (performance.now() < resumeAtMs);
    }

    await renderMutex.acquire();
    try {
        await startNextStep();
        const bitmap = await renderThumbnail(startNextStep);
        // The caller's encoding is the last step.
        await startNextStep();
        return bitmap;
    } finally {
        renderMutex.release();
    }
}
