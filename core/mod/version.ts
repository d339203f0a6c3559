import { MAX_VERSION_COMPONENT, type ModVersion } from './modSchema';

export function incrementVersion([major, minor, patch]: ModVersion): ModVersion {
    return patch < MAX_VERSION_COMPONENT ? [major, minor, patch + 1] : [major, minor + 1, 0];
}

export function formatVersion(version: ModVersion): string {
    return version.join('.');
}
