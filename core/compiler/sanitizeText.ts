/**
 * Makes a user's text inert in the game. The removed characters would start a comment, a placeholder, a line
 * break or a colour code, and a line separator would start a new language file entry.
 */
export function sanitizeText(text: string): string {
    return text
        .replace(/[\p{Cc}\u2028\u2029]/gu, ' ')
        .replace(/[#%\\~§]/g, '')
        .trim();
}
