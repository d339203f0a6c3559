import { isHostileMob } from '@/core/mod/mob/mobReference';
import { listHeldKeys } from '@/core/mod/structure/keyEdits';
import type { LockColor, Resident, Structure } from '@/core/mod/structure/structureSchema';

import { RESIDENT_MARKER_NAME, type StructureScope } from './structureScope';
import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import { buildConsumeCommands, compileMarker, getConsumedTag } from '../functions/compileMarker';
import { formatRawText } from '../functions/rawText';
import { buildSummonCommands, SOUND_NAMES } from '../mechanic/commands';
import { resolveMobTypeId } from '../mob/resolveMobTypeId';
import type { PackContent } from '../packContent';
import { buildClockCondition, compileClock } from '../script/clock';

const PLAYER_RADIUS = 16;
const PEACEFUL_NOTICE_RADIUS = 3;
/** Further than a mob moves in one tick, unless it teleports. */
const TRACKING_RADIUS = 8;

/** A resident starts as a marker, which summons its mobs once, when a player comes near. */
export function compileResidents({ floors }: Structure, scope: StructureScope, context: CompileContext): PackContent {
    const { mod, namespace, translate } = context;
    const residents = floors.flatMap((floor) => floor.residents);
    if (residents.length === 0) return {};

    function buildDispatchCommands({ id, mob }: Resident): string[] {
        const prefix = `execute if entity @s[tag=${scope.getResidentTag(id)}]`;
        const spawnCall = `run function ${scope.getFunctionPath(`spawn_mobs_${scope.getLocationIndex(id)}`)}`;
        if (!isHostileMob(mob, mod)) return [`${prefix} ${spawnCall}`];
        const notice = formatRawText(translate('game.structure.peaceful'));
        return [
            `${prefix} ${buildClockCondition(namespace, 'notPeaceful')} ${spawnCall}`,
            `${prefix} ${buildClockCondition(namespace, 'peaceful')} run titleraw @a[r=${PEACEFUL_NOTICE_RADIUS}] actionbar ${notice}`,
        ];
    }

    const markers = `@e[type=${scope.qualifyName(RESIDENT_MARKER_NAME)},tag=!${getConsumedTag(namespace)}]`;
    return combinePackContents([
        compileMarker({ name: RESIDENT_MARKER_NAME, isPersistent: true }, context),
        residents.some(({ mob }) => isHostileMob(mob, mod)) ? compileClock(namespace) : {},
        {
            secondCommands: [
                `execute as ${markers} at @s if entity @a[r=${PLAYER_RADIUS}] run function ${scope.getFunctionPath('spawn_residents')}`,
            ],
            behaviorFiles: scope.createFunctionFiles({ spawn_residents: residents.flatMap(buildDispatchCommands) }),
        },
        ...residents.map((resident) => {
            const keyColors = listHeldKeys(floors, resident.id);
            return keyColors.length > 0
                ? compileKeyHolder(resident, keyColors, scope, context)
                : compileResident(resident, scope, context);
        }),
    ]);
}

function compileResident(resident: Resident, scope: StructureScope, context: CompileContext): PackContent {
    const commands = [
        ...buildSummonCommands(resident.mob, resident.count, context),
        ...buildConsumeCommands(context.namespace),
    ];
    return {
        behaviorFiles: scope.createFunctionFiles({ [`spawn_mobs_${scope.getLocationIndex(resident.id)}`]: commands }),
    };
}

/**
 * A vanilla mob's loot table cannot change, so the marker follows one of the mobs instead. When that mob is gone,
 * for whatever reason, the nearest player gets the keys.
 */
function compileKeyHolder(
    resident: Resident,
    keyColors: LockColor[],
    scope: StructureScope,
    context: CompileContext,
): PackContent {
    const { namespace, translate } = context;
    const index = scope.getLocationIndex(resident.id);
    const holderTag = scope.getStateName(`key_holder_${index}`);
    const trackerTag = scope.getStateName(`key_tracker_${index}`);
    const trackers = `@e[type=${scope.qualifyName(RESIDENT_MARKER_NAME)},tag=${trackerTag},tag=!${getConsumedTag(namespace)}]`;
    const holder = `@e[tag=${holderTag},r=${TRACKING_RADIUS},c=1]`;
    const nearestPlayer = `@e[type=player,r=${PLAYER_RADIUS},c=1]`;
    return {
        tickCommands: [`execute as ${trackers} at @s run function ${scope.getFunctionPath(`track_key_${index}`)}`],
        behaviorFiles: scope.createFunctionFiles({
            [`spawn_mobs_${index}`]: [
                ...buildSummonCommands(resident.mob, resident.count, context),
                `tag @e[type=${resolveMobTypeId(resident.mob, context)},r=1,c=1] add ${holderTag}`,
                `tag @s remove ${scope.getResidentTag(resident.id)}`,
                `tag @s add ${trackerTag}`,
            ],
            [`track_key_${index}`]: [
                `execute at ${holder} run tp @s ~ ~ ~`,
                `execute unless entity ${holder} if entity ${nearestPlayer} run function ${scope.getFunctionPath(`give_key_${index}`)}`,
            ],
            [`give_key_${index}`]: [
                ...keyColors.map((color) => `give ${nearestPlayer} ${scope.qualifyName(scope.getKeyName(color))} 1`),
                `tellraw ${nearestPlayer} ${formatRawText(translate('game.structure.keyFound', { count: keyColors.length }))}`,
                `playsound ${SOUND_NAMES.chime} ${nearestPlayer} ~ ~ ~`,
                ...buildConsumeCommands(namespace),
            ],
        }),
    };
}
