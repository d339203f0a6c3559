import { mapKeys, pickBy } from 'es-toolkit';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { parseUncompressed } from 'prismarine-nbt';

const PACKS_DIRECTORY_PATTERN = /^(behavior_packs\/(?=\w+_bp\/)|resource_packs\/(?=\w+_rp\/))/;
const LEVEL_HEADER_BYTE_COUNT = 8;

/** Unzips an `.mcworld`. `levelTags` is its typed NBT, and `addon` holds its packs as `.mcaddon` bytes. */
export function readWorld(worldBytes) {
    const files = unzipSync(worldBytes);
    const levelDat = Buffer.from(files['level.dat']);
    const levelBody = levelDat.subarray(LEVEL_HEADER_BYTE_COUNT);
    const packFiles = pickBy(files, (_, path) => PACKS_DIRECTORY_PATTERN.test(String(path)));
    return {
        levelHeader: { storageVersion: levelDat.readInt32LE(0), bodyByteCount: levelDat.readInt32LE(4) },
        levelBody,
        levelTags: parseUncompressed(levelBody, 'little').value,
        addon: zipSync(mapKeys(packFiles, (_, path) => String(path).replace(PACKS_DIRECTORY_PATTERN, ''))),
        readText: (path) => strFromU8(files[path]),
    };
}
