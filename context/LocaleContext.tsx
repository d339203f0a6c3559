import { compact } from 'es-toolkit/array/compact';
import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { IntlProvider } from 'react-intl';

import { loadLocale } from '@/i18n/loadLocale';
import { FALLBACK_LOCALE, LOCALES, type Locale } from '@/i18n/locales';
import { matchLocale } from '@/i18n/matchLocale';
import { LANGUAGE_SETTING, readSetting, writeSetting } from '@/storage/settings';

import { useServices } from './ServicesContext';

/** Switches the language at once. Rejects if the choice cannot be stored for the next launch. */
type LocaleSelector = (locale: Locale) => Promise<void>;

const LocaleContext = createContext(FALLBACK_LOCALE);
const LocaleSelectorContext = createContext<LocaleSelector | null>(null);

/** Provides the language that the user chose, or the phone's language until they choose one. */
export function LocaleProvider({ children }: PropsWithChildren) {
    const { settingsStore, listPreferredLanguageTags } = useServices();
    const [locale, setLocale] = useState<Locale | null>(null);
    const messages = useMemo(() => locale && loadLocale(locale), [locale]);

    useEffect(() => {
        void readSetting(settingsStore, LANGUAGE_SETTING).then((storedTag) =>
            setLocale(matchLocale(compact([storedTag, ...listPreferredLanguageTags()]), LOCALES)),
        );
    }, [settingsStore, listPreferredLanguageTags]);

    function selectLocale(selectedLocale: Locale): Promise<void> {
        setLocale(selectedLocale);
        return writeSetting(settingsStore, LANGUAGE_SETTING, selectedLocale.tag);
    }

    if (!locale || !messages) return null;
    return (
        <LocaleContext value={locale}>
            <LocaleSelectorContext value={selectLocale}>
                <IntlProvider locale={locale.tag} defaultLocale={FALLBACK_LOCALE.tag} messages={messages}>
                    {children}
                </IntlProvider>
            </LocaleSelectorContext>
        </LocaleContext>
    );
}

export function useLocale(): Locale {
    return use(LocaleContext);
}

export function useSelectLocale(): LocaleSelector {
    const selectLocale = use(LocaleSelectorContext);
    if (!selectLocale) throw new Error('useSelectLocale must be called inside LocaleProvider');
    return selectLocale;
}
