import { BackupError } from './BackupError';

export const MAX_FILE_SIZE_MB = 100;
export const MAX_CONTENT_SIZE_MB = 200;
export const MAX_ENTRY_COUNT = 50_000;

const BYTES_PER_MB = 1_000_000;

export function assertFileSize(byteCount: number): void {
    if (byteCount > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
        throw new BackupError(
            'fileTooLarge',
            `file size must be at most ${MAX_FILE_SIZE_MB} MB, got ${byteCount} bytes`,
        );
    }
}

export function assertContentSize(byteCount: number): void {
    if (byteCount > MAX_CONTENT_SIZE_MB * BYTES_PER_MB) {
        throw new BackupError(
            'contentTooLarge',
            `inflated size must be at most ${MAX_CONTENT_SIZE_MB} MB, got ${byteCount} bytes`,
        );
    }
}

export function assertEntryCount(entryCount: number): void {
    if (entryCount > MAX_ENTRY_COUNT) {
        throw new BackupError('tooManyEntries', `entryCount must be at most ${MAX_ENTRY_COUNT}, got ${entryCount}`);
    }
}
