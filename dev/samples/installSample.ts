import { listRevisions } from '@/storage/revisions';
import { saveMod } from '@/storage/saveMod';
import type { Stores } from '@/storage/stores';

import { getSamplePng, type SampleMod } from './sampleMod';

/** Saves `sample` unless it is already stored, so that a reload keeps the edits made to it. */
export async function installSample(stores: Stores, sample: SampleMod): Promise<void> {
    const revisions = await listRevisions(stores.fileStore, sample.mod.id);
    if (revisions.length === 0) await saveMod(stores, sample.mod, (texture) => getSamplePng(sample, texture));
}
