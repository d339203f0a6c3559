import { unzipSync } from 'fflate';
import { PNG } from 'pngjs';
import { parseUncompressed } from 'prismarine-nbt';

const PACK_DIRECTORY_PATTERN = /^\w+_([br]p)\//;
const PNG_END_CHUNK = Buffer.from('0000000049454e44ae426082', 'hex');

/**
 * Unzips and decodes an `.mcaddon`. Each file's `path` starts with `BP/` or `RP/`. It has either `content` (parsed
 * JSON, a decoded PNG, typed NBT or text) or a `decodeError`.
 */
export function readAddonFiles(addonBytes) {
    return Object.entries(unzipSync(addonBytes)).map(([archivePath, bytes]) => {
        const path = archivePath.replace(PACK_DIRECTORY_PATTERN, (_, pack) => `${pack.toUpperCase()}/`);
        const buffer = Buffer.from(bytes);
        try {
            return { archivePath, path, buffer, content: decodeFile(path, buffer) };
        } catch (error) {
            return { archivePath, path, buffer, decodeError: error.message };
        }
    });
}

function decodeFile(path, buffer) {
    if (path.endsWith('.json')) return JSON.parse(buffer.toString());
    if (path.endsWith('.mcstructure')) return parseUncompressed(buffer, 'little');
    if (path.endsWith('.png')) return decodePng(buffer);
    return buffer.toString();
}

function decodePng(buffer) {
    if (!buffer.subarray(-PNG_END_CHUNK.length).equals(PNG_END_CHUNK)) throw new Error('PNG must end with IEND');
    return PNG.sync.read(buffer);
}
