import { getRandomInteger, throwUnsupported } from '../worldState';
import { selectEntities } from './selectors';

export function runScoreboard(state, context, [category, action, ...operands]) {
    if (category === 'players') {
        updateScores(state, context, action, operands);
        return;
    }
    if (action !== 'add') throwUnsupported(`scoreboard objectives ${action}`);
    const [objective] = operands;
    if (!state.scoresByObjective.has(objective)) state.scoresByObjective.set(objective, new Map());
}

/** Returns the score of the single holder that `target` names, or undefined when it is unset. */
export function readScore(state, context, target, objective) {
    const holders = selectHolders(state, context, target);
    if (holders.length > 1) throw new Error(`a test of ${objective} needs one score holder, got ${holders.length}`);
    return state.scoresByObjective.get(objective)?.get(holders[0]);
}

function selectHolders(state, context, target) {
    return target.name && target.name !== '*' ? [target.name] : selectEntities(state, context, target);
}

function updateScores(state, context, action, [target, objective, amount, maxAmount]) {
    const scoreCalculators = {
        set: () => amount,
        add: (score) => score + amount,
        remove: (score) => score - amount,
        random: () => getRandomInteger(state, amount, maxAmount),
        reset: () => undefined,
    };
    const calculateScore = scoreCalculators[action];
    if (!calculateScore || !objective) throwUnsupported(`this form of scoreboard players ${action}`);
    const scores = state.scoresByObjective.get(objective);
    // A missing objective is a run-time failure, which skips only this line.
    if (!scores) return;
    for (const holder of selectHolders(state, context, target))
        scores.set(holder, calculateScore(scores.get(holder) ?? 0));
}
