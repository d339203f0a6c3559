import { getItemComponents } from '../inventory';
import { createApiObject, throwFatal } from './apiObject';
import { importScript } from './importScript';
import { createServerModule } from './serverModule';
import { wrapEvent } from './wrapEvent';

/** Replaces `state.scriptRuntime` with new instances of the add-ons' scripts and runs their startup. */
export function startScripts(state) {
    const runtime = {
        state,
        /** `early` during import and startup, `restricted` inside a before-event, otherwise `default`. */
        privilege: 'default',
        fatalError: undefined,
        subscriptions: [],
        scheduledRuns: new Map(),
        nextRunId: 1,
        itemComponentHandlers: new Map(),
        entityWrappers: new Map(),
    };
    state.scriptRuntime = runtime;
    state.queuedScriptEvents = [];

    const serverModule = createServerModule(runtime);
    for (const addon of state.addons) runScript(runtime, 'early', () => importScript(runtime, addon, serverModule));
    emitSignal(runtime, 'early', 'beforeEvents.startup', {
        itemComponentRegistry: createItemComponentRegistry(runtime),
    });
    assertComponentsRegistered(runtime);
}

/** Returns the event as the subscribers left it. */
export function emitBeforeEvent({ scriptRuntime }, eventName, fields) {
    return emitSignal(scriptRuntime, 'restricted', `beforeEvents.${eventName}`, { ...fields, cancel: false });
}

export function flushAfterEvents({ scriptRuntime, queuedScriptEvents }) {
    while (queuedScriptEvents.length > 0) {
        const { name, fields } = queuedScriptEvents.shift();
        emitSignal(scriptRuntime, 'default', `afterEvents.${name}`, fields);
    }
}

/** Calls `handlerName` of each custom component of `fields.itemStack`. Returns the event as they left it. */
export function callItemComponents(state, handlerName, fields) {
    const runtime = state.scriptRuntime;
    const event = wrapEvent(runtime, handlerName, fields);
    const privilege = handlerName.startsWith('onBefore') ? 'restricted' : 'default';
    for (const [id, params] of Object.entries(getItemComponents(state, fields.itemStack))) {
        runScript(runtime, privilege, () => runtime.itemComponentHandlers.get(id)?.[handlerName]?.(event, { params }));
    }
    return event;
}

export function runScheduledCallbacks({ scriptRuntime, currentTick }) {
    for (const [runId, run] of scriptRuntime.scheduledRuns) {
        if (run.dueTick > currentTick) continue;
        if (run.isRepeating) run.dueTick += run.intervalTicks;
        else scriptRuntime.scheduledRuns.delete(runId);
        runScript(scriptRuntime, 'default', run.callback);
    }
}

function emitSignal(runtime, privilege, signalName, fields) {
    const event = wrapEvent(runtime, signalName, fields);
    for (const { callback, namespaces } of runtime.subscriptions.filter((entry) => entry.signalName === signalName)) {
        if (namespaces && !namespaces.includes(fields.id.split(':')[0])) continue;
        runScript(runtime, privilege, () => callback(event));
    }
    return event;
}

function runScript(runtime, privilege, callback) {
    runtime.privilege = privilege;
    try {
        callback();
    } finally {
        runtime.privilege = 'default';
    }
    if (runtime.fatalError) throw runtime.fatalError;
}

/** All add-ons of a world share one registry. */
function createItemComponentRegistry(runtime) {
    return createApiObject(runtime, 'ItemComponentRegistry', {
        registerCustomComponent(id, handlers) {
            if (runtime.itemComponentHandlers.has(id))
                throwFatal(runtime, `item component ${id} is already registered`);
            runtime.itemComponentHandlers.set(id, handlers);
        },
    });
}

function assertComponentsRegistered({ state, itemComponentHandlers }) {
    for (const { id, definition } of state.content.items.values()) {
        for (const name of Object.keys(definition.components)) {
            if (!name.startsWith('minecraft:') && !itemComponentHandlers.has(name)) {
                throw new Error(`${id} has the component ${name}, which no script registers`);
            }
        }
    }
}
