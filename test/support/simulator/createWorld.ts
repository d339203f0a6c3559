import { breakBlock, lootChest, stepOnBlock } from './blockActions';
import { getBlock, setBlock } from './blocks';
import { applyLethalDamage, hitEntity, hurtEntity } from './combatActions';
import { runCommandLine } from './commands/runCommand';
import { isAlive, removeEntity, spawnEntity } from './entities';
import { addItems, countItems, getEquipment, holdItem, listStacks } from './inventory';
import { activateItem, activateItemOnBlock, eatItem } from './itemActions';
import { joinPlayer, loadWorld, respawnPlayer, runTick } from './lifecycle';
import { installAddon } from './loadAddons';
import {
    createWorldState,
    getTimeOfDay,
    isPlayer,
    skipToTimeOfDay,
    TICKS_PER_DAY,
    TICKS_PER_SECOND,
} from './worldState';
import { findNestedValues } from '../validation/json';

/**
 * Creates a world that executes the functions, entity events, loot tables and scripts of `.mcaddon` files.
 *
 * The world is flat, with its ground at y = 63, and starts in the morning on Normal. A position is `[x, y, z]`.
 * Players join at `[0.5, 64, 0.5]`, facing south (+z, yaw 0; west is 90). An entity is a live object on which tests
 * can read `typeId`, `position`, `health`, `tags`, `properties` and `components`, and a projectile's `owner` and
 * `velocity`.
 *
 * There is no AI, physics or armor. Effects, fire and explosions are recorded and do no damage. Vanilla mobs have 20
 * health, vanilla items stack to 64, and vanilla mobs and blocks drop nothing. A command, selector, event key or script
 * API that is not modelled throws, and so does a script that logs a warning or an error.
 *
 * @example
 * const world = createWorld([addonBytes], { seed: 7 });
 * const player = world.join('Alex');
 * const zombie = world.spawn('minecraft:zombie');
 * world.hold(player, 'test_000000:fire_sword');
 *
 * world.hit(player, zombie);
 *
 * expect(world.getFireSeconds(zombie)).toBe(5);
 */
export function createWorld(addons, { seed = 1, groundBlockId = 'minecraft:grass_block' } = {}) {
    const state = createWorldState({ seed, groundBlockId });
    for (const addonBytes of addons) installAddon(state, addonBytes);
    loadWorld(state);
    return { ...createControls(state), ...createActions(state), ...createQueries(state) };
}

/** Apart from `runTicks` and `runSeconds`, these take no game time. */
function createControls(state) {
    function runTicks(tickCount) {
        for (let index = 0; index < tickCount; index += 1) runTick(state);
    }

    return {
        runTicks,
        runSeconds: (seconds) => runTicks(seconds * TICKS_PER_SECOND),
        /** Runs `line` as and at `executor`, or as the server. */
        runCommand: (line, executor = undefined) => runCommandLine(state, line, executor),
        /** Night is 13000 to 22999. The time advances by one each tick. */
        setTimeOfDay: (timeOfDay) => skipToTimeOfDay(state, timeOfDay),
        /** `difficulty` is `Peaceful`, `Easy`, `Normal` or `Hard`. */
        setDifficulty(difficulty) {
            state.difficulty = difficulty;
        },
        /** `gameMode` is `Survival` or `Creative`. */
        setGameMode(player, gameMode) {
            player.gameMode = gameMode;
        },
        setSneaking(player, isSneaking) {
            player.isSneaking = isSneaking;
        },
        setRotation(entity, yaw, pitch = 0) {
            Object.assign(entity, { yaw, pitch });
        },
        setBlock: (position, typeId, dimension = 'overworld') => setBlock(state, dimension, position, { typeId }),
        give: (player, itemId, count = 1) => addItems(state, player, itemId, count),
        /**
         * Equips the item, giving one if the player has none. `options` may hold `slot` (`Mainhand`, `Offhand`,
         * `Head`, …), `count`, `damage` and `enchantments`, such as `{ unbreaking: 3 }`.
         */
        hold: (player, itemId, options = {}) => holdItem(state, player, itemId, options),
        /** Reopens the world: scripts restart, transient entities vanish and online players join again. */
        reload: () => loadWorld(state),
        /** Replaces the add-on with the same behavior pack UUID, or adds it, and reloads. */
        updateAddon(addonBytes) {
            installAddon(state, addonBytes);
            loadWorld(state);
        },
    };
}

