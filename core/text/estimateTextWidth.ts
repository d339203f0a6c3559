import { sumBy } from 'es-toolkit/math/sumBy';

const FULL_WIDTH_PATTERN = /[\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/;
// Approximate advance widths in a bold sans-serif font.
const CHARACTER_WIDTHS = [
    { pattern: /[ fijlrtIıіїł'’.,-]/, widthEm: 0.34 },
    { pattern: /[mwMWжмфшщыюЖМФШЩЫЮ]/, widthEm: 0.86 },
    { pattern: /[A-ZА-Я]/, widthEm: 0.68 },
    { pattern: FULL_WIDTH_PATTERN, widthEm: 1 },
];
const DEFAULT_WIDTH_EM = 0.58;

export function estimateTextWidthEm(text: string): number {
    return sumBy(
        [...text],
        (character) => CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.widthEm ?? DEFAULT_WIDTH_EM,
    );
}

/** A word ends wherever a line may wrap: at a space, a hyphen or a full-width character. */
export function estimateLongestWordWidthEm(text: string): number {
    const words = text.split(/[ -]/).flatMap((part) => part.split(FULL_WIDTH_PATTERN));
    return Math.max(...words.map(estimateTextWidthEm));
}
