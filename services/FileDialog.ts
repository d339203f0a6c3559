import type { StorePath } from './FileStore';

/** A backup is picked as `any`, because providers report a zip under several types. */
export type PickedFileType = 'png' | 'any';

export type PickedFile = {
    /** Known before reading, so that the caller can refuse an oversized file. */
    byteCount: number;
    readBytes: () => Promise<Uint8Array>;
};

/** The system's own file dialogs. */
export type FileDialog = {
    /** Resolves null if the user cancels. */
    pickFile: (type: PickedFileType) => Promise<PickedFile | null>;
    /** Copies the zip at `path` to a location that the user chooses. Rejects if the copy fails. */
    saveZipFile: (path: StorePath) => Promise<'saved' | 'cancelled'>;
};
