import { compact } from 'es-toolkit/array/compact';
import { difference } from 'es-toolkit/array/difference';

import { listModTextures } from '@/core/mod/listTextures';
import type { FileStore } from '@/services/FileStore';

import { listTextureIds } from './listTextureIds';
import { getTexturePath } from './paths';
import { listRevisions, readRevision } from './revisions';

/** Deletes the PNGs that no stored revision refers to. Call it before editing starts: an undo can need them. */
export async function deleteUnusedTextures(fileStore: FileStore, modId: string): Promise<void> {
    const revisions = await listRevisions(fileStore, modId);
    const mods = compact(await Promise.all(revisions.map((revision) => readRevision(fileStore, modId, revision))));
    const usedIds = mods.flatMap(listModTextures).map(({ id }) => id);
    const unusedIds = difference(await listTextureIds(fileStore, modId), usedIds);
    await Promise.all(unusedIds.map((textureId) => fileStore.deleteFile(getTexturePath(modId, textureId))));
}
