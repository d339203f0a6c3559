import { compact } from 'es-toolkit/array/compact';

import type { ModElement } from '@/core/mod/elementSchema';
import type { Mod, ModVersion } from '@/core/mod/modSchema';
import { calculateRestoredVersion } from '@/core/mod/version';

/** What this phone knows about a mod. `lastExportedVersion` remains after the mod is deleted or damaged. */
type LocalState = { storedMod: Mod | null; lastExportedVersion: ModVersion | null };

/** Returns the content of `backupMod` with a version and identifiers that the game accepts as an update. */
export function createRestoredMod(backupMod: Mod, { storedMod, lastExportedVersion }: LocalState, now: Date): Mod {
    const knownVersions = compact([backupMod.version, storedMod?.version, lastExportedVersion]);
    return {
        ...backupMod,
        version: calculateRestoredVersion(knownVersions, now.getTime() - Date.parse(backupMod.createdAt)),
        exportedNamespace: backupMod.exportedNamespace ?? storedMod?.exportedNamespace ?? null,
        elements: copyExportedNames(storedMod?.elements ?? [], backupMod.elements),
    };
}

/** Keeps the names that an export froze after the backup was made, because saved worlds refer to them. */
function copyExportedNames(storedElements: ModElement[], backupElements: ModElement[]): ModElement[] {
    const usedNames = new Set(backupElements.map(({ exportedName }) => exportedName));
    const storedNames = new Map(storedElements.map(({ id, exportedName }) => [id, exportedName]));
    return backupElements.map((element) => {
        const storedName = storedNames.get(element.id);
        const canCopyName = element.exportedName === null && storedName && !usedNames.has(storedName);
        return canCopyName ? { ...element, exportedName: storedName } : element;
    });
}
