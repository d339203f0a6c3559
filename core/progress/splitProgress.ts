import type { ProgressListener } from './progressListener';

/** Returns the listeners of two consecutive steps, of which the first fills `firstRatio` of the progress. */
export function splitProgress(
    onProgress: ProgressListener | undefined,
    firstRatio: number,
): [ProgressListener, ProgressListener] {
    return [
        async (progress) => onProgress?.(progress * firstRatio),
        async (progress) => onProgress?.(firstRatio + progress * (1 - firstRatio)),
    ];
}
