import { modSchema, type Mod } from '@/core/mod/modSchema';
import type { FileStore } from '@/services/FileStore';

import { hasModFiles, listRevisions, readRevision } from './revisions';

/** Loads the newest valid revision. Resolves null if the mod does not exist, and rejects if it is unreadable. */
export async function loadMod(fileStore: FileStore, modId: string): Promise<Mod | null> {
    // `modId` can come from a link, and it becomes part of a path.
    if (!modSchema.shape.id.safeParse(modId).success) return null;

    const revisions = await listRevisions(fileStore, modId);
    if (revisions.length === 0 && !(await hasModFiles(fileStore, modId))) return null;

    for (const revision of revisions) {
        const mod = await readRevision(fileStore, modId, revision);
        if (mod) return mod;
    }
    throw new Error(`mod ${modId} has no valid revision among [${revisions.join(', ')}]`);
}
