import { memoize } from 'es-toolkit/function/memoize';
import RelativeTimeFormat from 'relative-time-format';

import type { Locale } from './locales';

/** Hermes lacks Intl.RelativeTimeFormat, so react-intl's `formatRelativeTime` does not work on a phone. */
export const getRelativeTimeFormat = memoize((locale: Locale) => {
    RelativeTimeFormat.addLocale(locale.loadRelativeTimeData());
    return new RelativeTimeFormat(locale.tag, { numeric: 'auto' });
});
