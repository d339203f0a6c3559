import { getBlock } from '../blocks';
import { resolveCoordinate, resolvePosition } from '../coordinates';
import { compareValues } from '../filters';
import { throwUnsupported } from '../worldState';
import { readScore } from './scoreboard';
import { isInRange, selectEntities } from './selectors';

/** Applies one subcommand of `execute`. Returns the contexts in which the rest of the chain runs. */
export function applySubcommand(state, context, [subcommand, ...operands]) {
    const forkByEntity = (selector, getChanges) =>
        selectEntities(state, context, selector).map((entity) => ({ ...context, ...getChanges(entity) }));
    const [first, second] = operands;
    switch (subcommand) {
        case 'as':
            return forkByEntity(first, (executor) => ({ executor }));
        case 'at':
            return forkByEntity(first, ({ dimension, position, yaw, pitch }) => ({ dimension, position, yaw, pitch }));
        case 'in':
            return [{ ...context, dimension: first }];
        case 'positioned':
            if (first === 'as') return forkByEntity(second, ({ position }) => ({ position }));
            return [{ ...context, position: resolvePosition(first, context) }];
        case 'rotated':
            if (first === 'as') return forkByEntity(second, ({ yaw, pitch }) => ({ yaw, pitch }));
            return [
                {
                    ...context,
                    yaw: resolveCoordinate(first, context.yaw),
                    pitch: resolveCoordinate(second, context.pitch),
                },
            ];
        case 'align':
            return [{ ...context, position: alignPosition(context.position, first) }];
        case 'if':
            return evaluateCondition(state, context, operands) ? [context] : [];
        case 'unless':
            return evaluateCondition(state, context, operands) ? [] : [context];
        case 'run':
            return [context];
        default:
            return throwUnsupported(`execute ${subcommand}`);
    }
}

function alignPosition(position, axes) {
    return position.map((value, axis) => (axes.includes('xyz'[axis]) ? Math.floor(value) : value));
}

function evaluateCondition(state, context, [kind, ...operands]) {
    switch (kind) {
        case 'entity':
            return selectEntities(state, context, operands[0]).length > 0;
        case 'block': {
            const [coordinates, blockId, blockStates] = operands;
            if (blockStates) throwUnsupported('block states in execute if block');
            return getBlock(state, context.dimension, resolvePosition(coordinates, context)).typeId === blockId;
        }
        case 'score': {
            const [target, objective, operator, ...rightOperands] = operands;
            const score = readScore(state, context, target, objective);
            if (operator === 'matches') return isInRange(score, rightOperands[0]);
            return score !== undefined && compareValues(score, operator, readScore(state, context, ...rightOperands));
        }
        default:
            return throwUnsupported(`execute if ${kind}`);
    }
}
