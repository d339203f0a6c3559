import { SCRIPT_API_DECLARATIONS } from '../../validation/vanillaData';
import { getTimeOfDay, isPlayer } from '../worldState';
import { assertReadable, assertWritable, createApiObject, guardMethods, throwFatal } from './apiObject';
import { Entity, Player, wrapDimension, wrapEntity } from './entityApi';

const WORLD_AFTER_EVENTS = [
    'entityDie',
    'entityHitEntity',
    'entityHurt',
    'itemCompleteUse',
    'playerBreakBlock',
    'playerSpawn',
];

/** Every enum of `@minecraft/server`, read from its declarations. */
const ENUMS = Object.fromEntries(
    [...SCRIPT_API_DECLARATIONS.matchAll(/^export enum (\w+) \{(.*?)^\}/gms)].map(([, name, body]) => {
        const members = [...body.matchAll(/^ {4}'?(\w+)'? = (?:'(.*)'|(-?\d+)),/gm)];
        return [name, Object.fromEntries(members.map(([, key, text, number]) => [key, text ?? Number(number)]))];
    }),
);

/** Returns the fake `@minecraft/server`. */
export function createServerModule(runtime) {
    return createApiObject(runtime, '@minecraft/server', {
        ...ENUMS,
        Entity,
        Player,
        TicksPerSecond: 20,
        system: createSystemApi(runtime),
        world: createWorldApi(runtime),
    });
}

function createSystemApi(runtime) {
    function scheduleRun(callback, delayTicks, isRepeating) {
        const intervalTicks = Math.max(delayTicks, 1);
        const runId = runtime.nextRunId++;
        runtime.scheduledRuns.set(runId, {
            callback,
            intervalTicks,
            isRepeating,
            dueTick: runtime.state.currentTick + intervalTicks,
        });
        return runId;
    }

    return createApiObject(runtime, 'system', {
        afterEvents: createSignals(runtime, 'afterEvents', ['scriptEventReceive']),
        beforeEvents: createSignals(runtime, 'beforeEvents', ['startup']),
        run: (callback) => scheduleRun(callback, 1, false),
        runTimeout: (callback, delayTicks = 1) => scheduleRun(callback, delayTicks, false),
        runInterval: (callback, intervalTicks = 1) => scheduleRun(callback, intervalTicks, true),
    });
}

function createWorldApi(runtime) {
    const { state } = runtime;
    const guardReads = (className, methods) =>
        guardMethods((name) => assertReadable(runtime, `${className}.${name}`), methods);
    const scoreboardMethods = guardReads('Scoreboard', { getObjective: (name) => wrapObjective(runtime, name) });
    return createApiObject(runtime, 'world', {
        afterEvents: createSignals(runtime, 'afterEvents', WORLD_AFTER_EVENTS),
        beforeEvents: createSignals(runtime, 'beforeEvents', ['entityHurt', 'itemUse']),
        scoreboard: createApiObject(runtime, 'Scoreboard', scoreboardMethods),
        ...guardReads('world', {
            getAllPlayers: () => state.entities.filter(isPlayer).map((player) => wrapEntity(runtime, player)),
            getDifficulty: () => state.difficulty,
            getDimension: (id) => wrapDimension(runtime, id.replace('minecraft:', '')),
            getTimeOfDay: () => getTimeOfDay(state),
        }),
    });
}

function wrapObjective(runtime, name) {
    const scores = runtime.state.scoresByObjective.get(name);
    if (!scores) return undefined;
    return createApiObject(runtime, 'ScoreboardObjective', {
        setScore(holderName, score) {
            assertWritable(runtime, 'ScoreboardObjective.setScore');
            scores.set(holderName, score);
        },
    });
}

function createSignals(runtime, groupName, eventNames) {
    const signals = eventNames.map((eventName) => [eventName, createSignal(runtime, `${groupName}.${eventName}`)]);
    return createApiObject(runtime, groupName, Object.fromEntries(signals));
}

function createSignal(runtime, signalName) {
    return createApiObject(runtime, signalName, {
        subscribe(callback, { namespaces, ...otherOptions } = {}) {
            const [optionName] = Object.keys(otherOptions);
            if (optionName)
                throwFatal(runtime, `the simulator does not model the option ${optionName} of ${signalName}`);
            runtime.subscriptions.push({ signalName, callback, namespaces });
            return callback;
        },
    });
}
