import { uniq } from 'es-toolkit/array/uniq';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { recordStep, type UndoHistory } from '@/core/history/undoHistory';
import type { Bitmap } from '@/core/paint/bitmap';
import { indexPixels } from '@/core/paint/indexPixels';

/** Consecutive pixels, as `indices` into `palette`. Above 256 colours `indices` is null and `palette` has every pixel. */
type Segment = { palette: Uint32Array; indices: Uint8Array | null };

/** The pixels of one undo step. A segment that a step leaves unchanged is shared with the step before it. */
export type Snapshot = Segment[];

const SEGMENT_PIXEL_COUNT = 16_384;
const MAX_HISTORY_BYTE_COUNT = 29_000_000;

export function createSnapshot({ pixels }: Bitmap): Snapshot {
    const segmentCount = Math.ceil(pixels.length / SEGMENT_PIXEL_COUNT);
    return range(segmentCount).map((index) => encodeSegment(getSegmentPixels(pixels, index)));
}

/** Returns the snapshot of `bitmap`, given the `snapshot` of `previousBitmap`, or null if no pixel differs. */
export function updateSnapshot(snapshot: Snapshot, previousBitmap: Bitmap, bitmap: Bitmap): Snapshot | null {
    const segments = snapshot.map((segment, index) => {
        const pixels = getSegmentPixels(bitmap.pixels, index);
        return arePixelsEqual(pixels, getSegmentPixels(previousBitmap.pixels, index)) ? segment : encodeSegment(pixels);
    });
    return segments.every((segment, index) => segment === snapshot[index]) ? null : segments;
}

export function restoreSnapshot(snapshot: Snapshot, target: Bitmap): void {
    snapshot.forEach(({ palette, indices }, segmentIndex) => {
        const pixels = getSegmentPixels(target.pixels, segmentIndex);
        if (!indices) return pixels.set(palette);
        for (let index = 0; index < indices.length; index++) pixels[index] = palette[indices[index]];
    });
}

/** Records `snapshot`. If the history then exceeds its memory limit, the oldest steps are dropped. */
export function recordSnapshot(history: UndoHistory<Snapshot>, snapshot: Snapshot): UndoHistory<Snapshot> {
    let result = recordStep(history, snapshot);
    while (countBytes([...result.past, snapshot]) > MAX_HISTORY_BYTE_COUNT && result.past.length > 1) {
        result = { ...result, past: result.past.slice(1) };
    }
    return result;
}

function countBytes(snapshots: Snapshot[]): number {
    return sumBy(uniq(snapshots.flat()), ({ palette, indices }) => palette.byteLength + (indices?.byteLength ?? 0));
}

function getSegmentPixels(pixels: Uint32Array, segmentIndex: number): Uint32Array {
    return pixels.subarray(segmentIndex * SEGMENT_PIXEL_COUNT, (segmentIndex + 1) * SEGMENT_PIXEL_COUNT);
}

function arePixelsEqual(first: Uint32Array, second: Uint32Array): boolean {
    for (let index = 0; index < first.length; index++) {
        if (first[index] !== second[index]) return false;
    }
    return true;
}

function encodeSegment(pixels: Uint32Array): Segment {
    return indexPixels(pixels) ?? { palette: pixels.slice(), indices: null };
}
