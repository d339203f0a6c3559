import type { StorePath } from '@/services/FileStore';

export const MODS_DIRECTORY = 'documents/mods';
export const TRASH_DIRECTORY = 'documents/trash';
export const EXPORTS_DIRECTORY = 'cache/exports';
export const THUMBNAILS_DIRECTORY = 'cache/thumbnails';

export function getModDirectory(modId: string): StorePath {
    return `${MODS_DIRECTORY}/${modId}`;
}

export function getTrashedModDirectory(modId: string): StorePath {
    return `${TRASH_DIRECTORY}/${modId}`;
}

export function getRevisionPath(modId: string, revision: number): StorePath {
    return `${MODS_DIRECTORY}/${modId}/mod.${revision}.json`;
}

export function getTexturesDirectory(modId: string): StorePath {
    return `${MODS_DIRECTORY}/${modId}/textures`;
}

export function getTexturePath(modId: string, textureId: string): StorePath {
    return `${MODS_DIRECTORY}/${modId}/textures/${textureId}.png`;
}
