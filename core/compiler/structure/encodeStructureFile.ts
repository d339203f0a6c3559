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
import { mapValues } from 'es-toolkit/object/mapValues';

import type { Theme } from '@/core/mod/structure/structureSchema';
import type { SpawnPoint } from '@/core/structure/blocks/blockVolume';

import { NbtIntList } from './NbtIntList';
import { KEEP_WORLD_BLOCK, type Container, type PalettedVolume } from './palettedVolume';
import { resolveGameBlock, type GameBlock } from './resolveGameBlock';
import { RESIDENT_MARKER_NAME, type StructureScope } from './structureScope';

// Newer games still load version 1, and older ones load nothing else.
const STRUCTURE_FORMAT_VERSION = 1;
// The bytes 1.21.60.33: the version of the block states that `resolveGameBlock` writes.
const BLOCK_DATA_VERSION = 18168865;
const DISPENSER_ARROW_COUNT = 64;

/** Encodes `volume` as an `.mcstructure` file. */
export function encodeStructureFile(volume: PalettedVolume, theme: Theme, scope: StructureScope): Uint8Array {
    const { sizeX, sizeY, sizeZ, palette, paletteIndices, spawnPoints } = volume;
    const waterIndices = new Int32Array(paletteIndices.length).fill(KEEP_WORLD_BLOCK);
    const paletteEntries = palette.map((block) => createPaletteEntry(resolveGameBlock(block, theme, scope)));
    const file = NbtFile.create({ littleEndian: true });
    file.root = createCompound({
        format_version: new NbtInt(STRUCTURE_FORMAT_VERSION),
        size: NbtList.make(NbtInt, [sizeX, sizeY, sizeZ]),
        structure: createCompound({
            block_indices: new NbtList([new NbtIntList(paletteIndices), new NbtIntList(waterIndices)]),
            entities: new NbtList(spawnPoints.map((point) => createMarkerEntity(point, scope))),
            palette: createCompound({
                default: createCompound({
                    block_palette: new NbtList(paletteEntries),
                    block_position_data: createPositionData(volume, scope),
                }),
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

/** Holds each block entity under the index of its block. */
function createPositionData({ sizeY, sizeZ, containers }: PalettedVolume, scope: StructureScope): NbtCompound {
    const positionData = new NbtCompound();
    for (const container of containers) {
        const blockIndex = (container.x * sizeY + container.y) * sizeZ + container.z;
        const blockEntity = createBlockEntity(container, scope);
        positionData.set(String(blockIndex), createCompound({ block_entity_data: blockEntity }));
    }
    return positionData;
}

function createBlockEntity({ x, y, z, block }: Container, scope: StructureScope): NbtCompound {
    return createCompound({
        ...(block.type === 'chest' ? createChestTags(scope.getChestTablePath(block.chestId)) : createDispenserTags()),
        isMovable: NbtByte.ONE,
        x: new NbtInt(x),
        y: new NbtInt(y),
        z: new NbtInt(z),
    });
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
