import { findMobRole } from '@/core/mod/mechanic/roleMob';
import { isHostileMob } from '@/core/mod/mob/mobReference';
import type { Mod } from '@/core/mod/modSchema';
import type { Reference } from '@/core/mod/reference';
import { listHeldKeys } from '@/core/mod/structure/keyEdits';
import type { Resident, Structure } from '@/core/mod/structure/structureSchema';

import { RESIDENT_MARKER_NAME, type StructureScope } from './structureScope';
import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import { compileKeyHolder } from './compileKeyHolder';
import { buildSummonCommands } from '../functions/buildSummonCommands';
import { buildConsumeCommands, compileMarker, getConsumedTag } from '../functions/compileMarker';
import { formatRawText } from '../functions/rawText';
import type { PackContent } from '../packContent';
import { buildClockCondition, compileClock } from '../script/clock';

const SPAWN_RADIUS_BLOCKS = 16;
const PEACEFUL_NOTICE_RADIUS_BLOCKS = 3;

/** A resident starts as a marker, which summons its mobs once, when a player comes near. */
export function compileResidents({ floors }: Structure, scope: StructureScope, context: CompileContext): PackContent {
    const { mod, namespace, translate } = context;
    const residents = floors.flatMap((floor) => floor.residents);
    if (residents.length === 0) return {};

    function buildDispatchCommands({ id, mob }: Resident): string[] {
        const prefix = `execute if entity @s[tag=${scope.getResidentTag(id)}]`;
        const spawnCall = `run function ${scope.getFunctionPath(`spawn_mobs_${scope.getLocationIndex(id)}`)}`;
        if (!isHostileResident(mob, mod)) return [`${prefix} ${spawnCall}`];
        const notice = formatRawText(translate('game.structure.peaceful'));
        return [
            `${prefix} ${buildClockCondition(namespace, 'notPeaceful')} ${spawnCall}`,
            `${prefix} ${buildClockCondition(namespace, 'peaceful')} run titleraw @a[r=${PEACEFUL_NOTICE_RADIUS_BLOCKS}] actionbar ${notice}`,
        ];
    }

    const markers = `@e[type=${scope.qualifyName(RESIDENT_MARKER_NAME)},tag=!${getConsumedTag(namespace)}]`;
    return combinePackContents([
        compileMarker({ name: RESIDENT_MARKER_NAME, isPersistent: true }, context),
        residents.some(({ mob }) => isHostileResident(mob, mod)) ? compileClock(namespace) : {},
        {
            secondCommands: [
                `execute as ${markers} at @s if entity @a[r=${SPAWN_RADIUS_BLOCKS}] run function ${scope.getFunctionPath('spawn_residents')}`,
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

/** A boss is hostile and a trader is not, whatever the behaviour of its mob. */
function isHostileResident(mob: Reference, mod: Mod): boolean {
    const role = findMobRole(mob.id, mod);
    return role ? role.template === 'necromancer' : isHostileMob(mob, mod);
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
