import { AIR_ID, findTopBlockPosition, getBlock } from '../blocks';
import { getPositionAbove, resolveCoordinate, resolvePosition } from '../coordinates';
import { addEffect, killEntity, spawnEntity } from '../entities';
import { assertSupportedKeys } from '../worldState';
import { selectEntities } from './selectors';

const DEFAULT_EFFECT_SECONDS = 30;
const EXECUTOR_SELECTOR = { variable: '@s', filters: [] };
const UNSAFE_BLOCK_IDS = ['minecraft:water', 'minecraft:lava', 'minecraft:fire'];

export function runTag(state, context, { entity: target, action, name }) {
    for (const { tags } of selectEntities(state, context, target)) {
        if (action === 'add') tags.add(name);
        if (action === 'remove') tags.delete(name);
    }
}

export function runSummon(state, context, args) {
    assertSupportedKeys('summon', args, ['entityType', 'spawnPos', 'yRot', 'xRot', 'spawnEvent']);
    const { entityType, spawnPos, yRot, xRot, spawnEvent } = args;
    const position = spawnPos ? resolvePosition(spawnPos, context) : context.position;
    const entity = spawnEntity(state, entityType, { dimension: context.dimension, position, spawnEvent });
    if (yRot) entity.yaw = resolveCoordinate(yRot, context.yaw);
    if (xRot) entity.pitch = resolveCoordinate(xRot, context.pitch);
}

export function runKill(state, context, { target = EXECUTOR_SELECTOR }) {
    for (const entity of selectEntities(state, context, target)) killEntity(state, entity, { cause: 'selfDestruct' });
}

export function runEvent(state, context, { target, eventName }) {
    for (const entity of selectEntities(state, context, target)) entity.queuedEventNames.push(eventName);
}

export function runEffect(state, context, args) {
    assertSupportedKeys('effect', args, ['player', 'effect', 'seconds', 'amplifier', 'hideParticles']);
    const { player: target, effect, seconds = DEFAULT_EFFECT_SECONDS, amplifier = 0 } = args;
    for (const entity of selectEntities(state, context, target))
        addEffect(state, entity, effect, { seconds, amplifier });
}

export function runTeleport(state, context, args) {
    assertSupportedKeys('tp', args, ['victim', 'destination', 'checkForBlocks']);
    const { victim = EXECUTOR_SELECTOR, destination, checkForBlocks } = args;
    const location = Array.isArray(destination)
        ? { dimension: context.dimension, position: resolvePosition(destination, context) }
        : selectEntities(state, context, destination)[0];
    if (!location || (checkForBlocks && isOccupied(state, location))) return;
    for (const entity of selectEntities(state, context, victim)) {
        Object.assign(entity, { dimension: location.dimension, position: location.position });
    }
}

function isOccupied(state, { dimension, position: [x, y, z] }) {
    return [y, y + 1].some((blockY) => getBlock(state, dimension, [x, blockY, z]).typeId !== AIR_ID);
}

/** Tries one random column for each entity, which stays where it is when that column is unsafe. */
export function runSpreadPlayers(state, context, args) {
    assertSupportedKeys('spreadplayers', args, ['x', 'z', 'spreadDistance', 'maxRange', 'victim']);
    const { x, z, spreadDistance, maxRange, victim } = args;
    if (maxRange < spreadDistance + 1) {
        throw new RangeError(`maxRange of spreadplayers must be at least ${spreadDistance + 1}, got ${maxRange}`);
    }
    const { dimension } = context;
    const randomizeCoordinate = (coordinate, axis) =>
        resolveCoordinate(coordinate, context.position[axis]) + (2 * state.getRandom() - 1) * maxRange;
    for (const entity of selectEntities(state, context, victim)) {
        const topPosition = findTopBlockPosition(
            state,
            dimension,
            randomizeCoordinate(x, 0),
            randomizeCoordinate(z, 2),
        );
        if (UNSAFE_BLOCK_IDS.includes(getBlock(state, dimension, topPosition).typeId)) continue;
        Object.assign(entity, { dimension, position: getPositionAbove(topPosition) });
    }
}
