import { buf as calculateCrc32 } from 'crc-32';
import { strFromU8 } from 'fflate';

import type { Texture } from '@/core/mod/textureSchema';

// The signature, followed by the length and type of the header chunk.
const PNG_PREFIX = '\x89PNG\r\n\x1a\n\0\0\0\rIHDR';
const FIRST_CHUNK_OFFSET = 8;
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;
// A chunk consists of a length field, a type field, the data, and a field with the CRC-32 of type and data.
const FIELD_BYTE_COUNT = 4;

export type TextureFault = 'damagedTexture' | 'wrongTextureSize';

/** Checks, without decoding pixels, that `png` is complete and has the dimensions that `texture` declares. */
export function findTextureFault(png: Uint8Array, texture: Texture): TextureFault | null {
    const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
    const hasPrefix = strFromU8(png.subarray(0, PNG_PREFIX.length), true) === PNG_PREFIX;
    const chunkTypes = hasPrefix ? listIntactChunkTypes(png, view) : [];
    if (!chunkTypes.includes('IDAT') || !chunkTypes.includes('IEND')) return 'damagedTexture';

    const hasDeclaredSize =
        view.getUint32(WIDTH_OFFSET) === texture.width && view.getUint32(HEIGHT_OFFSET) === texture.height;
    return hasDeclaredSize ? null : 'wrongTextureSize';
}

/** Stops at the first chunk that is truncated or fails its checksum. */
function listIntactChunkTypes(png: Uint8Array, view: DataView): string[] {
    const chunkTypes: string[] = [];
    let offset = FIRST_CHUNK_OFFSET;
    while (offset + FIELD_BYTE_COUNT <= png.length) {
        const typeOffset = offset + FIELD_BYTE_COUNT;
        const dataOffset = typeOffset + FIELD_BYTE_COUNT;
        const checksumOffset = dataOffset + view.getUint32(offset);
        offset = checksumOffset + FIELD_BYTE_COUNT;
        if (offset > png.length) break;
        if (calculateCrc32(png.subarray(typeOffset, checksumOffset)) !== view.getInt32(checksumOffset)) break;
        chunkTypes.push(strFromU8(png.subarray(typeOffset, dataOffset), true));
    }
    return chunkTypes;
}
