import { deburr } from 'es-toolkit';

const PUNCTUATION_PATTERN = /[-_'’.]/g;

/**
 * True if every word of `query` occurs in `text`, or if `query` is the start of `text` typed without spaces.
 * Case, accents and punctuation are ignored.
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
    return deburr(text.normalize('NFKD').toLowerCase());
}
