// Promises, JSON.stringify and module interop read these from any object.
const PROBED_KEYS = ['then', 'toJSON', '__esModule'];

/** Throws an error that fails the test even when the script catches it. */
export function throwFatal(runtime, message) {
    runtime.fatalError ??= new Error(message);
    throw runtime.fatalError;
}

export function assertReadable(runtime, memberName) {
    if (runtime.privilege === 'early') throwFatal(runtime, `${memberName} is not available during early execution`);
}

export function assertWritable(runtime, memberName) {
    assertReadable(runtime, memberName);
    if (runtime.privilege === 'restricted') throwFatal(runtime, `${memberName} is not allowed inside a before-event`);
}

/** Wraps `members` so that reading any other member, or writing one outside `writableKeys`, is a fatal error. */
export function createApiObject(runtime, className, members, writableKeys = []) {
    return new Proxy(members, {
        get(target, key) {
            if (typeof key === 'string' && !(key in target) && !PROBED_KEYS.includes(key)) {
                throwFatal(runtime, `the simulator does not model ${className}.${key}`);
            }
            return target[key];
        },
        set(target, key, value) {
            if (!writableKeys.includes(key))
                throwFatal(runtime, `the simulator does not model writing ${className}.${key}`);
            return Reflect.set(target, key, value);
        },
    });
}

/** Returns `methods` with `guard(methodName)` called before each of them. */
export function guardMethods(guard, methods) {
    const guardMethod =
        (name) =>
        (...args) => {
            guard(name);
            return methods[name](...args);
        };
    return Object.fromEntries(Object.keys(methods).map((name) => [name, guardMethod(name)]));
}

export function toVector([x, y, z]) {
    return { x, y, z };
}

export function toPosition({ x, y, z }) {
    return [x, y, z];
}
