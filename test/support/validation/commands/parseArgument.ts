import { qualifyId } from '../vanillaData';
import { ENUMS } from './grammar';
import { parseSelector } from './parseSelector';
import { parsePairs, parseRange } from './syntax';

const MAX_INTEGER = 2 ** 31 - 1;
const NUMBER_PATTERN = /^-?\d*\.?\d+$/;
const WORD_PATTERN = /^("[^"]*"|[A-Za-z_.][\w.:-]*)$/;
const OPERATORS = ['=', '+=', '-=', '*=', '/=', '%=', '<', '>', '><'];
const COMPARISON_OPERATORS = ['=', '<', '<=', '>', '>='];

/**
 * Returns the value of `token` as the grammar's parameter `type`, or undefined when it is not of that type. Throws a
 * SyntaxError when the token is of that type but malformed.
 */
export function parseToken(type, token, addon) {
    const acceptIf = (condition, value = token) => (condition ? value : undefined);
    const isEnumValue = ENUMS.get(type)?.has(token);
    switch (type) {
        case 'INT':
            return acceptIf(/^-?\d+$/.test(token) && Math.abs(Number(token)) <= MAX_INTEGER, Number(token));
        case 'WILDCARDINT':
            return token === '*' ? token : parseToken('INT', token, addon);
        case 'VAL':
            return acceptIf(NUMBER_PATTERN.test(token), Number(token));
        case 'RVAL':
            return token.startsWith('^') ? undefined : parseCoordinate(token);
        case 'BOOLEAN':
            return acceptIf(isEnumValue, token === 'true');
        case 'FULLINTEGERRANGE':
            return parseRange(token);
        case 'OPERATOR':
            return acceptIf(OPERATORS.includes(token));
        case 'COMPAREOPERATOR':
            return acceptIf(COMPARISON_OPERATORS.includes(token));
        case 'SELECTION':
        case 'WILDCARDSELECTION':
            if (token.startsWith('@')) return parseSelector(token, addon);
            return acceptIf(WORD_PATTERN.test(token) || (token === '*' && type !== 'SELECTION'), {
                name: token,
                filters: [],
            });
        case 'ID':
        case 'SCOREBOARDOBJECTIVES':
        case 'TAGVALUES':
        case 'ENTITYEVENTS':
            return acceptIf(WORD_PATTERN.test(token), token.replaceAll('"', ''));
        case 'PATHCOMMAND':
            return acceptIf(/^[\w./-]+$/.test(token));
        case 'JSON_OBJECT':
            return token.startsWith('{') ? JSON.parse(token) : undefined;
        case 'BLOCK_STATE_ARRAY':
            if (token === '[]') return [];
            return token.startsWith('[') ? parsePairs(token) : undefined;
        case 'ITEM':
            return acceptIf(isEnumValue || addon.hasItem(token), qualifyId(token));
        case 'BLOCK':
            return acceptIf(isEnumValue || addon.blocks.has(token), qualifyId(token));
        case 'ENTITYTYPE':
            return acceptIf(
                isEnumValue || addon.entities.get(token)?.definition.description.is_summonable,
                qualifyId(token),
            );
        default:
            return acceptIf(isEnumValue);
    }
}

/** Returns three `{ prefix, value }` coordinates, or undefined when `tokens` are not a position. */
export function parsePosition(tokens) {
    const coordinates = tokens.map(parseCoordinate);
    if (coordinates.length !== 3 || coordinates.includes(undefined)) return undefined;
    const localCount = coordinates.filter(({ prefix }) => prefix === '^').length;
    return localCount === 0 || localCount === 3 ? coordinates : undefined;
}

function parseCoordinate(token) {
    const match = token.match(/^([~^]?)(-?\d*\.?\d+)?$/);
    return match ? { prefix: match[1], value: Number(match[2] ?? 0) } : undefined;
}
