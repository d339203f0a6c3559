import { memoize } from 'es-toolkit/function/memoize';

import {
    getBlockCoordinates,
    type BlockVolume,
    type SpawnPoint,
    type StructureBlock,
} from '@/core/structure/blocks/blockVolume';
import { rotateDirection, type Position } from '@/core/structure/direction';

/** In blocks from the volume's lowest north-west corner. */
export type Container = Position & { y: number; block: StructureBlock };

/** A volume in the form of an `.mcstructure` file. Rotating it creates no object per block. */
export type PalettedVolume = {
    sizeX: number;
    sizeY: number;
    sizeZ: number;
    palette: StructureBlock[];
    /** One index into `palette`, or `KEEP_WORLD_BLOCK`, for each block. */
    paletteIndices: Int32Array;
    /** The chests and dispensers. */
    containers: Container[];
    spawnPoints: SpawnPoint[];
};

export const KEEP_WORLD_BLOCK = -1;

/** Blocks for which `getPaletteKey` returns the same key share a palette entry. */
export function createPalettedVolume(
    volume: BlockVolume,
    getPaletteKey: (block: StructureBlock) => string,
): PalettedVolume {
    const { sizeX, sizeY, sizeZ, blocks, spawnPoints } = volume;
    const palette: StructureBlock[] = [];
    const addPaletteEntry = memoize((block: StructureBlock) => palette.push(block) - 1, { getCacheKey: getPaletteKey });
    // Most blocks are shared objects, whose key is needed only once.
    const paletteIndicesByBlock = new Map<StructureBlock, number>();
    const paletteIndices = new Int32Array(blocks.length).fill(KEEP_WORLD_BLOCK);
    const containers: Container[] = [];

    for (let blockIndex = 0; blockIndex < blocks.length; blockIndex++) {
        const block = blocks[blockIndex];
        if (block === null) continue;

        let paletteIndex = paletteIndicesByBlock.get(block);
        if (paletteIndex === undefined) {
            paletteIndex = addPaletteEntry(block);
            paletteIndicesByBlock.set(block, paletteIndex);
        }
        paletteIndices[blockIndex] = paletteIndex;
        if (block.type === 'chest' || block.type === 'dispenser') {
            containers.push({ ...getBlockCoordinates(volume, blockIndex), block });
        }
    }
    return { sizeX, sizeY, sizeZ, palette, paletteIndices, containers, spawnPoints };
}

/** Returns `volume` turned a quarter clockwise. */
export function rotateVolume(volume: PalettedVolume): PalettedVolume {
    const { sizeX, sizeY, sizeZ, palette, containers, spawnPoints } = volume;

    function rotatePoint<Point extends Position>(point: Point): Point {
        return { ...point, x: sizeZ - 1 - point.z, z: point.x };
    }

    return {
        sizeX: sizeZ,
        sizeY,
        sizeZ: sizeX,
        palette: palette.map(rotateBlock),
        paletteIndices: rotatePaletteIndices(volume),
        containers: containers.map(rotatePoint),
        spawnPoints: spawnPoints.map(rotatePoint),
    };
}

function rotateBlock(block: StructureBlock): StructureBlock {
    return 'direction' in block ? { ...block, direction: rotateDirection(block.direction, 1) } : block;
}

function rotatePaletteIndices({ sizeX, sizeY, sizeZ, paletteIndices }: PalettedVolume): Int32Array {
    const rotatedIndices = new Int32Array(paletteIndices.length);
    let rotatedBlockIndex = 0;
    for (let z = sizeZ - 1; z >= 0; z--) {
        for (let y = 0; y < sizeY; y++) {
            for (let x = 0; x < sizeX; x++) {
                rotatedIndices[rotatedBlockIndex++] = paletteIndices[(x * sizeY + y) * sizeZ + z];
            }
        }
    }
    return rotatedIndices;
}
