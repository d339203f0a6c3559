import type { StorePath } from '@/services/FileStore';

export const MODS_DIRECTORY = 'documents/mods';
export const STAGING_DIRECTORY = 'documents/staging';
export const TRASH_DIRECTORY = 'documents/trash';
export const EXPORTS_DIRECTORY = 'cache/exports';
export const THUMBNAILS_DIRECTORY = 'cache/thumbnails';

export function getModDirectory(modId: string, parentDirectory: StorePath = MODS_DIRECTORY): StorePath {
    return `${parentDirectory}/${modId}`;
}

export function getTrashedModDirectory(modId: string): StorePath {
    return getModDirectory(modId, TRASH_DIRECTORY);
}

export function getRevisionPath(modId: string, revision: number, parentDirectory?: StorePath): StorePath {
    return `${getModDirectory(modId, parentDirectory)}/mod.${revision}.json`;
}

export function getTexturesDirectory(modId: string, parentDirectory?: StorePath): StorePath {
    return `${getModDirectory(modId, parentDirectory)}/textures`;
}

export function getTexturePath(modId: string, textureId: string, parentDirectory?: StorePath): StorePath {
    return `${getTexturesDirectory(modId, parentDirectory)}/${textureId}.png`;
}
