import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import { strToU8 } from 'fflate';

import { listModTextures } from '@/core/mod/listTextures';
import { modSchema, type Mod } from '@/core/mod/modSchema';
import type { Texture } from '@/core/mod/textureSchema';
import type { FileStore } from '@/services/FileStore';

import { listTextureIds } from './listTextureIds';
import { removeModSummary, writeModSummary } from './modIndex';
import { getModDirectory, getRevisionPath, getTexturePath, STAGING_DIRECTORY } from './paths';
import { hasModFiles, listRevisions } from './revisions';
import type { Stores } from './stores';

type PngProvider = (texture: Texture) => Uint8Array | Promise<Uint8Array>;

/**
 * Writes the new textures and then a new revision of the document. No file is overwritten, so an interrupted
 * save leaves the previous state whole. `getPng` supplies each texture that the mod's directory lacks.
 */
export async function saveMod({ fileStore, settingsStore }: Stores, mod: Mod, getPng: PngProvider): Promise<void> {
    // A missing index entry is rebuilt, whereas a stale one would stay until the mod is opened.
    await removeModSummary(settingsStore, mod.id);
    if (await hasModFiles(fileStore, mod.id)) await writeNextRevision(fileStore, mod, getPng);
    else await writeFirstRevision(fileStore, mod, getPng);
    await writeModSummary(settingsStore, mod);
}

/** A new mod has no revision to fall back on, so its directory moves among the mods only once it is complete. */
async function writeFirstRevision(fileStore: FileStore, mod: Mod, getPng: PngProvider): Promise<void> {
    const stagedDirectory = getModDirectory(mod.id, STAGING_DIRECTORY);
    try {
        for (const texture of listModTextures(mod)) {
            await fileStore.writeFile(getTexturePath(mod.id, texture.id, STAGING_DIRECTORY), await getPng(texture));
        }
        await fileStore.writeFile(getRevisionPath(mod.id, 1, STAGING_DIRECTORY), encodeDocument(mod));
        // An empty target directory would make the move fail.
        await fileStore.deleteDirectory(getModDirectory(mod.id));
        await fileStore.moveDirectory(stagedDirectory, getModDirectory(mod.id));
    } catch (error) {
        await attemptAsync(() => fileStore.deleteDirectory(stagedDirectory));
        throw error;
    }
}

async function writeNextRevision(fileStore: FileStore, mod: Mod, getPng: PngProvider): Promise<void> {
    const storedTextureIds = new Set(await listTextureIds(fileStore, mod.id));
    for (const texture of listModTextures(mod).filter(({ id }) => !storedTextureIds.has(id))) {
        await fileStore.writeFile(getTexturePath(mod.id, texture.id), await getPng(texture));
    }

    const [previousRevision = 0, ...obsoleteRevisions] = await listRevisions(fileStore, mod.id);
    await fileStore.writeFile(getRevisionPath(mod.id, previousRevision + 1), encodeDocument(mod));
    // The mod is saved at this point, and the next save repeats a deletion that fails.
    await Promise.allSettled(
        obsoleteRevisions.map((revision) => fileStore.deleteFile(getRevisionPath(mod.id, revision))),
    );
}

/** Throws if `mod` is invalid, so that it never displaces the valid revisions. */
function encodeDocument(mod: Mod): Uint8Array {
    return strToU8(JSON.stringify(modSchema.parse(mod)));
}
