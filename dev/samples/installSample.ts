import { getBundlePng, type ModBundle } from '@/core/backup/backupFormat';
import { listRevisions } from '@/storage/revisions';
import { saveMod } from '@/storage/saveMod';
import type { Stores } from '@/storage/stores';

/** Saves `sample` unless it is already stored, so that a reload keeps the edits made to it. */
export async function installSample(stores: Stores, sample: ModBundle): Promise<void> {
    const revisions = await listRevisions(stores.fileStore, sample.mod.id);
    if (revisions.length === 0) await saveMod(stores, sample.mod, (texture) => getBundlePng(sample, texture));
}
