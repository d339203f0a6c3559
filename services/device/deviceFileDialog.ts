import { errorCodes, isErrorWithCode, pick, saveDocuments, types } from '@react-native-documents/picker';
import { File } from 'expo-file-system';

import type { FileDialog, PickedFile } from '@/services/FileDialog';
import type { StorePath } from '@/services/FileStore';

import { resolveFile } from './resolveStorePath';

// One fixed path, so that each copy replaces the previous one.
const PICKED_FILE_COPY_PATH: StorePath = 'cache/pickedFile';

export const deviceFileDialog: FileDialog = { pickFile, saveZipFile };

async function pickFile(type: 'image' | 'any'): Promise<PickedFile | null> {
    const documents = await catchCancellation(pick({ type: type === 'image' ? types.images : types.allFiles }));
    if (documents === null) {
        return null;
    }

    const [{ uri, size }] = documents;
    const file = new File(uri);
    if (size !== null) {
        return { byteCount: size, readBytes: () => file.bytes() };
    }

    // The provider states no size, or its metadata is unreadable. On Android `file.size` asks the same provider and
    // would return 0, so a local copy is measured instead.
    const localCopy = resolveFile(PICKED_FILE_COPY_PATH);
    await file.copy(localCopy, { overwrite: true });
    return { byteCount: localCopy.size, readBytes: () => localCopy.bytes() };
}

async function saveZipFile(path: StorePath): Promise<'saved' | 'cancelled'> {
    const file = resolveFile(path);
    const documents = await catchCancellation(
        saveDocuments({ sourceUris: [file.uri], fileName: file.name, mimeType: 'application/zip', copy: true }),
    );
    if (documents === null) {
        return 'cancelled';
    }

    // Android reports some failed copies in the result instead of rejecting.
    const [{ error }] = documents;
    if (error) {
        throw new Error(`failed to save a copy of ${path}: ${error}`);
    }
    return 'saved';
}

/** Resolves null if the user cancels the dialog, which the library reports as a rejection. */
async function catchCancellation<Result>(dialogResult: Promise<Result>): Promise<Result | null> {
    try {
        return await dialogResult;
    } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
            return null;
        }
        throw error;
    }
}
