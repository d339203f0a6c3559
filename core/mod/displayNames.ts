import type { Translate } from '@/core/text/message';

import { MAX_NAME_LENGTH } from './elementBaseSchema';

const NUMBERED_NAME_PATTERN = /^(.+) ([1-9]\d{0,5})$/;

/** Returns `name` if it is free. Otherwise it counts up: "Wolf" becomes "Wolf 2", and "Area 51" becomes "Area 52". */
export function createUniqueName(name: string, existingNames: string[]): string {
    const [, stem = name, numberText = '1'] = NUMBERED_NAME_PATTERN.exec(name) ?? [];
    let candidate = truncateName(name, MAX_NAME_LENGTH);
    for (let number = Number(numberText) + 1; existingNames.includes(candidate); number++) {
        const suffix = ` ${number}`;
        candidate = truncateName(stem, MAX_NAME_LENGTH - suffix.length) + suffix;
    }
    return candidate;
}

/** Names a mod after an element. If the result would be too long, the mod takes the element's name as it is. */
export function createDefaultModName(elementName: string, translate: Translate): string {
    const name = translate('mod.defaultName', { elementName });
    return name.length <= MAX_NAME_LENGTH ? name : elementName;
}

/** Cuts to `maxLength` UTF-16 code units without splitting a surrogate pair. */
function truncateName(name: string, maxLength: number): string {
    return name
        .slice(0, maxLength)
        .replace(/[\uD800-\uDBFF]$/, '')
        .trimEnd();
}
