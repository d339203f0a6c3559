import { qualifyId } from '../../validation/vanillaData';
import { getItemComponents } from '../inventory';
import { assertWritable, createApiObject, throwFatal } from './apiObject';

const stacksByWrapper = new WeakMap();

/** Wraps a copy of `originalStack`: as in the game, a change has no effect until the script writes the stack back. */
export function wrapItemStack(runtime, originalStack) {
    if (!originalStack) return undefined;
    const stack = { ...originalStack };
    const components = getItemComponents(runtime.state, stack);
    const wrapper = createApiObject(runtime, 'ItemStack', {
        typeId: stack.typeId,
        getComponent: (id) => wrapComponent(runtime, stack, qualifyId(id), components[qualifyId(id)]),
    });
    stacksByWrapper.set(wrapper, stack);
    return wrapper;
}

export function unwrapItemStack(wrapper) {
    return wrapper && { ...stacksByWrapper.get(wrapper) };
}

function wrapComponent(runtime, stack, id, definition) {
    if (definition === undefined) return undefined;
    if (id === 'minecraft:durability') return wrapDurability(runtime, stack, definition.max_durability);
    if (id === 'minecraft:enchantable') return wrapEnchantable(runtime, stack);
    return throwFatal(runtime, `the simulator does not model the item component ${id}`);
}

function wrapDurability(runtime, stack, maxDurability) {
    const members = {
        maxDurability,
        get damage() {
            return stack.damage;
        },
        set damage(damage) {
            assertWritable(runtime, 'ItemDurabilityComponent.damage');
            if (!Number.isInteger(damage) || damage < 0 || damage > maxDurability) {
                throwFatal(runtime, `damage must be an integer between 0 and ${maxDurability}, got ${damage}`);
            }
            stack.damage = damage;
        },
    };
    return createApiObject(runtime, 'ItemDurabilityComponent', members, ['damage']);
}

function wrapEnchantable(runtime, { enchantments }) {
    const getLevel = (id) => enchantments[id.replace('minecraft:', '')];
    return createApiObject(runtime, 'ItemEnchantableComponent', {
        getEnchantment: (id) =>
            getLevel(id) > 0 ? createApiObject(runtime, 'Enchantment', { level: getLevel(id) }) : undefined,
    });
}
