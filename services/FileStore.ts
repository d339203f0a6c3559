/**
 * A `/`-separated path under one of two roots: `documents` is permanent and the OS may clear `cache`. Paths are
 * relative because the app's directory moves when iOS updates the app.
 */
export type StorePath = `documents/${string}` | `cache/${string}`;

export type FileStore = {
    hasFile: (path: StorePath) => Promise<boolean>;
    /** Rejects if the file does not exist. */
    readFile: (path: StorePath) => Promise<Uint8Array>;
    /** Creates parent directories. On failure it leaves no file, and rejects with `StorageFullError` if the disk is full. */
    writeFile: (path: StorePath, bytes: Uint8Array) => Promise<void>;
    /** Lists the names of the files and directories directly inside `path`; none if it does not exist. */
    listDirectory: (path: StorePath) => Promise<string[]>;
    /** Creates the parents of `targetPath`, which must not exist. */
    moveDirectory: (sourcePath: StorePath, targetPath: StorePath) => Promise<void>;
    /** Does nothing if the file does not exist. */
    deleteFile: (path: StorePath) => Promise<void>;
    /** Deletes recursively. Does nothing if the directory does not exist. */
    deleteDirectory: (path: StorePath) => Promise<void>;
    /** Returns a URI of an existing PNG that `Image` can show. */
    getImageUri: (path: StorePath) => Promise<string>;
};

export class StorageFullError extends Error {
    override name = 'StorageFullError';

    constructor(path: StorePath, options?: ErrorOptions) {
        super(`no space left to write ${path}`, options);
    }
}
