import { COMMANDS } from './grammar';
import { parsePosition, parseToken } from './parseArgument';
import { splitTopLevel } from './syntax';

/**
 * Matches `line` against Mojang's overloads and enums, extended by the identifiers of `addon`. Returns
 * `{ name, args: [{ name, type, value }] }`, or throws a SyntaxError. The rest of an `execute` chain is a nested
 * command in the last argument.
 */
export function parseCommand(line, addon) {
    if (line.startsWith('/')) throw new SyntaxError('command must not start with a slash');
    return parseTokens(splitTopLevel(line, ' ').filter(Boolean), addon);
}

function parseTokens([name, ...tokens], addon) {
    const command = COMMANDS.get(name);
    if (!command) throw new SyntaxError(`unknown command ${name}`);
    const mismatches = [];
    for (const { params } of command.overloads) {
        const { args, mismatch } = matchOverload(params, tokens, addon);
        if (args) return { name: command.name, args };
        mismatches.push(mismatch);
    }
    const furthestIndex = Math.max(...mismatches.map(({ index }) => index));
    const expectedTypes = new Set(mismatches.filter(({ index }) => index === furthestIndex).map(({ type }) => type));
    throw new SyntaxError(
        `${name} expects ${[...expectedTypes].join(' or ')}, got ${tokens[furthestIndex] ?? 'nothing'}`,
    );
}

function matchOverload(parameters, tokens, addon) {
    const args = [];
    let index = 0;
    for (const parameter of parameters) {
        const type = parameter.type.name;
        if (index === tokens.length) return parameter.is_optional ? { args } : { mismatch: { index, type } };
        const { value, tokenCount } = readArgument(type, tokens.slice(index), addon);
        if (value === undefined) return { mismatch: { index, type } };
        args.push({ name: parameter.name, type, value });
        index += tokenCount;
    }
    return index === tokens.length ? { args } : { mismatch: { index, type: 'the end of the line' } };
}

function readArgument(type, tokens, addon) {
    switch (type) {
        case 'POSITION':
        case 'POSITION_FLOAT':
            return { value: parsePosition(tokens.slice(0, 3)), tokenCount: 3 };
        case 'MESSAGE_ROOT':
            return { value: tokens.join(' '), tokenCount: tokens.length };
        case 'EXECUTECHAINEDOPTION_0':
            return { value: parseTokens(['execute', ...tokens], addon), tokenCount: tokens.length };
        case 'CODEBUILDERARGS':
            return { value: parseTokens(tokens, addon), tokenCount: tokens.length };
        default:
            return { value: parseToken(type, tokens[0], addon), tokenCount: 1 };
    }
}
