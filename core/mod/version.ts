import { clamp } from 'es-toolkit/math/clamp';

import { MAX_VERSION_COMPONENT, type ModVersion } from './modSchema';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_DAY = 24 * 60;

export function incrementVersion(version: ModVersion): ModVersion {
    const [major, minor, patch] = version;
    return patch < MAX_VERSION_COMPONENT ? [major, minor, patch + 1] : incrementMinorVersion(version);
}

export function formatVersion(version: ModVersion): string {
    return version.join('.');
}

export function getHighestVersion(versions: ModVersion[]): ModVersion {
    return versions.reduce((first, second) => (isHigherVersion(first, second) ? first : second));
}

/**
 * Returns a version above all `knownVersions`. After a reinstall the game can hold versions of which the app has no
 * record, including those that followed an earlier restore, so the result also grows with `modAgeMs`.
 */
export function calculateRestoredVersion(knownVersions: ModVersion[], modAgeMs: number): ModVersion {
    const highestVersion = getHighestVersion(knownVersions);
    const ageVersion = convertAgeToVersion(modAgeMs);
    return isHigherVersion(ageVersion, highestVersion) ? ageVersion : incrementMinorVersion(highestVersion);
}

/** The minor component counts days from 1, and the patch component counts the remaining minutes. */
function convertAgeToVersion(ageMs: number): ModVersion {
    const minuteCount = clamp(Math.floor(ageMs / MS_PER_MINUTE), 0, MAX_VERSION_COMPONENT * MINUTES_PER_DAY - 1);
    return [1, 1 + Math.floor(minuteCount / MINUTES_PER_DAY), minuteCount % MINUTES_PER_DAY];
}

function incrementMinorVersion([major, minor]: ModVersion): ModVersion {
    return minor < MAX_VERSION_COMPONENT ? [major, minor + 1, 0] : [major + 1, 0, 0];
}

/** Compares the first components that differ. */
function isHigherVersion(first: ModVersion, second: ModVersion): boolean {
    return (first[0] - second[0] || first[1] - second[1] || first[2] - second[2]) > 0;
}
