import { NbtByte, NbtCompound, NbtFile, NbtInt, NbtList, NbtLong, NbtString, NbtTag } from 'deepslate/nbt';

import { DEFAULT_LEVEL_FIELDS, type LevelFields } from './defaultLevelFields';

const STORAGE_VERSION = 10;
const FLAT_GENERATOR = 2;
const SURVIVAL_GAME_TYPE = 0;
const NORMAL_DIFFICULTY = 2;

export function encodeLevelDat(levelName: string, lastPlayedAt: Date): Uint8Array {
    const file = NbtFile.create({ littleEndian: true, bedrockHeader: STORAGE_VERSION });
    file.root = createCompound({
        ...DEFAULT_LEVEL_FIELDS,
        StorageVersion: STORAGE_VERSION,
        LevelName: levelName,
        LastPlayed: BigInt(Math.floor(lastPlayedAt.getTime() / 1000)),
        Generator: FLAT_GENERATOR,
        Difficulty: NORMAL_DIFFICULTY,
        // In Creative, mobs ignore the player, and armour, food, traps and healing have no effect.
        GameType: SURVIVAL_GAME_TYPE,
        // The mod's items are handed out only once.
        keepinventory: true,
        // Lets the player switch to Creative.
        cheatsEnabled: true,
        commandsEnabled: true,
    });
    return file.write();
}

function createCompound(fields: LevelFields): NbtCompound {
    return new NbtCompound(new Map(Object.entries(fields).map(([name, value]) => [name, createTag(value)])));
}

function createTag(value: LevelFields[string]): NbtTag {
    if (typeof value === 'boolean') return new NbtByte(value);
    if (typeof value === 'number') return new NbtInt(value);
    if (typeof value === 'bigint') return createLittleEndianLong(value);
    if (typeof value === 'string') return new NbtString(value);
    if (Array.isArray(value)) return new NbtList(value.map(createTag));
    return value instanceof NbtTag ? value : createCompound(value);
}

/** deepslate writes the high half first in either byte order. */
function createLittleEndianLong(value: bigint): NbtLong {
    const [high, low] = NbtLong.bigintToPair(value);
    return new NbtLong([low, high]);
}
