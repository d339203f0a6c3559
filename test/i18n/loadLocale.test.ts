import '@/i18n/intlPolyfills';

import { loadLocale } from '@/i18n/loadLocale';
import { LOCALES } from '@/i18n/locales';

it('uses English for a missing message', () => {
    const messages = loadLocale({ loadIntlData: jest.fn(), loadCatalog: () => ({ 'common.back': 'Atrás' }) });

    expect(messages).toMatchObject({ 'common.back': 'Atrás', 'common.cancel': 'Cancel' });
});

it.each(LOCALES)('registers the Intl data of $tag', (locale) => {
    loadLocale(locale);

    expect(Intl.PluralRules.supportedLocalesOf(locale.tag)).toHaveLength(1);
    expect(Intl.RelativeTimeFormat.supportedLocalesOf(locale.tag)).toHaveLength(1);
});
