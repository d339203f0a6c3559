import type { FileStore } from '@/services/FileStore';

import { getTexturesDirectory } from './paths';

export async function listTextureIds(fileStore: FileStore, modId: string): Promise<string[]> {
    const fileNames = await fileStore.listDirectory(getTexturesDirectory(modId));
    return fileNames.map((fileName) => fileName.replace(/\.png$/, ''));
}
