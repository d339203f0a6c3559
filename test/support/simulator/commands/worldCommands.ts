import { skipToTimeOfDay, throwUnsupported } from '../worldState';

const NIGHT_START_TICKS = 13_000;

export function runParticle(state, context, { effect }) {
    state.particles.push(effect);
}

export function runScriptEvent(state, { executor }, { messageId, message }) {
    if (!/^(?!minecraft:)\w+:/.test(messageId)) {
        throw new Error(`messageId of scriptevent needs a custom namespace, got ${messageId}`);
    }
    const fields = { id: messageId, message, sourceEntity: executor, sourceType: executor ? 'Entity' : 'Server' };
    state.queuedScriptEvents.push({ name: 'scriptEventReceive', fields });
}

/** A number replaces the absolute time, and a named time moves the clock forwards. */
export function runTime(state, context, { mode, amount, time }) {
    if (mode !== 'set') throwUnsupported(`time ${mode}`);
    if (amount !== undefined) state.absoluteTime = amount;
    else if (time === 'night') skipToTimeOfDay(state, NIGHT_START_TICKS);
    else throwUnsupported(`time set ${time}`);
}
