export const TICKS_PER_SECOND = 20;
export const TICKS_PER_DAY = 24_000;

/** Returns the mutable state that every module of the simulator takes as its first parameter. */
export function createWorldState({ seed, groundBlockId }) {
    return {
        addons: [],
        /** The index of the files of all `addons`. */
        content: undefined,
        commandsByFunctionName: new Map(),
        currentTick: 0,
        /** The ticks of all days so far. */
        absoluteTime: 1000,
        difficulty: 'Normal',
        nextEntityId: 1,
        /** Loaded entities, online players included. */
        entities: [],
        playersByName: new Map(),
        /** For each objective, the scores by holder: an entity or a name. */
        scoresByObjective: new Map(),
        groundBlockId,
        changedBlocks: new Map(),
        droppedItems: [],
        explosions: [],
        particles: [],
        sounds: [],
        /** After-events that scripts have not received yet. */
        queuedScriptEvents: [],
        getRandom: createRandomGenerator(seed),
    };
}

export function getRandomInteger(state, min, max) {
    return min + Math.floor(state.getRandom() * (max - min + 1));
}

export function getTimeOfDay({ absoluteTime }) {
    return absoluteTime % TICKS_PER_DAY;
}

/** Moves the clock forwards to the next `timeOfDay`. */
export function skipToTimeOfDay(state, timeOfDay) {
    state.absoluteTime += (timeOfDay - getTimeOfDay(state) + TICKS_PER_DAY) % TICKS_PER_DAY;
}

export function isPlayer(entity) {
    return entity.typeId === 'minecraft:player';
}

export function throwUnsupported(feature) {
    throw new Error(`the simulator does not model ${feature}`);
}

/** Throws when `object`, a part of `subject`, has a key outside `supportedKeys`. */
export function assertSupportedKeys(subject, object, supportedKeys) {
    const unsupportedKey = Object.keys(object).find((key) => !supportedKeys.includes(key));
    if (unsupportedKey) throwUnsupported(`${unsupportedKey} in ${subject}`);
}

/** Mulberry32. */
function createRandomGenerator(seed) {
    let counter = seed;
    return () => {
        counter = (counter + 0x6d2b79f5) | 0;
        let bits = Math.imul(counter ^ (counter >>> 15), counter | 1);
        bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
        return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
    };
}
