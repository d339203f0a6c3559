import { strToU8 } from 'fflate';

import {
    BACKUP_FORMAT_VERSION,
    getDocumentEntryPath,
    getTextureEntryPath,
    INDEX_FILE_NAME,
    type BackupIndex,
    type ModBundle,
} from './backupFormat';

/** Returns the index, the documents and the PNGs of a backup, by their paths in the archive. */
export function createBackupFiles(bundles: ModBundle[], createdAt: Date): Record<string, Uint8Array> {
    const index: BackupIndex = {
        formatVersion: BACKUP_FORMAT_VERSION,
        createdAt: createdAt.toISOString(),
        mods: bundles.map(({ mod }) => ({ id: mod.id, name: mod.name })),
    };
    const files: Record<string, Uint8Array> = { [INDEX_FILE_NAME]: strToU8(JSON.stringify(index, null, 2)) };
    for (const { mod, texturePngs } of bundles) {
        files[getDocumentEntryPath(mod.id)] = strToU8(JSON.stringify(mod));
        for (const [textureId, png] of texturePngs) files[getTextureEntryPath(mod.id, textureId)] = png;
    }
    return files;
}
