import { mapValues } from 'es-toolkit';

import { createApiObject, toVector } from './apiObject';
import { wrapDimension, wrapEntity } from './entityApi';
import { wrapItemStack } from './itemStackApi';
import { getBlock } from '../blocks';

const WRITABLE_FIELDS = ['cancel', 'damage', 'durabilityDamage'];

/** Converts event `fields` that hold the simulator's objects into the event that a script receives. */
export function wrapEvent(runtime, eventName, fields) {
    const members = mapValues(fields, (value, fieldName) => wrapField(runtime, fieldName, value));
    return createApiObject(
        runtime,
        eventName,
        members,
        WRITABLE_FIELDS.filter((name) => name in fields),
    );
}

function wrapField(runtime, fieldName, value) {
    switch (fieldName) {
        case 'attackingEntity':
        case 'damagingEntity':
        case 'damagingProjectile':
        case 'deadEntity':
        case 'hitEntity':
        case 'hurtEntity':
        case 'player':
        case 'source':
        case 'sourceEntity':
            return wrapEntity(runtime, value);
        case 'itemStack':
        case 'itemStackBeforeBreak':
            return wrapItemStack(runtime, value);
        case 'damageSource':
            return mapValues(value, (sourceValue, name) => wrapField(runtime, name, sourceValue));
        case 'dimension':
            return wrapDimension(runtime, value);
        case 'block':
            return wrapBlock(runtime, value);
        case 'brokenBlockPermutation':
        case 'minedBlockPermutation':
            return createApiObject(runtime, 'BlockPermutation', { type: { id: value.typeId } });
        default:
            return value;
    }
}

function wrapBlock(runtime, { dimension, position }) {
    const [x, y, z] = position;
    return createApiObject(runtime, 'Block', {
        typeId: getBlock(runtime.state, dimension, position).typeId,
        bottomCenter: () => toVector([x + 0.5, y, z + 0.5]),
    });
}