/** Each action is followed by one tick, so after-events, `system.run` and `tick.json` have reacted when it returns. */
function createActions(state) {
    function runAction(action, ...args) {
        const result = action(state, ...args);
        runTick(state);
        return result;
    }

    return {
        /** Returns the player. `fields` may hold `position`, `dimension`, `yaw` and `gameMode`. */
        join: (name = 'Steve', fields = {}) => runAction(joinPlayer, name, fields),
        leave: (player) => runAction(removeEntity, player),
        respawn: (player) => runAction(respawnPlayer, player),
        /** Returns the entity, by default two blocks in front of a player that has just joined. */
        spawn: (typeId, position = [0.5, 64, 2.5], dimension = 'overworld') =>
            runAction(spawnEntity, typeId, { position, dimension }),
        move: (entity, position, dimension = entity.dimension) =>
            runAction(() => Object.assign(entity, { position, dimension })),
        stepOnBlock: (player, blockPosition) => runAction(stepOnBlock, player, blockPosition),
        breakBlock: (player, blockPosition) => runAction(breakBlock, player, blockPosition),
        /** Empties the chest into the inventory and returns what it held, as `{ itemId: count }`. */
        lootChest: (player, blockPosition) => runAction(lootChest, player, blockPosition),
        useItem: (player) => runAction(activateItem, player),
        /** Uses the held entity placer or spawn egg on the top of the block. */
        useItemOnBlock: (player, blockPosition) => runAction(activateItemOnBlock, player, blockPosition),
        eat: (player) => runAction(eatItem, player),
        /** A melee attack by a mob, or by a player with the held item. */
        hit: (attacker, target) => runAction(hitEntity, attacker, target),
        /** `source` may hold the entities `attacker` and `projectile`, and an `EntityDamageCause` as `cause`. */
        hurt: (entity, damage, source = {}) => runAction(hurtEntity, entity, damage, source),
        /**
         * Kills a mob or a player, who drops everything. `source` is as for `hurt`; with `isUnloaded`, the entity is
         * already invalid when scripts receive `entityDie`.
         */
        kill: (entity, source = {}) => runAction(applyLethalDamage, entity, source),
    };
}

function createQueries(state) {
    return {
        /** Returns `{ itemId: count }`, equipment included. */
        getInventory: (player) => countItems(listStacks(player)),
        /** Returns `{ typeId, count, damage, enchantments }`, or undefined for an empty slot. */
        getEquipment,
        /** Returns `{ itemId: count }` for everything that has been dropped. */
        getDroppedItems: () => countItems(state.droppedItems),
        /** Returns `{ name, seconds, amplifier }` for each active effect. `seconds` is its full duration. */
        getEffects: (entity) =>
            [...entity.effects].map(([name, { seconds, amplifier }]) => ({ name, seconds, amplifier })),
        /** Returns the full duration of the entity's current fire, or 0 when it is not burning. */
        getFireSeconds: (entity) => entity.fire?.seconds ?? 0,
        /** Returns the texts shown so far, optionally on one `channel`: `chat`, `title`, `subtitle` or `actionbar`. */
        getMessages: (player, channel = undefined) =>
            player.messages.filter((message) => !channel || message.channel === channel).map(({ text }) => text),
        /** Returns the names of the sounds played so far, optionally to one `player`. */
        getSounds: (player = undefined) =>
            state.sounds.filter(({ listeners }) => !player || listeners.includes(player)).map(({ name }) => name),
        getParticles: () => [...state.particles],
        /** Returns `{ position, power, breaksBlocks }` for each explosion so far. */
        getExplosions: () => [...state.explosions],
        /** Returns the living entities of `typeId`, or all living entities but players. */
        getEntities: (typeId = undefined) =>
            state.entities.filter(isAlive).filter((entity) => (typeId ? entity.typeId === typeId : !isPlayer(entity))),
        /** Returns the `{ wants, gives, max_uses }` entries of the entity's active trade table. */
        getTrades({ components }) {
            const tablePath = components['minecraft:economy_trade_table']?.table;
            return findNestedValues(state.content.getContent(`BP/${tablePath}`), 'trades').flat();
        },
        getBlock(position, dimension = 'overworld') {
            const { typeId, states } = getBlock(state, dimension, position);
            return { typeId, states };
        },
        /** Returns the positions at which a block of `typeId` has been placed. */
        findBlocks: (typeId) =>
            [...state.changedBlocks.values()]
                .filter(({ block }) => block.typeId === typeId)
                .map(({ position }) => position),
        /** `holder` is an entity or a name such as `.world`. Returns undefined for an unset score. */
        getScore: (holder, objective) => state.scoresByObjective.get(objective)?.get(holder),
        getTimeOfDay: () => getTimeOfDay(state),
        /** Returns the number of whole days that have passed. */
        getDayCount: () => Math.floor(state.absoluteTime / TICKS_PER_DAY),
    };
}
