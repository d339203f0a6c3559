import { uniq } from 'es-toolkit';

import { createPngDataUri } from '@/core/paint/png';
import type { FileStore, StorePath } from '@/services/FileStore';

/** Receives each change to a file; `bytes` is undefined for a deletion. */
type ChangeListener = (path: string, bytes: Uint8Array | undefined) => Promise<void>;

/** Creates a file store over `files`, a map from path to content. Directories exist only through their files. */
export function createMemoryFileStore(files = new Map<string, Uint8Array>(), onChange?: ChangeListener): FileStore {
    async function setFile(path: string, bytes: Uint8Array | undefined): Promise<void> {
        if (bytes) files.set(path, bytes);
        else files.delete(path);
        await onChange?.(path, bytes);
    }

    async function readFile(path: StorePath): Promise<Uint8Array> {
        const bytes = files.get(path);
        if (!bytes) throw new Error(`path must name a file, got ${path}`);
        return bytes;
    }

    function listRelativePaths(directory: StorePath): string[] {
        const prefix = `${directory}/`;
        return [...files.keys()].filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
    }

    async function deleteDirectory(directory: StorePath): Promise<void> {
        await Promise.all(listRelativePaths(directory).map((path) => setFile(`${directory}/${path}`, undefined)));
    }

    async function moveDirectory(source: StorePath, target: StorePath): Promise<void> {
        if (listRelativePaths(target).length > 0) throw new Error(`targetPath must not exist, got ${target}`);
        await Promise.all(
            listRelativePaths(source).map((path) => setFile(`${target}/${path}`, files.get(`${source}/${path}`))),
        );
        await deleteDirectory(source);
    }

    return {
        readFile,
        moveDirectory,
        deleteDirectory,
        writeFile: setFile,
        hasFile: async (path) => files.has(path),
        deleteFile: (path) => setFile(path, undefined),
        listDirectory: async (directory) => uniq(listRelativePaths(directory).map((path) => path.split('/')[0])),
        getImageUri: async (path) => createPngDataUri(await readFile(path)),
    };
}
