import { sanitizeText } from '../sanitizeText';

/** Formats the message argument of `tellraw` or `titleraw`. The game expands no selector inside a `text` node. */
export function formatRawText(text: string): string {
    return JSON.stringify({ rawtext: [{ text: sanitizeText(text) }] });
}

/** Formats a message such as "Hunt 7 / 10", where 7 is the score of `holder`, by default the reader. */
export function formatRawCounter(label: string, objective: string, total: number, holder = '*'): string {
    return JSON.stringify({
        rawtext: [{ text: `${sanitizeText(label)} ` }, { score: { name: holder, objective } }, { text: ` / ${total}` }],
    });
}
