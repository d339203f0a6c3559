import { attempt } from 'es-toolkit/util/attempt';
import { strFromU8 } from 'fflate';

import { modSchema, type Mod } from '@/core/mod/modSchema';
import type { FileStore } from '@/services/FileStore';

import { getModDirectory, getRevisionPath } from './paths';

export async function hasModFiles(fileStore: FileStore, modId: string): Promise<boolean> {
    const entryNames = await fileStore.listDirectory(getModDirectory(modId));
    return entryNames.length > 0;
}

/** Lists the numbers of a mod's `mod.<revision>.json` files, newest first. */
export async function listRevisions(fileStore: FileStore, modId: string): Promise<number[]> {
    const fileNames = await fileStore.listDirectory(getModDirectory(modId));
    return fileNames
        .flatMap((fileName) => /^mod\.(\d+)\.json$/.exec(fileName)?.[1] ?? [])
        .map(Number)
        .sort((first, second) => second - first);
}

/** Resolves null if the file is truncated or does not match the schema. */
export async function readRevision(fileStore: FileStore, modId: string, revision: number): Promise<Mod | null> {
    const bytes = await fileStore.readFile(getRevisionPath(modId, revision));
    const [, mod] = attempt(() => modSchema.parse(JSON.parse(strFromU8(bytes))));
    return mod;
}
