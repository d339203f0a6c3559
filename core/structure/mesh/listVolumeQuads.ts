import { memoize } from 'es-toolkit';

import { FACE_NAMES, type FaceName } from '@/core/model/faces';
import type { Vector3 } from '@/core/model/modelSchema';
import type { Quad } from '@/core/model/quads';

import { BLOCK_SIZE_PX } from './blockAtlas';
import { createBlockShape, GROUND_SHAPE, type BlockShape } from './blockShapes';
import { FLOOR_HEIGHT, getBlockCoordinates, type BlockVolume, type StructureBlock } from '../blocks/blockVolume';

export const NO_CUT = Infinity;

/** A cut-away keeps the layers of doors and windows. */
const CUT_WALL_HEIGHT = 2;

/** Stands in for the air of a closed room, so that the faces around it are culled. */
const CLOSED_ROOM_SHAPE: BlockShape = { quads: [], isFullCube: true };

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

    function isOccluding(x: number, y: number, z: number): boolean {
        if (y < 0) return true;
        if (x < 0 || x >= sizeX || y >= sizeY || z < 0 || z >= sizeZ) return false;
        return shapes[(x * sizeY + y) * sizeZ + z]?.isFullCube ?? false;
    }

    shapes.forEach((shape, index) => {
        if (!shape || shape.quads.length === 0) return;
        const { x, y, z } = getBlockCoordinates(volume, index);
        const translateCorner = (corner: Vector3): Vector3 => [
            corner[0] + x * BLOCK_SIZE_PX,
            corner[1] + y * BLOCK_SIZE_PX,
            corner[2] - z * BLOCK_SIZE_PX,
        ];
        for (const { face, corners, isOnBoundary } of shape.quads) {
            const offset = NEIGHBOR_OFFSETS[face.name];
            if (isOnBoundary && isOccluding(x + offset[0], y + offset[1], z + offset[2])) continue;
            quads.push({ face, corners: corners.map(translateCorner) });
        }
    });
    return quads;
}

function listShapes(volume: BlockVolume, cutFloorY: number, faceNames: readonly FaceName[]): (BlockShape | null)[] {
    const { blocks, sizeY, sizeZ } = volume;
    const groundShape = selectFaces(GROUND_SHAPE, faceNames);
    const getShapeByValue = memoize((block: StructureBlock) => selectFaces(createBlockShape(block), faceNames), {
        getCacheKey: (block) => JSON.stringify(block),
    });
    // Most blocks are shared objects, for which the cache by identity avoids the serialisation.
    const getShape = memoize((block: StructureBlock) => getShapeByValue(block));

    return blocks.map((block, index) => {
        const y = Math.floor(index / sizeZ) % sizeY;
        if (y > cutFloorY + CUT_WALL_HEIGHT) return null;
        if (block === null) return y === 0 ? groundShape : null;
        const isRoomSpace = block.type === 'lantern' || (block.type === 'air' && block.isIndoors);
        return isRoomSpace && y < cutFloorY ? CLOSED_ROOM_SHAPE : getShape(block);
    });
}

function selectFaces(shape: BlockShape, faceNames: readonly FaceName[]): BlockShape {
    return { ...shape, quads: shape.quads.filter(({ face }) => faceNames.includes(face.name)) };
}
