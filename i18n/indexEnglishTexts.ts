import englishMessages from './messages/en.json';

/** Maps each text of `messages` to the English texts that it translates. */
export function indexEnglishTexts(messages: Record<string, string>): Map<string, string[]> {
    const englishTexts = new Map<string, string[]>();
    for (const [id, englishText] of Object.entries(englishMessages)) {
        englishTexts.set(messages[id], [...(englishTexts.get(messages[id]) ?? []), englishText]);
    }
    return englishTexts;
}
