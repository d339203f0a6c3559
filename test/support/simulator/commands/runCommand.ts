import { parseCommand } from '../../validation/commands/parseCommand';
import { throwUnsupported } from '../worldState';
import { runFill, runSetBlock, runStructure } from './blockCommands';
import { runEffect, runEvent, runKill, runSpreadPlayers, runSummon, runTag, runTeleport } from './entityCommands';
import { applySubcommand } from './execute';
import { runClear, runGive, runPlaySound, runTellRaw, runTitleRaw } from './playerCommands';
import { runScoreboard } from './scoreboard';
import { runParticle, runScriptEvent, runTime } from './worldCommands';

const MAX_COMMAND_COUNT = 10_000;
const SERVER_LOCATION = { dimension: 'overworld', position: [0, 0, 0], yaw: 0, pitch: 0 };

// A handler takes the state, the execution context and the arguments by their names in Mojang's grammar.
const HANDLERS = {
    clear: runClear,
    effect: runEffect,
    event: runEvent,
    fill: runFill,
    give: runGive,
    kill: runKill,
    particle: runParticle,
    playsound: runPlaySound,
    scriptevent: runScriptEvent,
    setblock: runSetBlock,
    spreadplayers: runSpreadPlayers,
    structure: runStructure,
    summon: runSummon,
    tag: runTag,
    teleport: runTeleport,
    tellraw: runTellRaw,
    time: runTime,
    titleraw: runTitleRaw,
};

/** Runs `line` as and at `executor`, or as the server when there is none. */
export function runCommandLine(state, line, executor) {
    const { dimension, position, yaw, pitch } = executor ?? SERVER_LOCATION;
    // Contexts that `execute` derives share `usage`, because the limit covers nested calls.
    const context = { executor, dimension, position, yaw, pitch, usage: { commandCount: 0 } };
    runCommand(state, context, parseCommand(line, state.content));
}

function runCommand(state, context, { name, args }) {
    const values = args.map(({ value }) => value);
    switch (name) {
        case 'execute':
            return runExecute(state, context, values);
        case 'function':
            return runFunction(state, context, values[0]);
        case 'scoreboard':
            return runScoreboard(state, context, values);
        default: {
            const handler = HANDLERS[name] ?? throwUnsupported(`the command ${name}`);
            return handler(state, context, Object.fromEntries(args.map((arg) => [arg.name, arg.value])));
        }
    }
}

function runExecute(state, context, values) {
    const nextCommand = values.at(-1);
    if (!nextCommand.args) throwUnsupported('execute without run');
    for (const nextContext of applySubcommand(state, context, values.slice(0, -1)))
        runCommand(state, nextContext, nextCommand);
}

function runFunction(state, context, functionName) {
    const commands = state.commandsByFunctionName.get(functionName);
    if (!commands) throw new Error(`unknown function ${functionName}`);
    for (const command of commands) {
        context.usage.commandCount += 1;
        if (context.usage.commandCount > MAX_COMMAND_COUNT) {
            throw new RangeError(`one call may run ${MAX_COMMAND_COUNT} commands; ${functionName} exceeded that`);
        }
        runCommand(state, context, command);
    }
}
