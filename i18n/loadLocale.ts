import type { MessageId } from '@/core/text/message';

import type { Locale } from './locales';
import englishMessages from './messages/en.json';

/** Registers the Intl data of `locale` and returns its messages, with the English text for each missing one. */
export function loadLocale(locale: Locale): Record<MessageId, string> {
    locale.loadIntlData();
    return { ...englishMessages, ...locale.loadCatalog() };
}
