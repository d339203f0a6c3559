import { runCommandLine } from './commands/runCommand';
import { applyDefinition, isAlive, resetEntityState, spawnEntity } from './entities';
import { loadContent } from './loadAddons';
import { flushAfterEvents, runScheduledCallbacks, startScripts } from './script/scriptRuntime';
import { updateEntity } from './updateEntity';
import { isPlayer } from './worldState';

const SPAWN_LOCATION = { dimension: 'overworld', position: [0.5, 64, 0.5] };

/** Opens the world with the installed add-ons. Scores, tags, blocks and saved entities stay, and players rejoin. */
export function loadWorld(state) {
    loadContent(state);
    state.entities = state.entities.filter(
        ({ typeId, components }) => !components['minecraft:transient'] && state.content.hasEntity(typeId),
    );
    for (const entity of state.entities) applyDefinition(state, entity);
    startScripts(state);
    for (const player of state.entities.filter(isPlayer)) queueSpawnEvent(state, player, true);
    flushAfterEvents(state);
}

export function runTick(state) {
    flushAfterEvents(state);
    state.currentTick += 1;
    state.absoluteTime += 1;
    for (const entity of [...state.entities]) updateEntity(state, entity);
    runScheduledCallbacks(state);
    for (const addon of state.addons) {
        for (const name of addon.getContent('BP/functions/tick.json')?.values ?? [])
            runCommandLine(state, `function ${name}`);
    }
    flushAfterEvents(state);
}

/** Adds the player called `name`, with everything that it had when it left. */
export function joinPlayer(state, name, fields) {
    let player = state.playersByName.get(name);
    if (state.entities.includes(player)) throw new Error(`name must not belong to an online player, got ${name}`);
    if (player) {
        state.entities.push(player);
    } else {
        player = spawnEntity(state, 'minecraft:player', SPAWN_LOCATION);
        Object.assign(player, { name, gameMode: 'Survival', isSneaking: false, messages: [] });
        state.playersByName.set(name, player);
    }
    queueSpawnEvent(state, player, true);
    return Object.assign(player, fields);
}

/** Items that the player was given while dead are lost. */
export function respawnPlayer(state, player) {
    if (isAlive(player))
        throw new Error(`player must be dead to respawn, got ${player.name} with health ${player.health}`);
    resetEntityState(player);
    Object.assign(player, SPAWN_LOCATION);
    queueSpawnEvent(state, player, false);
}

function queueSpawnEvent(state, player, initialSpawn) {
    state.queuedScriptEvents.push({ name: 'playerSpawn', fields: { player, initialSpawn } });
}
