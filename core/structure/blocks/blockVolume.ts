import type { HiddenTrapKind, LockColor } from '@/core/mod/structure/structureSchema';

import { rotateDirection, type Direction, type Position } from '../direction';

/** A block by its purpose. The theme decides which of the game's blocks it becomes. */
export type StructureBlock =
    | { type: 'wall' | 'corner' | 'floor' | 'window' | 'chimney' | 'flag' | 'flagpole' | 'slab' | 'lantern' }
    | { type: 'magma' | 'web' | 'tnt' | 'dispenser' | 'pressurePlate' }
    | { type: 'air'; isIndoors: boolean }
    | { type: 'hiddenTrap'; kind: HiddenTrapKind }
    | { type: 'lock'; color: LockColor }
    /** `direction` is the high side of stairs and the supported side of a ladder. */
    | { type: 'stairs' | 'ladder'; direction: Direction }
    /** `direction` is the one in which a player walks in. */
    | { type: 'door'; direction: Direction; isUpperHalf: boolean; isHingeFlipped: boolean }
    /** `direction` is the front. */
    | { type: 'chest'; direction: Direction; chestId: string };

/** In blocks from the volume's lowest north-west corner. */
export type SpawnPoint = Position & { y: number; residentId: string };

export type BlockVolume = {
    /** The plan position of the north-west column. */
    origin: Position;
    sizeX: number;
    sizeY: number;
    sizeZ: number;
    /** In the order of an `.mcstructure` file. Null keeps the world's block. */
    blocks: (StructureBlock | null)[];
    spawnPoints: SpawnPoint[];
};

/** One layer of floor and three of room. */
export const FLOOR_HEIGHT = 4;

export function getBlockIndex({ origin, sizeY, sizeZ }: BlockVolume, { x, z }: Position, y: number): number {
    return ((x - origin.x) * sizeY + y) * sizeZ + z - origin.z;
}

/** Returns the offset of `blockIndex` from the volume's lowest north-west corner. */
export function getBlockCoordinates({ sizeY, sizeZ }: BlockVolume, blockIndex: number): Position & { y: number } {
    return {
        x: Math.floor(blockIndex / (sizeY * sizeZ)),
        y: Math.floor(blockIndex / sizeZ) % sizeY,
        z: blockIndex % sizeZ,
    };
}

/** Stacks `blocks` upwards from `bottomY`. */
export function setColumn(volume: BlockVolume, position: Position, bottomY: number, blocks: StructureBlock[]): void {
    const bottomIndex = getBlockIndex(volume, position, bottomY);
    for (let offset = 0; offset < blocks.length; offset++) {
        volume.blocks[bottomIndex + offset * volume.sizeZ] = blocks[offset];
    }
}

/** Returns `volume` turned a quarter clockwise. */
export function rotateVolume({ origin, sizeX, sizeY, sizeZ, blocks, spawnPoints }: BlockVolume): BlockVolume {
    const rotatedBlocks: BlockVolume['blocks'] = [];
    for (let z = sizeZ - 1; z >= 0; z--) {
        for (let y = 0; y < sizeY; y++) {
            for (let x = 0; x < sizeX; x++) {
                const block = blocks[(x * sizeY + y) * sizeZ + z];
                const isOriented = block !== null && 'direction' in block;
                rotatedBlocks.push(isOriented ? { ...block, direction: rotateDirection(block.direction, 1) } : block);
            }
        }
    }
    return {
        origin,
        sizeX: sizeZ,
        sizeY,
        sizeZ: sizeX,
        blocks: rotatedBlocks,
        spawnPoints: spawnPoints.map((point) => ({
            ...point,
            x: sizeZ - 1 - point.z,
            z: point.x,
        })),
    };
}
