import type { MessageId } from '@/core/text/message';

import type { Locale } from './locales';
import englishMessages from './messages/en.json';

/** Returns the messages of `locale`, with the English text for each missing one. */
export function loadLocale(locale: Locale): Record<MessageId, string> {
    return { ...englishMessages, ...locale.loadCatalog() };
}
