/** Splits `text` at each `separator` character that is outside quotes, brackets and braces. */
export function splitTopLevel(text, separator) {
    const parts = [''];
    let depth = 0;
    for (const [piece] of text.matchAll(/"(?:[^"\\]|\\.)*"|./gs)) {
        if (piece === '"') throw new SyntaxError(`unterminated string in ${text}`);
        if (piece === '[' || piece === '{') depth += 1;
        if (piece === ']' || piece === '}') depth -= 1;
        if (piece === separator && depth === 0) parts.push('');
        else parts[parts.length - 1] += piece;
    }
    if (depth !== 0) throw new SyntaxError(`unbalanced brackets in ${text}`);
    return parts.map((part) => part.trim());
}

/** Parses `[a=1,b=!2]` or `{a=1,b=!2}` into a list of `{ key, isNegated, value }`. */
export function parsePairs(text) {
    if (!/^(\[.*\]|\{.*\})$/.test(text)) throw new SyntaxError(`expected a list of key=value, got ${text}`);
    return splitTopLevel(text.slice(1, -1), ',').map((pair) => {
        const match = pair.match(/^([^=\s]+)\s*=\s*(!?)(.*)$/);
        if (!match) throw new SyntaxError(`expected key=value, got "${pair}" in ${text}`);
        return { key: match[1], isNegated: match[2] === '!', value: match[3] };
    });
}

/** Parses `3`, `1..`, `..5` or `1..5` into `{ min, max }`. */
export function parseRange(text) {
    if (!/^(-?\d+|-?\d+\.\.|(-?\d+)?\.\.-?\d+)$/.test(text)) {
        throw new SyntaxError(`expected an integer range, got ${text}`);
    }
    const [minText, maxText = minText] = text.split('..');
    const range = { min: minText ? Number(minText) : -Infinity, max: maxText ? Number(maxText) : Infinity };
    if (range.min > range.max) throw new SyntaxError(`range ${text} is empty`);
    return range;
}

/** Returns `{ lineNumber, text }` for each line of a function's `source` that is neither blank nor a comment. */
export function listCommandLines(source) {
    return source
        .split('\n')
        .map((line, index) => ({ lineNumber: index + 1, text: line.trim() }))
        .filter(({ text }) => text !== '' && !text.startsWith('#'));
}
