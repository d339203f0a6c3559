import { throwUnsupported } from '../worldState';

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

export function runTime(state, context, { mode, amount }) {
    if (mode !== 'set' || amount === undefined) throwUnsupported('any time command but "time set <ticks>"');
    state.timeOfDay = amount;
}
