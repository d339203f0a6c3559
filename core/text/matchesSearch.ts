import { deburr } from 'es-toolkit';

/** True if every word of `query` occurs in `text`, ignoring case, accents and punctuation. */
export function matchesSearch(text: string, query: string): boolean {
    const normalizedText = normalizeText(text);
    return normalizeText(query)
        .split(/\s+/)
        .every((word) => normalizedText.includes(word));
}

function normalizeText(text: string): string {
    return deburr(text.normalize('NFKD').toLowerCase()).replace(/[-_'’.]/g, '');
}
