import { buildDeflatedZip } from '@/core/archive/buildDeflatedZip';
import { getNamespace } from '@/core/mod/identifiers';
import type { Mod } from '@/core/mod/modSchema';
import { formatVersion } from '@/core/mod/version';
import type { ProgressListener } from '@/core/progress/progressListener';
import { splitProgress } from '@/core/progress/splitProgress';

import { getExportFileName, type ExportedFile } from '../buildAddon';
import type { CompilerInput } from '../compileContext';
import { createPackEntries, createZipEntries } from '../createPackEntries';
import { sanitizeText } from '../sanitizeText';
import { encodeLevelDat } from './encodeLevelDat';

// deepslate encodes each half of a surrogate pair separately, which is not UTF-8. Emoji joiners go with them.
const UNENCODABLE_PATTERN = /[\uD800-\uDFFF]|\u200D|\uFE0F/g;

const COMPILE_PROGRESS_RATIO = 0.25;

/** Zips a flat world that has both packs of a mod embedded and active. The game generates its chunks on first load. */
export async function buildWorld(
    input: CompilerInput,
    exportedAt: Date,
    onProgress?: ProgressListener,
): Promise<ExportedFile> {
    // In Survival the player has no other way to get the mod's items.
    const mod = { ...input.mod, givesItemsOnJoin: true };
    const levelName = getLevelName(mod);
    const levelDat = encodeLevelDat(levelName, exportedAt);
    const [onCompileProgress, onZipProgress] = splitProgress(onProgress, COMPILE_PROGRESS_RATIO);
    const packEntries = await createPackEntries(
        { ...input, mod },
        { behaviorPrefix: 'behavior_packs/', resourcePrefix: 'resource_packs/', onProgress: onCompileProgress },
    );
    const worldEntries = createZipEntries({
        'level.dat': levelDat,
        'level.dat_old': levelDat,
        'levelname.txt': levelName,
        'world_behavior_packs.json': [{ pack_id: mod.behaviorPackUuid, version: mod.version }],
        'world_resource_packs.json': [{ pack_id: mod.resourcePackUuid, version: mod.version }],
    });
    const bytes = await buildDeflatedZip({ ...worldEntries, ...packEntries }, onZipProgress);
    return { fileName: getExportFileName(mod, 'mcworld'), bytes };
}

function getLevelName(mod: Mod): string {
    const name = sanitizeText(mod.name.replace(UNENCODABLE_PATTERN, '')) || getNamespace(mod);
    return `${name} ${formatVersion(mod.version)}`;
}
