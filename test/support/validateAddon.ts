import { readAddonFiles } from './validation/addonFiles';
import { checkAtlases } from './validation/checkAtlases';
import { checkAttachables } from './validation/checkAttachables';
import { checkBlocks } from './validation/checkBlocks';
import { checkEntities } from './validation/checkEntities';
import { checkExperimentalFlags } from './validation/checkExperimentalFlags';
import { checkFilters } from './validation/checkFilters';
import { checkFormatVersions } from './validation/checkFormatVersions';
import { checkFunctions } from './validation/checkFunctions';
import { checkGeometry } from './validation/checkGeometry';
import { checkIdentifiers } from './validation/checkIdentifiers';
import { checkItems } from './validation/checkItems';
import { checkLangFile } from './validation/checkLangFile';
import { checkLootTables } from './validation/checkLootTables';
import { checkManifests } from './validation/checkManifests';
import { checkMenuCategories } from './validation/checkMenuCategories';
import { checkMolang } from './validation/checkMolang';
import { checkPackIcons } from './validation/checkPackIcons';
import { checkPaths } from './validation/checkPaths';
import { checkRecipes } from './validation/checkRecipes';
import { checkSchemas } from './validation/checkSchemas';
import { checkScripts } from './validation/checkScripts';
import { checkSounds } from './validation/checkSounds';
import { checkStructures } from './validation/checkStructures';
import { checkTrades } from './validation/checkTrades';
import { checkWorldGeneration } from './validation/checkWorldGeneration';
import { indexAddon } from './validation/indexAddon';
import { runDiagnoser } from './validation/runDiagnoser';

// Each check takes the indexed add-on and returns an iterable of findings.
const CHECKS = [
    checkSchemas,
    runDiagnoser,
    checkPaths,
    checkIdentifiers,
    checkFormatVersions,
    checkExperimentalFlags,
    checkPackIcons,
    checkLangFile,
    checkManifests,
    checkEntities,
    checkFilters,
    checkGeometry,
    checkMolang,
    checkSounds,
    checkLootTables,
    checkTrades,
    checkItems,
    checkBlocks,
    checkMenuCategories,
    checkAttachables,
    checkAtlases,
    checkRecipes,
    checkStructures,
    checkWorldGeneration,
    checkFunctions,
    checkScripts,
];

/** Returns `<path>: <message>` findings for the faults of an `.mcaddon`, or an empty list when it is valid. */
export function validateAddon(addonBytes: Uint8Array): string[] {
    const files = readAddonFiles(addonBytes);
    const archiveFindings = [...checkArchive(files)];
    if (archiveFindings.length > 0) return archiveFindings;

    const addon = indexAddon(files);
    return CHECKS.flatMap((check) => runCheck(check, addon));
}

/** Checks what every other check assumes: two packs whose files all decode. */
function* checkArchive(files) {
    for (const manifestPath of ['BP/manifest.json', 'RP/manifest.json']) {
        const count = files.filter(({ path }) => path === manifestPath).length;
        if (count !== 1) yield `${manifestPath}: archive must hold this manifest once, got ${count}`;
    }
    for (const { path, decodeError } of files) {
        if (!/^[BR]P\//.test(path)) yield `${path}: file must be inside a <suffix>_bp or <suffix>_rp directory`;
        if (decodeError) yield `${path}: cannot be decoded: ${decodeError}`;
    }
}

/** A check can throw on a file of the wrong shape, which must not hide the other checks' findings about that file. */
function runCheck(check, addon) {
    const findings = [];
    try {
        for (const finding of check(addon)) findings.push(finding);
    } catch (error) {
        findings.push(`${check.name} threw ${error.stack}`);
    }
    return findings;
}
