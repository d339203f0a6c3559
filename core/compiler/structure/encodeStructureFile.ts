import {
    NbtByte,
    NbtCompound,
    NbtFile,
    NbtFloat,
    NbtInt,
    NbtList,
    NbtLong,
    NbtShort,
    NbtString,
    type NbtTag,
} from 'deepslate/nbt';
import { mapValues, memoize } from 'es-toolkit';

import type { Theme } from '@/core/mod/structure/structureSchema';
import {
    getBlockCoordinates,
    type BlockVolume,
    type SpawnPoint,
    type StructureBlock,
} from '@/core/structure/blocks/blockVolume';

import { resolveGameBlock, type GameBlock } from './resolveGameBlock';
import { RESIDENT_MARKER_NAME, type StructureScope } from './structureScope';

// Newer games still load version 1, and older ones load nothing else.
const STRUCTURE_FORMAT_VERSION = 1;
// The bytes 1.21.60.33: the version of the block states that `resolveGameBlock` writes.
const BLOCK_DATA_VERSION = 18168865;
const DISPENSER_ARROW_COUNT = 64;

const KEEP_WORLD_BLOCK = new NbtInt(-1);

/** Encodes `volume` as an `.mcstructure` file. */
export function encodeStructureFile(volume: BlockVolume, theme: Theme, scope: StructureScope): Uint8Array {
    const palette: NbtCompound[] = [];
    const positionData = new NbtCompound();
    const addPaletteEntry = memoize((block: GameBlock) => new NbtInt(palette.push(createPaletteEntry(block)) - 1), {
        getCacheKey: (block) => JSON.stringify(block),
    });
    const indexTags = new Map<StructureBlock | null, NbtInt>();
    for (const block of new Set(volume.blocks)) {
        if (block) indexTags.set(block, addPaletteEntry(resolveGameBlock(block, theme, scope)));
    }

    const blockLayer = volume.blocks.map((block, index) => {
        if (block?.type === 'chest' || block?.type === 'dispenser') {
            const contents =
                block.type === 'chest'
                    ? createChestTags(scope.getChestTablePath(block.chestId))
                    : createDispenserTags();
            const coordinates = mapValues(getBlockCoordinates(volume, index), (value) => new NbtInt(value));
            const blockEntity = createCompound({ ...contents, isMovable: NbtByte.ONE, ...coordinates });
            positionData.set(String(index), createCompound({ block_entity_data: blockEntity }));
        }
        return indexTags.get(block) ?? KEEP_WORLD_BLOCK;
    });
    const waterLayer = new Array<NbtInt>(blockLayer.length).fill(KEEP_WORLD_BLOCK);

    const file = NbtFile.create({ littleEndian: true });
    file.root = createCompound({
        format_version: new NbtInt(STRUCTURE_FORMAT_VERSION),
        size: NbtList.make(NbtInt, [volume.sizeX, volume.sizeY, volume.sizeZ]),
        structure: createCompound({
            block_indices: new NbtList([new NbtList(blockLayer), new NbtList(waterLayer)]),
            entities: new NbtList(volume.spawnPoints.map((point) => createMarkerEntity(point, scope))),
            palette: createCompound({
                default: createCompound({ block_palette: new NbtList(palette), block_position_data: positionData }),
            }),
        }),
        structure_world_origin: NbtList.make(NbtInt, [0, 0, 0]),
    });
    return file.write();
}

function createCompound(tags: Record<string, NbtTag>): NbtCompound {
    return new NbtCompound(new Map(Object.entries(tags)));
}

function createPaletteEntry({ identifier, states }: GameBlock): NbtCompound {
    return createCompound({
        name: new NbtString(identifier),
        states: createCompound(mapValues(states, createStateTag)),
        version: new NbtInt(BLOCK_DATA_VERSION),
    });
}

function createStateTag(value: string | number | boolean): NbtTag {
    if (typeof value === 'string') return new NbtString(value);
    return typeof value === 'number' ? new NbtInt(value) : new NbtByte(value);
}

function createChestTags(lootTablePath: string): Record<string, NbtTag> {
    return {
        Findable: NbtByte.ZERO,
        Items: new NbtList(),
        LootTable: new NbtString(lootTablePath),
        // With seed 0, every copy of the chest gets its own random contents.
        LootTableSeed: new NbtInt(0),
        id: new NbtString('Chest'),
    };
}

function createDispenserTags(): Record<string, NbtTag> {
    const arrows = createCompound({
        Count: new NbtByte(DISPENSER_ARROW_COUNT),
        Damage: new NbtShort(0),
        Name: new NbtString('minecraft:arrow'),
        Slot: NbtByte.ZERO,
        WasPickedUp: NbtByte.ZERO,
    });
    return { Items: new NbtList([arrows]), id: new NbtString('Dispenser') };
}

/** Only natural generation loads these entities. The placer summons its own markers. */
function createMarkerEntity({ x, y, z, residentId }: SpawnPoint, scope: StructureScope): NbtCompound {
    const identifier = scope.qualifyName(RESIDENT_MARKER_NAME);
    // deepslate swaps the halves of a little-endian long, which has no effect when they are equal.
    const idHalf = scope.getLocationIndex(residentId) + 1;
    return createCompound({
        Persistent: NbtByte.ONE,
        Pos: NbtList.make(NbtFloat, [x + 0.5, y, z + 0.5]),
        Rotation: NbtList.make(NbtFloat, [0, 0]),
        Tags: NbtList.make(NbtString, [scope.getResidentTag(residentId)]),
        UniqueID: new NbtLong([idHalf, idHalf]),
        definitions: NbtList.make(NbtString, [`+${identifier}`]),
        identifier: new NbtString(identifier),
    });
}
