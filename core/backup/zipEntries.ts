import { buf as calculateCrc32 } from 'crc-32';
import { sumBy } from 'es-toolkit/math/sumBy';
import { attempt } from 'es-toolkit/util/attempt';
import { strFromU8, unzipSync, type UnzipFileInfo } from 'fflate';

import { BackupError } from './BackupError';
import { assertContentSize, assertEntryCount, assertFileSize } from './backupLimits';

const ZIP_SIGNATURE = 'PK';
const CENTRAL_HEADER = { signature: 0x02014b50, flagsOffset: 8, checksumOffset: 16, minByteCount: 46 };
const ENCRYPTED_FLAG = 1;
// Stored and deflated.
const SUPPORTED_COMPRESSION_METHODS = [0, 8];
const ABSOLUTE_PATH_PATTERN = /^(\/|[a-z]:)/i;

type HeaderFields = { checksum: number; isEncrypted: boolean };

export type ZipEntry = HeaderFields & {
    /** The name as the archive stores it. */
    name: string;
    /** The `/`-separated path under which `extractZipEntries` returns the content. */
    path: string;
    compressionMethod: number;
};

export type ExtractedFiles = Map<string, Uint8Array>;

/** Lists the entries without inflating any. Throws `BackupError` if the archive is invalid, unsafe or past a limit. */
export function listZipEntries(zipBytes: Uint8Array): ZipEntry[] {
    assertFileSize(zipBytes.length);
    if (strFromU8(zipBytes.subarray(0, ZIP_SIGNATURE.length)) !== ZIP_SIGNATURE) {
        throw new BackupError('notZip', `zipBytes must start with ${ZIP_SIGNATURE}`);
    }

    const headers = readCentralDirectory(zipBytes);
    assertContentSize(sumBy(headers, ({ size, originalSize }) => Math.max(size, originalSize)));

    const headerFields = readHeaderFields(zipBytes, headers.length);
    return headers.map(({ name, compression }, index) => ({
        ...headerFields[index],
        name,
        path: normalizeEntryName(name),
        compressionMethod: compression,
    }));
}

/**
 * Omits each file whose checksum is wrong. Returns null if any of `entries` is corrupt, and throws `BackupError` if
 * one is encrypted or has an unsupported compression method.
 */
export function extractZipEntries(zipBytes: Uint8Array, entries: ZipEntry[]): ExtractedFiles | null {
    if (entries.length === 0) return new Map();
    entries.forEach(assertExtractable);

    const names = new Set(entries.map(({ name }) => name));
    const [, files] = attempt(() => unzipSync(zipBytes, { filter: ({ name }) => names.has(name) }));
    if (!files) return null;

    const intactEntries = entries.filter(({ name, checksum }) => calculateCrc32(files[name]) === checksum);
    return new Map(intactEntries.map(({ name, path }) => [path, files[name]]));
}

function assertExtractable({ name, isEncrypted, compressionMethod }: ZipEntry): void {
    if (isEncrypted) throw new BackupError('encrypted', `entry ${name} must not be encrypted`);
    if (!SUPPORTED_COMPRESSION_METHODS.includes(compressionMethod)) {
        throw new BackupError(
            'unsupportedCompression',
            `entry ${name} must be stored or deflated, got method ${compressionMethod}`,
        );
    }
}

function readCentralDirectory(zipBytes: Uint8Array): UnzipFileInfo[] {
    const headers: UnzipFileInfo[] = [];
    try {
        unzipSync(zipBytes, {
            filter(header) {
                headers.push(header);
                assertEntryCount(headers.length);
                return false;
            },
        });
    } catch (error) {
        if (error instanceof BackupError) throw error;
        throw new BackupError('truncated', 'zipBytes has no valid central directory', { cause: error });
    }
    return headers;
}

/** fflate ignores an entry's CRC-32 and encryption, so they are read from the central headers that end the file. */
function readHeaderFields(zipBytes: Uint8Array, entryCount: number): HeaderFields[] {
    const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.byteLength);
    const headerFields: HeaderFields[] = [];
    const lastOffset = zipBytes.length - CENTRAL_HEADER.minByteCount;
    for (let offset = lastOffset; offset >= 0 && headerFields.length < entryCount; offset--) {
        if (view.getUint32(offset, true) === CENTRAL_HEADER.signature) {
            headerFields.push({
                checksum: view.getInt32(offset + CENTRAL_HEADER.checksumOffset, true),
                isEncrypted: (view.getUint16(offset + CENTRAL_HEADER.flagsOffset, true) & ENCRYPTED_FLAG) !== 0,
            });
        }
    }
    return headerFields.reverse();
}

function normalizeEntryName(name: string): string {
    // Some Windows tools separate directories with backslashes.
    const path = name.replaceAll('\\', '/');
    if (ABSOLUTE_PATH_PATTERN.test(path) || path.split('/').includes('..')) {
        throw new BackupError('unsafePath', `entry name must be a path inside the archive, got ${name}`);
    }
    return path;
}
