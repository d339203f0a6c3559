import { createIntl } from 'react-intl';

import type { Translate } from '@/core/text/message';

import { loadLocale } from './loadLocale';
import type { Locale } from './locales';

/** Creates a formatter for the messages of `locale`, whatever the app's current language. */
export function createTranslate(locale: Locale): Translate {
    const intl = createIntl({ locale: locale.tag, messages: loadLocale(locale) });
    return (id, values) => intl.formatMessage({ id }, values);
}
