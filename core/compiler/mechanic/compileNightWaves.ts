import type { MechanicOf } from '@/core/mod/mechanic/mechanicSchema';
import { WORLD_SCORE_HOLDER } from '@/pack-script/protocol';

import { combinePackContents } from '../combinePackContents';
import { compileTrigger } from './compileTrigger';
import type { MechanicContext } from './mechanicContext';
import { buildRewardCommands } from './playerCommands';
import { buildSummonCommands } from '../functions/buildSummonCommands';
import { compileMarker, getConsumedTag } from '../functions/compileMarker';
import { formatRawCounter, formatRawText } from '../functions/rawText';
import { SOUND_NAMES } from '../functions/soundNames';
import { resolveMobTypeId } from '../mob/resolveMobTypeId';
import type { PackContent } from '../packContent';
import { buildClockCondition, compileClock } from '../script/clock';

type NightWaves = MechanicOf<'nightWaves'>;

// A night lasts 500 seconds.
const WAVE_PERIOD_SECONDS = 450;
const SPAWN_DISTANCE_BLOCKS = 14;
const SPAWN_SPREAD_BLOCKS = 5;
const SPAWN_MARKER_NAME = 'spawn_marker';

export function compileNightWaves(waves: NightWaves, context: MechanicContext): PackContent {
    return combinePackContents([
        compileClock(context.namespace),
        compileSchedule(waves, context),
        compileSpawning(waves, context),
        compileSurvival(waves, context),
        compilePeacefulNotice(context),
        compileHorn(waves, context),
    ]);
}

function getStateNames({ getStateName }: MechanicContext) {
    return {
        waveObjective: getStateName('wave_number'),
        countdownObjective: getStateName('countdown'),
        survivorTag: getStateName('survivor'),
        deadTag: getStateName('dead'),
        memberTag: getStateName('member'),
        notifiedTag: getStateName('notified'),
    };
}

/** Starts the waves at even intervals from dusk, and resets everything whenever it is not night. */
function compileSchedule({ waveCount }: NightWaves, context: MechanicContext): PackContent {
    const { namespace, getFunctionPath } = context;
    const { waveObjective, countdownObjective, survivorTag, memberTag } = getStateNames(context);
    const waveNumber = `${WORLD_SCORE_HOLDER} ${waveObjective}`;
    const countdown = `${WORLD_SCORE_HOLDER} ${countdownObjective}`;
    return {
        objectives: [waveObjective, countdownObjective],
        secondCommands: [
            `scoreboard players add ${waveNumber} 0`,
            `execute ${buildClockCondition(namespace, 'night')} run function ${getFunctionPath('update_night')}`,
            `execute ${buildClockCondition(namespace, 'day')} run function ${getFunctionPath('end_night')}`,
            `execute ${buildClockCondition(namespace, 'peaceful')} run function ${getFunctionPath('reset_night')}`,
        ],
        behaviorFiles: context.createFunctionFiles({
            update_night: [
                `scoreboard players remove ${countdown} 1`,
                `execute if score ${countdown} matches ..0 if score ${waveNumber} matches ..${waveCount - 1} run function ${getFunctionPath('start_wave')}`,
            ],
            start_wave: [
                `scoreboard players add ${waveNumber} 1`,
                `scoreboard players set ${countdown} ${Math.floor(WAVE_PERIOD_SECONDS / waveCount)}`,
                // A radius argument limits a selector to the execution dimension.
                `execute if score ${waveNumber} matches 1 in overworld run tag @a[rm=0] add ${survivorTag}`,
                `execute in overworld as @a[rm=0] at @s run function ${getFunctionPath('attack_player')}`,
            ],
            end_night: [
                `execute if score ${waveNumber} matches ${waveCount}.. as @a[tag=${survivorTag}] run function ${getFunctionPath('give_reward')}`,
                `function ${getFunctionPath('reset_night')}`,
            ],
            reset_night: [
                `scoreboard players set ${waveNumber} 0`,
                `scoreboard players set ${countdown} 0`,
                `tag @a remove ${survivorTag}`,
                // Summoned mobs never despawn.
                `kill @e[tag=${memberTag}]`,
            ],
        }),
    };
}

