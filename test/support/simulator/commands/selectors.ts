import { calculateDistance, normalizeYaw } from '../coordinates';
import { hasFamily, isAlive } from '../entities';
import { countItems, getEquipment, listStacks } from '../inventory';
import { getRandomInteger, isPlayer, throwUnsupported } from '../worldState';

const EQUIPMENT_SLOTS = {
    'slot.weapon.mainhand': 'Mainhand',
    'slot.weapon.offhand': 'Offhand',
    'slot.armor.head': 'Head',
    'slot.armor.chest': 'Chest',
    'slot.armor.legs': 'Legs',
    'slot.armor.feet': 'Feet',
};

export function selectEntities(state, context, { variable, name, filters }) {
    const matches = listCandidates(state, context, variable ?? name).filter((entity) =>
        filters.every((filter) => matchesSelectorFilter(state, context, entity, filter) !== filter.isNegated),
    );
    const limit = filters.find(({ key }) => key === 'c')?.value ?? (variable === '@p' ? 1 : undefined);
    if (limit < 1 || (variable === '@r' && limit > 1)) throwUnsupported(`c=${limit} in ${variable}`);
    if (variable === '@r') return matches.splice(getRandomInteger(state, 0, matches.length - 1), 1);
    if (limit === undefined) return matches;
    const getDistance = (entity) => calculateDistance(entity.position, context.position);
    return matches.sort((first, second) => getDistance(first) - getDistance(second)).slice(0, limit);
}

export function selectPlayers(state, context, selector) {
    return selectEntities(state, context, selector).filter(isPlayer);
}

/** An unset `value` is in no range. */
export function isInRange(value, { min, max }) {
    return value >= min && value <= max;
}

/** Only `@a` and `@s` select a dead player. */
function listCandidates({ entities }, { executor }, variable) {
    switch (variable) {
        case '@s':
            return entities.includes(executor) ? [executor] : [];
        case '@a':
            return entities.filter(isPlayer);
        case '@e':
            return entities.filter(isAlive);
        case '@p':
        case '@r':
            return entities.filter(isPlayer).filter(isAlive);
        default:
            return throwUnsupported(`the target ${variable}`);
    }
}

function matchesSelectorFilter(state, context, entity, { key, value }) {
    switch (key) {
        case 'type':
            return entity.typeId === value;
        case 'family':
            return hasFamily(entity, value);
        case 'tag':
            return entity.tags.has(value);
        case 'r':
            return (
                entity.dimension === context.dimension && calculateDistance(entity.position, context.position) <= value
            );
        case 'rm':
            return (
                entity.dimension === context.dimension && calculateDistance(entity.position, context.position) >= value
            );
        case 'ry':
            return normalizeYaw(entity.yaw) <= value;
        case 'rym':
            return normalizeYaw(entity.yaw) >= value;
        case 'scores':
            return value.every((pair) => matchesScore(state, entity, pair));
        case 'has_property':
            return value.every((pair) => matchesProperty(entity, pair));
        case 'hasitem':
            return value.every((condition) => matchesItemCondition(entity, condition));
        case 'c':
            return true;
        default:
            return throwUnsupported(`the selector argument ${key}`);
    }
}

function matchesScore(state, entity, { key, isNegated, value }) {
    const score = state.scoresByObjective.get(key)?.get(entity);
    return score !== undefined && isInRange(score, value) !== isNegated;
}

function matchesProperty({ properties }, { key, isNegated, value }) {
    if (value.includes('..')) throwUnsupported(`the range ${value} in has_property`);
    return key in properties && (String(properties[key]) === value) !== isNegated;
}

function matchesItemCondition(entity, { itemId, quantity, isNegated, location, slot, data }) {
    if (slot !== undefined || data !== undefined) throwUnsupported('slot or data in hasitem');
    if (location && !EQUIPMENT_SLOTS[location]) throwUnsupported(`the location ${location} in hasitem`);
    const stacks = location ? [getEquipment(entity, EQUIPMENT_SLOTS[location])].filter(Boolean) : listStacks(entity);
    return isInRange(countItems(stacks)[itemId] ?? 0, quantity) !== isNegated;
}
