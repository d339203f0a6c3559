import { listNestedEntries } from './json';

const MOLANG_PATH_PATTERN = /^(BP\/(entities|items|blocks)|RP\/(entity|attachables|animations|render_controllers))\//;
const EXPRESSION_PATTERN = /\b(query|q|variable|v|context|c|temp|t|math)\.\w/i;
const USER_TEXT_KEYS = ['name', 'display_name'];
const CLOSING_BRACKETS = { '(': ')', '[': ']', '{': '}' };

// These exist, but only particular vanilla mobs give them a value.
const VANILLA_ONLY_PATTERN = /\b(query|q|variable|v)\.(swell_amount|wing_flap_(position|speed)|tail_angle|tcos0)\b/;

/** Covers what the diagnoser does not: it already reports unknown queries, functions and variables. */
export function* checkMolang(addon) {
    for (const { path, content } of addon.files.filter((file) => MOLANG_PATH_PATTERN.test(file.path))) {
        for (const [key, value] of listNestedEntries(content)) {
            if (typeof value !== 'string' || USER_TEXT_KEYS.includes(key) || !EXPRESSION_PATTERN.test(value)) continue;
            if (!isBalanced(value)) yield `${path}: unbalanced Molang ${value}`;
            if (/\b(NaN|Infinity|undefined)\b/.test(value)) yield `${path}: JavaScript value in Molang ${value}`;
            if (VANILLA_ONLY_PATTERN.test(value)) yield `${path}: Molang that only vanilla mobs support ${value}`;
        }
    }
}

function isBalanced(expression) {
    const expectedBrackets = [];
    for (const character of expression.replace(/'[^']*'/g, '')) {
        if (character === "'") return false;
        if (character in CLOSING_BRACKETS) expectedBrackets.push(CLOSING_BRACKETS[character]);
        else if (')]}'.includes(character) && expectedBrackets.pop() !== character) return false;
    }
    return expectedBrackets.length === 0;
}
