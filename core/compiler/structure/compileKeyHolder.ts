import type { LockColor, Resident } from '@/core/mod/structure/structureSchema';

import type { CompileContext } from '../compileContext';
import { buildSummonCommands } from '../functions/buildSummonCommands';
import { buildConsumeCommands, getConsumedTag } from '../functions/compileMarker';
import { formatRawText } from '../functions/rawText';
import { SOUND_NAMES } from '../functions/soundNames';
import { resolveMobTypeId } from '../mob/resolveMobTypeId';
import type { PackContent } from '../packContent';
import { RESIDENT_MARKER_NAME, type StructureScope } from './structureScope';

const KEY_RECIPIENT_RADIUS_BLOCKS = 16;
/** Further than a mob moves in one tick, unless it teleports. */
const TRACKING_RADIUS_BLOCKS = 8;

/**
 * A vanilla mob's loot table cannot change, so the marker follows one of the mobs instead. When that mob is gone,
 * for whatever reason, the nearest player gets the keys.
 */
export function compileKeyHolder(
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
    const holder = `@e[tag=${holderTag},r=${TRACKING_RADIUS_BLOCKS},c=1]`;
    const nearestPlayer = `@e[type=player,r=${KEY_RECIPIENT_RADIUS_BLOCKS},c=1]`;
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
