import type { StorePath } from './FileStore';

export type PickedFile = {
    /** Known before reading, so that the caller can refuse an oversized file. */
    byteCount: number;
    readBytes: () => Promise<Uint8Array>;
};

/** The system's own file dialogs. */
export type FileDialog = {
    /** Resolves null if the user cancels. */
    pickFile: (type: 'image' | 'any') => Promise<PickedFile | null>;
    /** Copies the zip at `path` to a location that the user chooses. Rejects if the copy fails. */
    saveZipFile: (path: StorePath) => Promise<'saved' | 'cancelled'>;
};
