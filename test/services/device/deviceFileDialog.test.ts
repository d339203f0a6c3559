import { File, Paths } from 'expo-file-system';
import { NativeModules, Platform } from 'react-native';

import { deviceFileDialog } from '@/services/device/deviceFileDialog';

// Only the native module is replaced, so the library's own platform-specific code runs.
jest.mock('@react-native-documents/picker', () => {
    const { NativeModules } = jest.requireActual('react-native');
    NativeModules.RNDocumentPicker = {
        pick: jest.fn(),
        keepLocalCopy: jest.fn(),
        saveDocument: jest.fn(),
        writeDocuments: jest.fn(),
    };
    return jest.requireActual('@react-native-documents/picker');
});

const nativePicker = NativeModules.RNDocumentPicker;
const CANCELLATION_ERROR = Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });
const IN_PROGRESS_ERROR = Object.assign(new Error('a dialog is open'), { code: 'ASYNC_OP_IN_PROGRESS' });

afterEach(() => jest.clearAllMocks());

describe('pickFile', () => {
    const DOCUMENT_URI = Platform.select({ android: 'content://provider/document/7', ios: 'file:///tmp/Inbox/a.zip' });
    const LOCAL_COPY_URI = 'file:///mock/cache/unique-directory/pickedFile';

    function writeTestFile(uri: string, bytes: number[]) {
        const file = new File(uri);
        file.create({ intermediates: true, overwrite: true });
        file.write(new Uint8Array(bytes));
    }

    function mockPickedDocument({ bytes = [1, 2, 3], size = 3, error = null } = {}) {
        writeTestFile(DOCUMENT_URI, bytes);
        nativePicker.pick.mockResolvedValue([{ uri: DOCUMENT_URI, nativeType: null, size, error }]);
        nativePicker.keepLocalCopy.mockImplementation(async () => {
            writeTestFile(LOCAL_COPY_URI, bytes);
            return [{ status: 'success', localUri: LOCAL_COPY_URI }];
        });
    }

    it.each([
        ['any', Platform.select({ android: '*/*', ios: 'public.item' })],
        ['png', Platform.select({ android: 'image/png', ios: 'public.png' })],
    ] as const)('opens the dialog for %s with the type %s', async (type, nativeType) => {
        mockPickedDocument();

        await deviceFileDialog.pickFile(type);

        expect(nativePicker.pick).toHaveBeenCalledWith({
            type: [nativeType],
            mode: 'import',
            allowMultiSelection: false,
            allowVirtualFiles: false,
        });
    });

    it('reports the size that the picker states', async () => {
        mockPickedDocument({ size: 5_000_000_000 });

        const pickedFile = await deviceFileDialog.pickFile('any');

        expect(pickedFile.byteCount).toBe(5_000_000_000);
    });

    it('measures the file when the picker states no size', async () => {
        mockPickedDocument({ bytes: [1, 2], size: null });

        const pickedFile = await deviceFileDialog.pickFile('any');

        expect(pickedFile.byteCount).toBe(2);
    });

    it('measures the file when the picker resolves with a metadata error', async () => {
        mockPickedDocument({ bytes: [1, 2], size: null, error: 'Could not read file metadata' });

        const pickedFile = await deviceFileDialog.pickFile('any');

        expect(pickedFile.byteCount).toBe(2);
    });

    it('measures a second file of unknown size', async () => {
        mockPickedDocument({ bytes: [1, 2], size: null });
        await deviceFileDialog.pickFile('any');
        mockPickedDocument({ bytes: [1], size: null });

        const pickedFile = await deviceFileDialog.pickFile('any');

        expect(pickedFile.byteCount).toBe(1);
    });

    it('copies a file of unknown size to the cache', async () => {
        mockPickedDocument({ size: null });

        await deviceFileDialog.pickFile('any');

        expect(nativePicker.keepLocalCopy).toHaveBeenCalledWith({
            files: [{ uri: DOCUMENT_URI, fileName: 'pickedFile' }],
            destination: 'cachesDirectory',
        });
    });

    it('deletes the directory that the library creates for the copy', async () => {
        mockPickedDocument({ size: null });

        await deviceFileDialog.pickFile('any');

        expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['pickedFile']);
    });

    it('rejects when the copy resolves with an error', async () => {
        mockPickedDocument({ size: null });
        nativePicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No input stream was found' }]);

        await expect(deviceFileDialog.pickFile('any')).rejects.toThrow('No input stream was found');
    });

    it.each([3, null])('reads nothing before readBytes when the stated size is %p', async (size) => {
        const bytesSpy = jest.spyOn(File.prototype, 'bytes');
        mockPickedDocument({ size });

        await deviceFileDialog.pickFile('any');

        expect(bytesSpy).not.toHaveBeenCalled();
    });

    it.each([3, null])('reads the content when the stated size is %p', async (size) => {
        mockPickedDocument({ bytes: [7, 8, 9], size });

        const pickedFile = await deviceFileDialog.pickFile('any');

        expect(await pickedFile.readBytes()).toEqual(new Uint8Array([7, 8, 9]));
    });

    it('resolves null when the user cancels', async () => {
        nativePicker.pick.mockRejectedValue(CANCELLATION_ERROR);

        expect(await deviceFileDialog.pickFile('any')).toBeNull();
    });

    it('rethrows any other error', async () => {
        nativePicker.pick.mockRejectedValue(IN_PROGRESS_ERROR);

        await expect(deviceFileDialog.pickFile('any')).rejects.toBe(IN_PROGRESS_ERROR);
    });
});

describe('saveZipFile', () => {
    const PATH = 'cache/backups/mods.zip';
    // Android shows the dialog in `saveDocument` and copies in `writeDocuments`; iOS does both in the latter.
    const showSaveDialog = Platform.select({ android: nativePicker.saveDocument, ios: nativePicker.writeDocuments });

    beforeEach(() => {
        nativePicker.saveDocument.mockResolvedValue({ uri: 'content://provider/document/8' });
        nativePicker.writeDocuments.mockResolvedValue([{ name: 'mods.zip', error: null }]);
    });

    it('opens the dialog with the URI, name and type of the zip', async () => {
        await deviceFileDialog.saveZipFile(PATH);

        expect(showSaveDialog).toHaveBeenCalledWith({
            sourceUris: ['file:///mock/cache/backups/mods.zip'],
            fileName: 'mods.zip',
            mimeType: 'application/zip',
            copy: true,
        });
    });

    it('resolves "saved" after the copy', async () => {
        expect(await deviceFileDialog.saveZipFile(PATH)).toBe('saved');
    });

    it('resolves "cancelled" when the user cancels', async () => {
        showSaveDialog.mockRejectedValue(CANCELLATION_ERROR);

        expect(await deviceFileDialog.saveZipFile(PATH)).toBe('cancelled');
    });

    it('rejects when the copy resolves with an error', async () => {
        nativePicker.writeDocuments.mockResolvedValue([{ name: 'mods.zip', error: 'No data was copied' }]);

        await expect(deviceFileDialog.saveZipFile(PATH)).rejects.toThrow(
            'failed to save a copy of cache/backups/mods.zip: No data was copied',
        );
    });

    it('rethrows any other error', async () => {
        showSaveDialog.mockRejectedValue(IN_PROGRESS_ERROR);

        await expect(deviceFileDialog.saveZipFile(PATH)).rejects.toBe(IN_PROGRESS_ERROR);
    });
});
