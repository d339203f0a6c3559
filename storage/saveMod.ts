import { strToU8 } from 'fflate';

import { listModTextures } from '@/core/mod/listTextures';
import { modSchema, type Mod } from '@/core/mod/modSchema';
import type { Texture } from '@/core/mod/textureSchema';

import { listTextureIds } from './listTextureIds';
import { removeModSummary, writeModSummary } from './modIndex';
import { getRevisionPath, getTexturePath } from './paths';
import { listRevisions } from './revisions';
import type { Stores } from './stores';

/**
 * Writes the new textures and then a new revision of the document. No file is overwritten, so an interrupted
 * save leaves the previous revision whole. `getPng` supplies each texture that the mod's directory lacks.
 */
export async function saveMod(
    { fileStore, settingsStore }: Stores,
    mod: Mod,
    getPng: (texture: Texture) => Uint8Array | Promise<Uint8Array>,
): Promise<void> {
    // An invalid document must never displace the valid revisions.
    const documentBytes = strToU8(JSON.stringify(modSchema.parse(mod)));

    const storedTextureIds = new Set(await listTextureIds(fileStore, mod.id));
    for (const texture of listModTextures(mod).filter(({ id }) => !storedTextureIds.has(id))) {
        await fileStore.writeFile(getTexturePath(mod.id, texture.id), await getPng(texture));
    }

    const [previousRevision = 0, ...obsoleteRevisions] = await listRevisions(fileStore, mod.id);
    // A missing index entry is rebuilt, whereas a stale one would stay.
    await removeModSummary(settingsStore, mod.id);
    await fileStore.writeFile(getRevisionPath(mod.id, previousRevision + 1), documentBytes);
    await writeModSummary(settingsStore, mod);
    await Promise.all(obsoleteRevisions.map((revision) => fileStore.deleteFile(getRevisionPath(mod.id, revision))));
}
