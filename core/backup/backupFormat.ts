import { z } from 'zod';

import { modSchema, type Mod } from '@/core/mod/modSchema';
import type { Texture, TextureLoader } from '@/core/mod/textureSchema';
import { decodePng } from '@/core/paint/png';

export const BACKUP_FORMAT_VERSION = 1;
export const INDEX_FILE_NAME = 'mobsmith-backup.json';

/** The name identifies a mod to the user when its document is unreadable. */
const indexEntrySchema = modSchema.pick({ id: true, name: true });

export const backupIndexSchema = z.object({
    formatVersion: z.literal(BACKUP_FORMAT_VERSION),
    createdAt: z.iso.datetime(),
    mods: z.array(indexEntrySchema),
});

export type BackupIndex = z.infer<typeof backupIndexSchema>;
export type IndexEntry = z.infer<typeof indexEntrySchema>;

/** A mod with the PNG of each of its textures, by texture id. */
export type ModBundle = { mod: Mod; texturePngs: Map<string, Uint8Array> };

export function getBundlePng({ texturePngs }: ModBundle, texture: Texture): Uint8Array {
    const png = texturePngs.get(texture.id);
    if (!png) throw new Error(`texturePngs has no PNG for texture ${texture.id}`);
    return png;
}

export function createBundleTextureLoader(bundle: ModBundle): TextureLoader {
    return (texture) => Promise.resolve(decodePng(getBundlePng(bundle, texture)));
}

export function getDocumentEntryPath(modId: string): string {
    return `mods/${modId}/mod.json`;
}

export function getTextureEntryPath(modId: string, textureId: string): string {
    return `mods/${modId}/textures/${textureId}.png`;
}

/** Returns the `modId` of a document or texture path, or an empty string for a path outside any directory. */
export function getEntryModId(path: string): string {
    return path.split('/').at(1) ?? '';
}
