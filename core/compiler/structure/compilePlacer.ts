import { renderSprite } from '@/core/catalog/sprites/sprite';
import { createPlacerSprite } from '@/core/catalog/structures/themeMaterials';
import { deriveName } from '@/core/mod/identifiers';
import type { Structure } from '@/core/mod/structure/structureSchema';
import { encodePng } from '@/core/paint/png';
import { DIRECTIONS, type Direction } from '@/core/structure/direction';
import { WORLD_SCORE_HOLDER } from '@/pack-script/protocol';

import { compileRotations } from './compileRotations';
import type { StructureScope } from './structureScope';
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
const JOIN_PLACER_COUNT = 4;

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
        compileRotations(structure, scope, namespace),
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
