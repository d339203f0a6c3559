import type { HiddenTrapKind, LockColor } from '@/core/mod/structure/structureSchema';

import type { Direction, Position } from '../direction';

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