/** `spreadplayers` finds safe ground for a marker. If it fails, the marker stays at the player and is ignored. */
function compileSpawning({ mob, waveCount, mobsPerWave }: NightWaves, context: MechanicContext): PackContent {
    const { namespace, translate, getFunctionPath } = context;
    const { waveObjective, memberTag } = getStateNames(context);
    const markerId = `${namespace}:${SPAWN_MARKER_NAME}`;
    const markerFilter = `type=${markerId},tag=!${getConsumedTag(namespace)}`;
    const behaviorFiles = context.createFunctionFiles({
        attack_player: [
            `titleraw @s subtitle ${formatRawText(context.displayName)}`,
            `titleraw @s title ${formatRawCounter(translate('game.wave'), waveObjective, waveCount, WORLD_SCORE_HOLDER)}`,
            `playsound ${SOUND_NAMES.horn} @s ~ ~ ~`,
            `summon ${markerId} ~ ~ ~`,
            `execute rotated ~ 0 positioned ^ ^ ^${SPAWN_DISTANCE_BLOCKS} run spreadplayers ~ ~ 1 ${SPAWN_SPREAD_BLOCKS} @e[${markerFilter}]`,
            `execute at @e[${markerFilter},rm=${SPAWN_SPREAD_BLOCKS}] run function ${getFunctionPath('summon_group')}`,
            `tag @e[${markerFilter}] add ${getConsumedTag(namespace)}`,
        ],
        summon_group: [
            ...buildSummonCommands(mob, mobsPerWave, context),
            `tag @e[type=${resolveMobTypeId(mob, context)},r=0.5] add ${memberTag}`,
        ],
    });
    return combinePackContents([
        compileMarker({ name: SPAWN_MARKER_NAME, isPersistent: false }, context),
        { behaviorFiles },
    ]);
}

function compileSurvival({ reward }: NightWaves, context: MechanicContext): PackContent {
    const { survivorTag, deadTag } = getStateNames(context);
    return {
        // `@a` includes dead players and `@e[type=player]` does not.
        tickCommands: [
            `tag @a add ${deadTag}`,
            `tag @e[type=player] remove ${deadTag}`,
            `tag @a[tag=${deadTag}] remove ${survivorTag}`,
        ],
        behaviorFiles: context.createFunctionFiles({
            give_reward: buildRewardCommands(reward, context.translate('game.nightSurvived'), context),
        }),
    };
}

/** Tells each player once why no wave comes. */
function compilePeacefulNotice(context: MechanicContext): PackContent {
    const { namespace, translate, displayName } = context;
    const { notifiedTag } = getStateNames(context);
    const ifPeaceful = buildClockCondition(namespace, 'peaceful');
    const notice = formatRawText(translate('game.wavesPaused', { name: displayName }));
    return {
        secondCommands: [
            `execute ${ifPeaceful} run tellraw @a[tag=!${notifiedTag}] ${notice}`,
            `execute ${ifPeaceful} run tag @a add ${notifiedTag}`,
            `execute ${buildClockCondition(namespace, 'notPeaceful')} run tag @a remove ${notifiedTag}`,
        ],
    };
}

/** The horn skips to dusk by day, and repeats the notice on Peaceful. */
function compileHorn({ horn }: NightWaves, context: MechanicContext): PackContent {
    if (horn === null) return {};

    const commands = [
        // A named time moves the clock forwards, whereas a number resets the day count (minecraft.wiki, Commands/time).
        `execute ${buildClockCondition(context.namespace, 'day')} run time set night`,
        `tag @s remove ${getStateNames(context).notifiedTag}`,
    ];
    return compileTrigger({ event: 'itemUsed', subject: horn }, commands, context);
}
