import { renderSprite } from '@/core/catalog/sprites/sprite';
import { createPlacerSprite } from '@/core/catalog/structures/themeMaterials';
import { deriveName } from '@/core/mod/identifiers';
import type { Structure, Theme } from '@/core/mod/structure/structureSchema';
import { encodePng } from '@/core/paint/png';
import { rotateVolume, type BlockVolume } from '@/core/structure/blocks/blockVolume';
import { buildBlockVolume } from '@/core/structure/blocks/buildBlockVolume';
import { DIRECTIONS, rotateDirection, type Direction, type Position } from '@/core/structure/direction';
import { getEntranceDirection } from '@/core/structure/orientation';
import { detectRooms } from '@/core/structure/rooms';
import { WORLD_SCORE_HOLDER } from '@/pack-script/protocol';

import { encodeStructureFile } from './encodeStructureFile';
import { RESIDENT_MARKER_NAME, type StructureScope } from './structureScope';
import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import { buildConsumeCommands, compileMarker, getConsumedTag } from '../functions/compileMarker';
import { compileItemDefinition } from '../item/compileItemDefinition';
import type { PackContent } from '../packContent';

/** Every other yaw faces north. */
const YAW_FILTERS: [Direction, string][] = [
    ['south', 'rym=-45,ry=45'],
    ['west', 'rym=45,ry=135'],
    ['east', 'rym=-135,ry=-45'],
];
const MARKER_DISTANCE = 2;
/** The marker stands on the ground, which the building's floor layer replaces. */
const GROUND_OFFSET_Y = -1;
const JOIN_PLACER_COUNT = 4;

/** Names the structure file that a player who faces `direction` gets. */
export function getRotatedName(scope: StructureScope, direction: Direction): string {
    return `${scope.name}_${direction}`;
}

/** The placer item spawns a marker, which loads the building with its entrance towards the nearest player. */
export function compilePlacer(structure: Structure, scope: StructureScope, context: CompileContext): PackContent {
    const { namespace, translate } = context;
    const name = deriveName(scope.name, 'placer');
    const identifier = scope.qualifyName(name);
    const displayName = translate('game.structure.placerName', { name: context.getDisplayName(structure) });
    const texturePng = encodePng(renderSprite(createPlacerSprite(structure.theme)));
    const components = { 'minecraft:entity_placer': { entity: identifier } };
    return combinePackContents([
        compileItemDefinition({ name, displayName, texturePng, menuCategory: 'items', components }, namespace),
        compileMarker({ name, isPersistent: false }, context),
        compileDirectionSelection(identifier, scope, namespace),
        ...listRotations(structure).map(({ direction, volume }) =>
            compileRotation(direction, volume, structure.theme, scope, namespace),
        ),
        {
            joinStacks: [{ itemId: identifier, count: JOIN_PLACER_COUNT }],
            startHints: [translate('game.structure.startHint', { placerName: displayName })],
        },
    ]);
}

/** Yaw ranges are inclusive, so calling a placement from each selector could place twice. A score selects one. */
function compileDirectionSelection(markerId: string, scope: StructureScope, namespace: string): PackContent {
    const objective = scope.getStateName('direction');
    const score = `${WORLD_SCORE_HOLDER} ${objective}`;
    const buildSetCommand = (direction: Direction) =>
        `scoreboard players set ${score} ${DIRECTIONS.indexOf(direction)}`;
    const markers = `@e[type=${markerId},tag=!${getConsumedTag(namespace)}]`;
    return {
        objectives: [objective],
        tickCommands: [
            `execute as ${markers} at @s align xyz run function ${scope.getFunctionPath('select_direction')}`,
        ],
        behaviorFiles: scope.createFunctionFiles({
            select_direction: [
                ...buildConsumeCommands(namespace),
                buildSetCommand('north'),
                ...YAW_FILTERS.map(
                    ([direction, filter]) => `execute as @p if entity @s[${filter}] run ${buildSetCommand(direction)}`,
                ),
                ...DIRECTIONS.map(
                    (direction, index) =>
                        `execute if score ${score} matches ${index} run function ${scope.getFunctionPath(`place_${direction}`)}`,
                ),
            ],
        }),
    };
}

/** Returns the building's blocks for each direction in which a player can walk in. */
function listRotations(structure: Structure): { direction: Direction; volume: BlockVolume }[] {
    const rotations = [
        {
            direction: getEntranceDirection(detectRooms(structure.floors[0].tiles)),
            volume: buildBlockVolume(structure),
        },
    ];
    while (rotations.length < DIRECTIONS.length) {
        const { direction, volume } = rotations[rotations.length - 1];
        rotations.push({ direction: rotateDirection(direction, 1), volume: rotateVolume(volume) });
    }
    return rotations;
}

function compileRotation(
    direction: Direction,
    volume: BlockVolume,
    theme: Theme,
    scope: StructureScope,
    namespace: string,
): PackContent {
    const rotatedName = getRotatedName(scope, direction);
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
function getCornerOffset(direction: Direction, { sizeX, sizeZ }: BlockVolume): Position {
    const centered = { x: -Math.floor(sizeX / 2), z: -Math.floor(sizeZ / 2) };
    switch (direction) {
        case 'north':
            return { ...centered, z: 1 - sizeZ - MARKER_DISTANCE };
        case 'east':
            return { ...centered, x: MARKER_DISTANCE };
        case 'south':
            return { ...centered, z: MARKER_DISTANCE };
        case 'west':
            return { ...centered, x: 1 - sizeX - MARKER_DISTANCE };
    }
}
