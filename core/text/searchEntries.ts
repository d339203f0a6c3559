import { partition } from 'es-toolkit/array/partition';

import { matchesSearch } from './matchesSearch';

/**
 * Returns the entries that match `query` in the app's language or in English, with matches by label first.
 * `englishTexts` maps a translated label or keyword list to its English texts.
 */
export function searchEntries<Entry extends { label: string; keywords: string }>(
    entries: Entry[],
    query: string,
    englishTexts: Map<string, string[]>,
): Entry[] {
    const matches = entries.filter(({ label, keywords }) => {
        const allKeywords = [keywords, ...(englishTexts.get(keywords) ?? [])].join(' ');
        const names = [label, ...(englishTexts.get(label) ?? [])];
        return names.some((name) => matchesSearch(`${name} ${allKeywords}`, query));
    });
    return partition(matches, ({ label }) => matchesSearch(label, query)).flat();
}
