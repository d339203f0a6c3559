import { deburr } from 'es-toolkit/string/deburr';

const PUNCTUATION_PATTERN = /[-_'’.]/g;
const HIRAGANA_PATTERN = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 0x60;

/**
 * True if every word of `query` occurs in `text`, or if `query` is the start of `text` typed without spaces.
 * Case, accents, punctuation and the difference between hiragana and katakana are ignored.
 */
export function matchesSearch(text: string, query: string): boolean {
    const normalizedText = normalizeText(text).replace(PUNCTUATION_PATTERN, '');
    const queryWords = normalizeText(query).replace(PUNCTUATION_PATTERN, ' ').split(/\s+/);
    return (
        queryWords.every((word) => normalizedText.includes(word)) ||
        normalizedText.replaceAll(' ', '').startsWith(queryWords.join(''))
    );
}

function normalizeText(text: string): string {
    return deburr(text.normalize('NFKD').toLowerCase()).replace(HIRAGANA_PATTERN, (hiragana) =>
        String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET),
    );
}
