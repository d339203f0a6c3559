import { buf as calculateCrc32 } from 'crc-32';
import { strFromU8, strToU8 } from 'fflate';

import { concatBytes } from '@/core/bytes/concatBytes';

export type PngChunk = { type: string; data: Uint8Array };

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

export function hasPngSignature(bytes: Uint8Array): boolean {
    return PNG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

export function writePngChunks(chunks: PngChunk[]): Uint8Array {
    const encodedChunks = chunks.flatMap(({ type, data }) => {
        const body = concatBytes([strToU8(type), data]);
        return [encodeUint32(data.length), body, encodeUint32(calculateCrc32(body))];
    });
    return concatBytes([PNG_SIGNATURE, ...encodedChunks]);
}

/** Reads the chunks up to IEND. Throws if `bytes` is truncated or a checksum differs. */
export function readPngChunks(bytes: Uint8Array): PngChunk[] {
    const view = createDataView(bytes);
    const chunks: PngChunk[] = [];
    let offset = PNG_SIGNATURE.length;
    while (chunks.at(-1)?.type !== 'IEND') {
        // A chunk is its data length, its type, its data, and the CRC of type and data.
        const crcOffset = offset + 8 + view.getUint32(offset);
        const body = bytes.subarray(offset + 4, crcOffset);
        if (view.getInt32(crcOffset) !== calculateCrc32(body)) {
            throw new Error(`the PNG chunk at offset ${offset} has a wrong CRC`);
        }
        chunks.push({ type: strFromU8(body.subarray(0, 4), true), data: body.subarray(4) });
        offset = crcOffset + 4;
    }
    return chunks;
}

export function createDataView(bytes: Uint8Array): DataView {
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function encodeUint32(value: number): Uint8Array {
    return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}
