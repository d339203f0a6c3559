import { type Directory, type File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { type FileStore, StorageFullError, type StorePath } from '@/services/FileStore';

import { resolveDirectory, resolveFile } from './resolveStorePath';

// The OS reports raw free space, part of which it reserves: iOS can refuse a write with 100 MB free.
const LOW_DISK_SPACE_BYTES = 200 * 1024 * 1024;

export const deviceFileStore: FileStore = {
    hasFile: async (path) => resolveFile(path).exists,
    readFile: async (path) => resolveFile(path).bytes(),
    writeFile,
    listDirectory,
    moveDirectory,
    deleteFile: async (path) => deleteIfExists(resolveFile(path)),
    deleteDirectory: async (path) => deleteIfExists(resolveDirectory(path)),
    getImageUri: async (path) => resolveFile(path).uri,
};

async function writeFile(path: StorePath, bytes: Uint8Array): Promise<void> {
    const file = resolveFile(path);
    try {
        createParentDirectories(file);
        file.write(bytes);
    } catch (cause) {
        // Classified before the deletion, which frees space.
        const error = isDiskFull(cause) ? new StorageFullError(path, { cause }) : cause;
        deleteIfExists(file);
        throw error;
    }

    // On a nearly full disk, Android stores a prefix of `bytes` and throws nothing.
    const storedByteCount = file.size;
    if (storedByteCount !== bytes.byteLength) {
        deleteIfExists(file);
        const cause = new Error(`stored ${storedByteCount} of ${bytes.byteLength} bytes`);
        throw new StorageFullError(path, { cause });
    }
}

async function listDirectory(path: StorePath): Promise<string[]> {
    const directory = resolveDirectory(path);
    // `directory.list` blocks the JavaScript thread, where it parses two URLs and creates a native object per entry.
    return directory.exists ? readDirectoryAsync(directory.uri) : [];
}

async function moveDirectory(sourcePath: StorePath, targetPath: StorePath): Promise<void> {
    const targetDirectory = resolveDirectory(targetPath);
    // Like `mv`, `move` would put the source inside an existing target directory.
    if (targetDirectory.exists) {
        throw new Error(`targetPath must not exist, got ${targetPath}`);
    }
    createParentDirectories(targetDirectory);
    await resolveDirectory(sourcePath).move(targetDirectory);
}

function createParentDirectories(entry: File | Directory): void {
    entry.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfExists(entry: File | Directory): void {
    if (entry.exists) {
        entry.delete();
    }
}

/** A full disk has no error code. Android names ENOSPC in some messages, and the iOS message is localised. */
function isDiskFull(writeError: unknown): boolean {
    // Despite its declared type, the property is null on iOS if the file system cannot be queried.
    const availableBytes = Paths.availableDiskSpace ?? Infinity;
    return String(writeError).includes('ENOSPC') || availableBytes < LOW_DISK_SPACE_BYTES;
}
