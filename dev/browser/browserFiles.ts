import { del, entries, set } from 'idb-keyval';

import type { FileDialog, PickedFile, PickedFileType } from '@/services/FileDialog';
import type { FileStore, StorePath } from '@/services/FileStore';

import { createMemoryFileStore } from '../services/memoryFileStore';

/** Creates a file store that survives a reload in IndexedDB. */
export async function loadBrowserFileStore(): Promise<FileStore> {
    const files = new Map(await entries<string, Uint8Array>());
    return createMemoryFileStore(files, (path, bytes) => (bytes ? set(path, bytes) : del(path)));
}

export async function downloadFile(fileStore: FileStore, path: StorePath): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([new Uint8Array(await fileStore.readFile(path))]));
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
    URL.revokeObjectURL(link.href);
}

export function createBrowserFileDialog(fileStore: FileStore): FileDialog {
    return {
        pickFile,
        async saveZipFile(path) {
            await downloadFile(fileStore, path);
            return 'saved';
        },
    };
}

function pickFile(type: PickedFileType): Promise<PickedFile | null> {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), {
            type: 'file',
            accept: type === 'png' ? 'image/png' : '',
        });
        input.addEventListener('cancel', () => resolve(null));
        input.addEventListener('change', () => {
            const file = input.files?.item(0);
            resolve(
                file ? { byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) } : null,
            );
        });
        input.click();
    });
}
