export type BackupErrorCode =
    | 'notZip'
    | 'truncated'
    | 'encrypted'
    | 'unsupportedCompression'
    | 'notBackup'
    | 'addon'
    | 'multipleBackups'
    | 'damagedIndex'
    | 'newerFormat'
    | 'unsafePath'
    | 'fileTooLarge'
    | 'tooManyEntries'
    | 'contentTooLarge';

/** The reason that an archive as a whole cannot be read or written. */
export class BackupError extends Error {
    override name = 'BackupError';

    constructor(
        readonly code: BackupErrorCode,
        message: string,
        options?: ErrorOptions,
    ) {
        super(message, options);
    }
}
