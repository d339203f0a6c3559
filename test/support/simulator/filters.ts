import { throwUnsupported } from './worldState';

/** Evaluates an entity definition's `filter` on `entity`. */
export function matchesFilter(entity, filter) {
    const matchesChild = (child) => matchesFilter(entity, child);
    if (Array.isArray(filter)) return filter.every(matchesChild);
    if (filter.all_of) return filter.all_of.every(matchesChild);
    if (filter.any_of) return filter.any_of.some(matchesChild);
    if (filter.none_of) return !filter.none_of.some(matchesChild);

    const { subject = 'self', operator = '==', domain, value = true } = filter;
    if (subject !== 'self') throwUnsupported(`the filter subject ${subject}`);
    switch (filter.test) {
        case 'actor_health':
            return compareValues(entity.health, operator, value);
        case 'bool_property':
        case 'enum_property':
        case 'int_property':
            return compareValues(entity.properties[domain], operator, value);
        default:
            return throwUnsupported(`the filter test ${filter.test}`);
    }
}

export function compareValues(left, operator, right) {
    switch (operator) {
        case '=':
        case '==':
        case 'equals':
            return left === right;
        case '!=':
        case 'not':
            return left !== right;
        case '<':
            return left < right;
        case '<=':
            return left <= right;
        case '>':
            return left > right;
        case '>=':
            return left >= right;
        default:
            return throwUnsupported(`the operator ${operator}`);
    }
}
