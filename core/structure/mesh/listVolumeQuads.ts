import { memoize } from 'es-toolkit/function/memoize';

import { FACE_NAMES, type FaceName } from '@/core/model/faces';
import type { Vector3 } from '@/core/model/modelSchema';
import type { Quad } from '@/core/model/quads';

import { BLOCK_SIZE_PX } from './blockAtlas';
import { createBlockShape, EMPTY_SHAPE, GROUND_SHAPE, type BlockShape } from './blockShapes';
import { FLOOR_HEIGHT, type BlockVolume, type StructureBlock } from '../blocks/blockVolume';

export const NO_CUT = Infinity;

/** A cut-away keeps the layers of doors and windows. */
const CUT_WALL_HEIGHT = 2;

/** Stands in for the air of a closed room, so that the faces around it are culled. */
const CLOSED_ROOM_SHAPE: BlockShape = { quads: [], coveredFaces: GROUND_SHAPE.coveredFaces };

const NEIGHBOR_OFFSETS: Record<FaceName, Vector3> = {
    right: [-1, 0, 0],
    left: [1, 0, 0],
    top: [0, 1, 0],
    bottom: [0, -1, 0],
    front: [0, 0, 1],
    back: [0, 0, -1],
};

/**
 * Lists the visible faces of `volume` on a patch of grass, in model space with the south side as the front.
 * With `cutFloorIndex`, that floor is open and everything above it is left out. A view from one fixed
 * direction needs only the three `faceNames` that it shows.
 */
export function listVolumeQuads(
    volume: BlockVolume,
    cutFloorIndex = NO_CUT,
    faceNames: readonly FaceName[] = FACE_NAMES,
): Quad[] {
    const { sizeX, sizeY, sizeZ } = volume;
    const shapes = listShapes(volume, cutFloorIndex * FLOOR_HEIGHT, faceNames);
    const quads: Quad[] = [];

    function getShape(x: number, y: number, z: number): BlockShape {
        if (y < 0) return GROUND_SHAPE;
        if (x < 0 || x >= sizeX || y >= sizeY || z < 0 || z >= sizeZ) return EMPTY_SHAPE;
        return shapes[(x * sizeY + y) * sizeZ + z];
    }

    function addVisibleQuads(shape: BlockShape, x: number, y: number, z: number): void {
        for (const quad of shape.quads) {
            const faceName = quad.face.name;
            const offset = NEIGHBOR_OFFSETS[faceName];
            const neighbor = getShape(x + offset[0], y + offset[1], z + offset[2]);
            if (quad.isOnBoundary && neighbor.coveredFaces[faceName]) continue;
            if (quad.spansBlock && neighbor === shape) continue;
            quads.push(translateQuad(quad, x * BLOCK_SIZE_PX, y * BLOCK_SIZE_PX, -z * BLOCK_SIZE_PX));
        }
    }

    let blockIndex = 0;
    for (let x = 0; x < sizeX; x++) {
        for (let y = 0; y < sizeY; y++) {
            for (let z = 0; z < sizeZ; z++) {
                const shape = shapes[blockIndex++];
                if (shape.quads.length > 0) addVisibleQuads(shape, x, y, z);
            }
        }
    }
    return quads;
}

function translateQuad({ face, corners }: Quad, x: number, y: number, z: number): Quad {
    return { face, corners: corners.map((corner) => [corner[0] + x, corner[1] + y, corner[2] + z]) };
}

function listShapes(volume: BlockVolume, cutFloorY: number, faceNames: readonly FaceName[]): BlockShape[] {
    const { blocks, sizeY, sizeZ } = volume;
    const groundShape = selectFaces(GROUND_SHAPE, faceNames);
    const getShapeByValue = memoize((block: StructureBlock) => selectFaces(createBlockShape(block), faceNames), {
        getCacheKey: (block) => JSON.stringify(block),
    });
    // Most blocks are shared objects, for which the cache by identity avoids the serialisation.
    const getShape = memoize((block: StructureBlock) => getShapeByValue(block));

    return blocks.map((block, index) => {
        const y = Math.floor(index / sizeZ) % sizeY;
        if (y > cutFloorY + CUT_WALL_HEIGHT) return EMPTY_SHAPE;
        if (block === null) return y === 0 ? groundShape : EMPTY_SHAPE;
        const isRoomSpace = block.type === 'lantern' || (block.type === 'air' && block.isIndoors);
        return isRoomSpace && y < cutFloorY ? CLOSED_ROOM_SHAPE : getShape(block);
    });
}

function selectFaces(shape: BlockShape, faceNames: readonly FaceName[]): BlockShape {
    return { ...shape, quads: shape.quads.filter(({ face }) => faceNames.includes(face.name)) };
}
