import { range } from 'es-toolkit/math/range';

import type { MechanicOf } from '@/core/mod/mechanic/mechanicSchema';
import { getMobName } from '@/core/mod/mob/mobReference';

import { combinePackContents } from '../combinePackContents';
import { BOSS_RANGE_BLOCKS, getPhaseProperty } from './compileBossMob';
import type { MechanicContext } from './mechanicContext';
import { buildTitleCommands } from './playerCommands';
import { buildSummonCommands } from '../functions/buildSummonCommands';
import { SOUND_NAMES } from '../functions/soundNames';
import type { PackContent } from '../packContent';

const NEARBY_PLAYERS = `@a[r=${BOSS_RANGE_BLOCKS}]`;

/** Announces each phase and summons its minions, once per boss entity and only with a player nearby. */
export function compileBossPhases(boss: MechanicOf<'necromancer'>, context: MechanicContext): PackContent {
    return combinePackContents(range(1, boss.phaseCount + 1).map((phase) => compilePhase(boss, phase, context)));
}

function compilePhase(boss: MechanicOf<'necromancer'>, phase: number, context: MechanicContext): PackContent {
    const { mod, namespace, translate } = context;
    const startedTag = context.getStateName(`phase_${phase}`);
    const functionName = `start_phase_${phase}`;
    const phaseFilter = `has_property={${getPhaseProperty(namespace)}=${phase}}`;
    const bosses = `@e[type=${context.resolveReference(boss.mob)},${phaseFilter},tag=!${startedTag}]`;
    const title = translate('game.phase', { phase, phaseCount: boss.phaseCount });
    return {
        tickCommands: [
            `execute as ${bosses} at @s if entity ${NEARBY_PLAYERS} run function ${context.getFunctionPath(functionName)}`,
        ],
        behaviorFiles: context.createFunctionFiles({
            [functionName]: [
                `tag @s add ${startedTag}`,
                ...buildTitleCommands(NEARBY_PLAYERS, title, getMobName(boss.mob, mod, translate)),
                `playsound ${SOUND_NAMES.roar} ${NEARBY_PLAYERS} ~ ~ ~`,
                ...buildSummonCommands(boss.minion, boss.minionsPerPhase, context),
            ],
        }),
    };
}
