import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { deviceFileStore } from '@/services/device/deviceFileStore';
import { StorageFullError } from '@/services/FileStore';

// jest-expo replaces the native module with the in-memory file system that expo-file-system ships.

const PATH = 'documents/mods/a/mod.1.json';
const URI = 'file:///mock/document/mods/a/mod.1.json';
const BYTES = new Uint8Array([1, 2, 3]);
const MEGABYTE = 1024 * 1024;

/** Makes the next write store only its first byte and return normally. */
function mockShortWrite() {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File, content) {
        this.write(content.slice(0, 1));
    });
}

/** Makes the next write store only its first byte and throw `error`. */
function mockWriteError(error: Error) {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File, content) {
        this.write(content.slice(0, 1));
        throw error;
    });
}

function mockAvailableDiskSpace(byteCount: number | null) {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount);
}

afterEach(() => {
    jest.restoreAllMocks();
    [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

describe('hasFile', () => {
    it('finds a written file', async () => {
        await deviceFileStore.writeFile(PATH, BYTES);

        expect(await deviceFileStore.hasFile(PATH)).toBe(true);
    });

    it('does not find a missing file', async () => {
        expect(await deviceFileStore.hasFile(PATH)).toBe(false);
    });
});

describe('writeFile', () => {
    it.each([
        ['documents/mods/a/mod.1.json', 'file:///mock/document/mods/a/mod.1.json'],
        ['cache/exports/a.mcaddon', 'file:///mock/cache/exports/a.mcaddon'],
    ] as const)('stores %s at %s', async (path, uri) => {
        await deviceFileStore.writeFile(path, BYTES);

        expect(await new File(uri).bytes()).toEqual(BYTES);
    });

    it('keeps the other files of an existing directory', async () => {
        await deviceFileStore.writeFile(PATH, BYTES);

        await deviceFileStore.writeFile('documents/mods/a/mod.2.json', BYTES);

        expect(new File(URI).exists).toBe(true);
    });

    it('attempts the write when little space is available', async () => {
        mockAvailableDiskSpace(MEGABYTE);

        await deviceFileStore.writeFile(PATH, BYTES);

        expect(new File(URI).size).toBe(3);
    });

    it('reports a full disk after a short write', async () => {
        mockShortWrite();

        await expect(deviceFileStore.writeFile(PATH, BYTES)).rejects.toThrow(StorageFullError);
    });

    it('reports a full disk when the error names ENOSPC', async () => {
        mockWriteError(new Error('write failed: ENOSPC (No space left on device)'));

        await expect(deviceFileStore.writeFile(PATH, BYTES)).rejects.toThrow(StorageFullError);
    });

    it('reports a full disk for a localised error with less than 200 MB available', async () => {
        mockAvailableDiskSpace(199 * MEGABYTE);
        mockWriteError(new Error('Die Datei konnte nicht gesichert werden.'));

        await expect(deviceFileStore.writeFile(PATH, BYTES)).rejects.toThrow(StorageFullError);
    });

    it('reports a full disk when there is no space for the parent directory', async () => {
        mockAvailableDiskSpace(0);
        jest.spyOn(Directory.prototype, 'create').mockImplementation(() => {
            throw new Error('directory already exists or could not be created');
        });

        await expect(deviceFileStore.writeFile(PATH, BYTES)).rejects.toThrow(StorageFullError);
    });

    it.each([200 * MEGABYTE, null])('rethrows any other error when availableDiskSpace is %p', async (byteCount) => {
        const error = new Error('open failed: EACCES (Permission denied)');
        mockAvailableDiskSpace(byteCount);
        mockWriteError(error);

        await expect(deviceFileStore.writeFile(PATH, BYTES)).rejects.toBe(error);
    });

    it('leaves no file after a short write', async () => {
        mockShortWrite();

        await expect(deviceFileStore.writeFile(PATH, BYTES)).rejects.toThrow();

        expect(new File(URI).exists).toBe(false);
    });

    it('leaves no file after a write error', async () => {
        mockWriteError(new Error('write failed: EIO (I/O error)'));

        await expect(deviceFileStore.writeFile(PATH, BYTES)).rejects.toThrow();

        expect(new File(URI).exists).toBe(false);
    });
});

describe('readFile', () => {
    it('returns the stored bytes', async () => {
        await deviceFileStore.writeFile(PATH, BYTES);

        expect(await deviceFileStore.readFile(PATH)).toEqual(BYTES);
    });

    it('rejects for a missing file', async () => {
        await expect(deviceFileStore.readFile(PATH)).rejects.toThrow();
    });
});

describe('listDirectory', () => {
    it('lists the names of the direct children', async () => {
        jest.mocked(readDirectoryAsync).mockImplementation(async (uri) => new Directory(uri).info().files);
        await deviceFileStore.writeFile('documents/mods/a/mod.1.json', BYTES);
        await deviceFileStore.writeFile('documents/mods/a/textures/skin.png', BYTES);

        expect(await deviceFileStore.listDirectory('documents/mods/a')).toEqual(['mod.1.json', 'textures']);
    });

    it('lists nothing for a missing directory', async () => {
        expect(await deviceFileStore.listDirectory('documents/mods')).toEqual([]);
    });
});

describe('moveDirectory', () => {
    // Unlike both native implementations, the in-memory `move` cannot move a directory to a missing target.
    beforeEach(() => {
        jest.spyOn(Directory.prototype, 'move').mockResolvedValue();
    });

    it('moves the source to the target without overwriting', async () => {
        await deviceFileStore.moveDirectory('documents/mods/a', 'documents/trash/a');

        expect(jest.mocked(Directory.prototype.move).mock).toMatchObject({
            contexts: [{ uri: 'file:///mock/document/mods/a' }],
            calls: [[{ uri: 'file:///mock/document/trash/a' }]],
        });
    });

    it('creates the parent of the target but not the target', async () => {
        await deviceFileStore.moveDirectory('documents/mods/a', 'documents/trash/a');

        expect(new Directory('file:///mock/document/trash').info()).toMatchObject({ exists: true, files: [] });
    });

    it('rejects an existing target', async () => {
        await deviceFileStore.writeFile('documents/trash/a/mod.1.json', BYTES);

        await expect(deviceFileStore.moveDirectory('documents/mods/a', 'documents/trash/a')).rejects.toThrow(
            'targetPath must not exist, got documents/trash/a',
        );
    });
});

describe('deleteFile', () => {
    it('deletes the file', async () => {
        await deviceFileStore.writeFile(PATH, BYTES);

        await deviceFileStore.deleteFile(PATH);

        expect(new File(URI).exists).toBe(false);
    });

    it('ignores a missing file', async () => {
        await expect(deviceFileStore.deleteFile(PATH)).resolves.toBeUndefined();
    });
});

describe('deleteDirectory', () => {
    it('deletes nested files', async () => {
        await deviceFileStore.writeFile(PATH, BYTES);

        await deviceFileStore.deleteDirectory('documents/mods');

        expect(new File(URI).exists).toBe(false);
    });

    it('ignores a missing directory', async () => {
        await expect(deviceFileStore.deleteDirectory('documents/mods')).resolves.toBeUndefined();
    });
});

describe('getImageUri', () => {
    it('returns the file URI', async () => {
        const uri = await deviceFileStore.getImageUri('cache/thumbnails/a.png');

        expect(uri).toBe('file:///mock/cache/thumbnails/a.png');
    });
});
