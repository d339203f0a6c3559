import { getFacePoint, listFaces, type FaceName } from '@/core/model/faces';
import type { Vector3 } from '@/core/model/modelSchema';
import type { Quad } from '@/core/model/quads';

import { BLOCK_SIZE_PX, getAtlasOffsetPx, type TextureName } from './blockAtlas';
import type { StructureBlock } from '../blocks/blockVolume';
import { DIRECTIONS, type Direction } from '../direction';

/** In pixels of model space, where x increases to the east and z to the north. */
type Box = { origin: Vector3; size: Vector3 };

type BlockQuad = Quad & {
    /** The neighbouring block can hide the quad. */
    isOnBoundary: boolean;
    /** Its box reaches the opposite side too, so a neighbour of the same shape hides the quad. */
    spansBlock: boolean;
};

export type BlockShape = {
    quads: BlockQuad[];
    /** The faces of neighbouring blocks that this one hides: `top` is the top of the block below it. */
    coveredFaces: Partial<Record<FaceName, true>>;
};

type FaceTextures = Partial<Record<FaceName, TextureName>>;

// Oriented boxes are given for the direction north.
const CUBE: Box = { origin: [0, 0, 0], size: [16, 16, 16] };
const SLAB: Box = { origin: [0, 0, 0], size: [16, 8, 16] };
const UPPER_STEP: Box = { origin: [0, 8, 8], size: [16, 8, 8] };
const DOOR: Box = { origin: [0, 0, 1], size: [16, 16, 3] };
const LADDER: Box = { origin: [0, 0, 14], size: [16, 16, 1] };
const CHEST: Box = { origin: [1, 0, 1], size: [14, 14, 14] };
const PRESSURE_PLATE: Box = { origin: [2, 0, 2], size: [12, 1, 12] };
const LANTERN: Box = { origin: [5, 6, 5], size: [6, 10, 6] };
const FLAGPOLE: Box = { origin: [6, 0, 6], size: [4, 16, 4] };
const WEB_PLANES: Box[] = [
    { origin: [0, 0, 8], size: [16, 16, 0] },
    { origin: [8, 0, 0], size: [0, 16, 16] },
];

const FACES_BY_DIRECTION: Record<Direction, FaceName> = { north: 'back', east: 'left', south: 'front', west: 'right' };
const NORMAL_AXES: Record<FaceName, number> = { right: 0, left: 0, top: 1, bottom: 1, front: 2, back: 2 };

const ALL_FACES = { right: true, left: true, top: true, bottom: true, front: true, back: true } as const;

export const EMPTY_SHAPE: BlockShape = { quads: [], coveredFaces: {} };
export const GROUND_SHAPE = createShape([CUBE], 'grassSide', { top: 'grassTop' });

export function createBlockShape(block: StructureBlock): BlockShape {
    switch (block.type) {
        case 'air':
            return EMPTY_SHAPE;
        case 'wall':
        case 'corner':
        case 'floor':
        case 'window':
        case 'chimney':
        case 'flag':
        case 'magma':
        case 'tnt':
        case 'hiddenTrap':
            return createShape([CUBE], block.type);
        case 'dispenser':
            return createShape([CUBE], 'chimney');
        case 'lock':
            return createShape([CUBE], block.color);
        case 'slab':
            return createShape([SLAB], 'roof');
        case 'stairs':
            return createShape([SLAB, orientBox(UPPER_STEP, block.direction)], 'roof');
        case 'door':
            return createShape([orientBox(DOOR, block.direction)], block.isUpperHalf ? 'doorUpper' : 'doorLower');
        case 'ladder':
            return createShape([orientBox(LADDER, block.direction)], 'ladder');
        case 'chest':
            return createShape([CHEST], 'chestTop', { [FACES_BY_DIRECTION[block.direction]]: 'chestFront' });
        case 'pressurePlate':
            return createShape([PRESSURE_PLATE], 'stone');
        case 'lantern':
            return createShape([LANTERN], 'lantern');
        case 'flagpole':
            return createShape([FLAGPOLE], 'chestTop');
        case 'web':
            return createShape(WEB_PLANES, 'web');
    }
}

function orientBox(box: Box, direction: Direction): Box {
    let { origin, size } = box;
    for (let turn = 0; turn < DIRECTIONS.indexOf(direction); turn++) {
        origin = [origin[2], origin[1], BLOCK_SIZE_PX - origin[0] - size[0]];
        size = [size[2], size[1], size[0]];
    }
    return { origin, size };
}

function createShape(boxes: Box[], texture: TextureName, faceTextures: FaceTextures = {}): BlockShape {
    const quads = boxes.flatMap((box) => listBoxQuads(box, texture, faceTextures));
    if (boxes.includes(CUBE)) return { quads, coveredFaces: ALL_FACES };
    return { quads, coveredFaces: boxes.includes(SLAB) ? { top: true } : {} };
}

/** Each face shows the whole of its texture. */
function listBoxQuads({ origin, size }: Box, texture: TextureName, faceTextures: FaceTextures): BlockQuad[] {
    return listFaces({ size, uv: [0, 0] }).map((face) => {
        const corners = [0, face.rect.height]
            .flatMap((row) => [getFacePoint(face, 0, row), getFacePoint(face, face.rect.width, row)])
            .map(([x, y, z]): Vector3 => [origin[0] + x, origin[1] + y, origin[2] + z]);
        const x = getAtlasOffsetPx(faceTextures[face.name] ?? texture);
        return {
            face: { ...face, rect: { x, y: 0, width: BLOCK_SIZE_PX, height: BLOCK_SIZE_PX } },
            corners,
            isOnBoundary: corners[0][NORMAL_AXES[face.name]] % BLOCK_SIZE_PX === 0,
            spansBlock: size[NORMAL_AXES[face.name]] === BLOCK_SIZE_PX,
        };
    });
}
