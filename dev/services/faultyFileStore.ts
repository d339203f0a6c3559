import { noop } from 'es-toolkit/function/noop';

import { StorageFullError, type FileStore } from '@/services/FileStore';

export const DISK_MODES = ['free', 'full', 'stalled', 'damaged'] as const;

/** Returns `fileStore` with the fault that `mode` names. No fault changes a stored file. */
export function createFaultyFileStore(fileStore: FileStore, mode: (typeof DISK_MODES)[number]): FileStore {
    switch (mode) {
        case 'free':
            return fileStore;
        case 'full':
            return { ...fileStore, writeFile: (path) => Promise.reject(new StorageFullError(path)) };
        case 'stalled':
            return { ...fileStore, readFile: () => new Promise(noop) };
        case 'damaged':
            return { ...fileStore, readFile: () => Promise.resolve(new Uint8Array()) };
    }
}
