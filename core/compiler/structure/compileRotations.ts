import type { Structure, Theme } from '@/core/mod/structure/structureSchema';
import { buildBlockVolume } from '@/core/structure/blocks/buildBlockVolume';
import { DIRECTIONS, rotateDirection, type Direction, type Position } from '@/core/structure/direction';
import { getEntranceDirection } from '@/core/structure/orientation';
import { detectRooms } from '@/core/structure/rooms';

import { combinePackContents } from '../combinePackContents';
import type { PackContent } from '../packContent';
import { encodeStructureFile } from './encodeStructureFile';
import { createPalettedVolume, rotateVolume, type PalettedVolume } from './palettedVolume';
import { resolveGameBlock } from './resolveGameBlock';
import { RESIDENT_MARKER_NAME, type StructureScope } from './structureScope';

/** `direction` is the one in which a player walks in. */
type Rotation = { direction: Direction; volume: PalettedVolume };

const MARKER_DISTANCE_BLOCKS = 2;
/** The marker stands on the ground, which the building's floor layer replaces. */
const GROUND_OFFSET_Y = -1;

/** Compiles a structure file for each direction, and the function `place_<direction>` that loads it at a marker. */
export function compileRotations(structure: Structure, scope: StructureScope, namespace: string): PackContent {
    return combinePackContents(
        listRotations(structure, scope).map((rotation) => compileRotation(rotation, structure.theme, scope, namespace)),
    );
}

function listRotations(structure: Structure, scope: StructureScope): Rotation[] {
    const rotations = [
        {
            direction: getEntranceDirection(detectRooms(structure.floors[0].tiles)),
            volume: createPalettedVolume(buildBlockVolume(structure), (block) =>
                JSON.stringify(resolveGameBlock(block, structure.theme, scope)),
            ),
        },
    ];
    while (rotations.length < DIRECTIONS.length) {
        const { direction, volume } = rotations[rotations.length - 1];
        rotations.push({ direction: rotateDirection(direction, 1), volume: rotateVolume(volume) });
    }
    return rotations;
}

function compileRotation(
    { direction, volume }: Rotation,
    theme: Theme,
    scope: StructureScope,
    namespace: string,
): PackContent {
    const rotatedName = scope.getRotatedName(direction);
    const corner = getCornerOffset(direction, volume);
    const markerId = scope.qualifyName(RESIDENT_MARKER_NAME);
    const formatOffset = (x: number, y: number, z: number) =>
        `~${corner.x + x} ~${GROUND_OFFSET_Y + y} ~${corner.z + z}`;
    const markerCommands = volume.spawnPoints.flatMap(({ x, y, z, residentId }) => {
        const position = formatOffset(x + 0.5, y, z + 0.5);
        return [
            `summon ${markerId} ${position}`,
            `execute positioned ${position} run tag @e[type=${markerId},r=0.5] add ${scope.getResidentTag(residentId)}`,
        ];
    });
    return {
        behaviorFiles: {
            [`structures/${namespace}/${rotatedName}.mcstructure`]: encodeStructureFile(volume, theme, scope),
            ...scope.createFunctionFiles({
                [`place_${direction}`]: [
                    // The last two arguments are includeEntities and includeBlocks.
                    `structure load ${scope.qualifyName(rotatedName)} ${formatOffset(0, 0, 0)} 0_degrees none false true`,
                    ...markerCommands,
                ],
            }),
        },
    };
}

/** Returns the offset from the marker to the building's north-west corner. */
function getCornerOffset(direction: Direction, { sizeX, sizeZ }: PalettedVolume): Position {
    const centered = { x: -Math.floor(sizeX / 2), z: -Math.floor(sizeZ / 2) };
    switch (direction) {
        case 'north':
            return { ...centered, z: 1 - sizeZ - MARKER_DISTANCE_BLOCKS };
        case 'east':
            return { ...centered, x: MARKER_DISTANCE_BLOCKS };
        case 'south':
            return { ...centered, z: MARKER_DISTANCE_BLOCKS };
        case 'west':
            return { ...centered, x: 1 - sizeX - MARKER_DISTANCE_BLOCKS };
    }
}
