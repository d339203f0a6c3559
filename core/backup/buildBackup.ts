import { sumBy } from 'es-toolkit';
import { strToU8, zipSync, type ZipOptions } from 'fflate';

import {
    BACKUP_FORMAT_VERSION,
    getDocumentEntryPath,
    getTextureEntryPath,
    INDEX_FILE_NAME,
    type BackupIndex,
    type ModBundle,
} from './backupFormat';
import { assertContentSize, assertEntryCount, assertFileSize } from './backupLimits';

const JSON_OPTIONS: ZipOptions = { level: 1 };
// A PNG is already deflated.
const PNG_OPTIONS: ZipOptions = { level: 0 };

/** Zips `bundles` with an index. Throws `BackupError` instead of building an archive that `readBackup` would refuse. */
export function buildBackup(bundles: ModBundle[], createdAt: Date): Uint8Array {
    const index: BackupIndex = {
        formatVersion: BACKUP_FORMAT_VERSION,
        createdAt: createdAt.toISOString(),
        mods: bundles.map(({ mod }) => ({ id: mod.id, name: mod.name })),
    };
    const entries: Record<string, [Uint8Array, ZipOptions]> = {
        [INDEX_FILE_NAME]: [strToU8(JSON.stringify(index, null, 2)), JSON_OPTIONS],
    };
    for (const { mod, texturePngs } of bundles) {
        entries[getDocumentEntryPath(mod.id)] = [strToU8(JSON.stringify(mod)), JSON_OPTIONS];
        for (const [textureId, png] of texturePngs) {
            entries[getTextureEntryPath(mod.id, textureId)] = [png, PNG_OPTIONS];
        }
    }

    assertEntryCount(Object.keys(entries).length);
    assertContentSize(sumBy(Object.values(entries), ([content]) => content.length));
    const zipBytes = zipSync(entries);
    assertFileSize(zipBytes.length);
    return zipBytes;
}
