import { listModTextures } from '@/core/mod/listTextures';
import { MOD_FORMAT_VERSION, modSchema } from '@/core/mod/modSchema';

import { getDocumentEntryPath, getTextureEntryPath, type ModBundle } from './backupFormat';
import { findTextureFault, type TextureFault } from './findTextureFault';
import { parseVersionedJson } from './parseVersionedJson';
import type { ExtractedFiles } from './zipEntries';

export type ModFault = 'damagedDocument' | 'newerFormat' | TextureFault;

/** Returns the mod `modId` from the files of a backup, or the reason that it is unreadable. */
export function readModBundle(files: ExtractedFiles, modId: string): ModBundle | ModFault {
    const mod = parseVersionedJson(files.get(getDocumentEntryPath(modId)), modSchema, MOD_FORMAT_VERSION);
    if (mod === 'newerFormat') return 'newerFormat';
    if (mod === 'damaged' || mod.id !== modId) return 'damagedDocument';

    const texturePngs = new Map<string, Uint8Array>();
    for (const texture of listModTextures(mod)) {
        const png = files.get(getTextureEntryPath(modId, texture.id));
        if (!png) return 'damagedTexture';
        const fault = findTextureFault(png, texture);
        if (fault) return fault;
        texturePngs.set(texture.id, png);
    }
    return { mod, texturePngs };
}
