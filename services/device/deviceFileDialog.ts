import { errorCodes, isErrorWithCode, keepLocalCopy, pick, saveDocuments, types } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileDialog, PickedFile, PickedFileType } from '@/services/FileDialog';
import type { StorePath } from '@/services/FileStore';

import { resolveFile } from './resolveStorePath';

// One fixed path, so that each copy replaces the previous one.
const PICKED_FILE_COPY_PATH: StorePath = 'cache/pickedFile';

// Android filters by MIME type, and iOS by uniform type identifier.
const NATIVE_FILE_TYPES: Record<PickedFileType, string> = {
    png: Platform.OS === 'ios' ? 'public.png' : 'image/png',
    any: types.allFiles,
};

export const deviceFileDialog: FileDialog = { pickFile, saveZipFile };

async function pickFile(type: PickedFileType): Promise<PickedFile | null> {
    const documents = await catchCancellation(pick({ type: NATIVE_FILE_TYPES[type] }));
    if (documents === null) {
        return null;
    }

    const [{ uri, size }] = documents;
    if (size !== null) {
        return { byteCount: size, readBytes: async () => new File(uri).bytes() };
    }

    // The provider states no size, or its metadata is unreadable. On Android `File.size` asks the same provider and
    // would return 0, so a local copy is measured instead.
    const localCopy = await copyToCache(uri);
    return { byteCount: localCopy.size, readBytes: () => localCopy.bytes() };
}

async function copyToCache(uri: string): Promise<File> {
    const localCopy = resolveFile(PICKED_FILE_COPY_PATH);
    // `keepLocalCopy` reads to the end of a stream; on Android `File.copy` trusts its length, which is 0 for a pipe.
    const [result] = await keepLocalCopy({
        files: [{ uri, fileName: localCopy.name }],
        destination: 'cachesDirectory',
    });
    if (result.status === 'error') {
        throw new Error(`failed to copy ${uri} to the cache: ${result.copyError}`);
    }

    // The library creates a new directory for each copy and never deletes it.
    const temporaryFile = new File(result.localUri);
    const temporaryDirectory = temporaryFile.parentDirectory;
    await temporaryFile.move(localCopy, { overwrite: true });
    temporaryDirectory.delete();
    return localCopy;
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
