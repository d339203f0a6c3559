import { sanitizeText } from '../sanitizeText';

/** Formats the message argument of `tellraw` or `titleraw`. The game expands no selector inside a `text` node. */
export function formatRawText(text: string): string {
    return JSON.stringify({ rawtext: [{ text: sanitizeText(text) }] });
}

/** Formats a message such as "Hunt 7 / 10", where 7 is the reader's own score in `objective`. */
export function formatRawCounter(label: string, objective: string, total: number): string {
    return JSON.stringify({
        rawtext: [{ text: `${sanitizeText(label)} ` }, { score: { name: '*', objective } }, { text: ` / ${total}` }],
    });
}
