import type { LocaleData } from 'relative-time-format';

import type { MessageId } from '@/core/text/message';

type Catalog = Partial<Record<MessageId, string>>;

export type Locale = {
    /** The BCP 47 tag, which also names the file in `messages/`. */
    tag: string;
    nativeName: string;
    /** Set for a language whose script the display font lacks, or draws too heavily to read. */
    usesSystemHeadingFont?: boolean;
    loadCatalog: () => Catalog;
    /** The data is named by language alone, such as `pt` and `zh`. */
    loadRelativeTimeData: () => LocaleData;
};

/**
 * The app's languages, in the order of the picker. Metro bundles only literal paths, and evaluates a module when
 * `require` is first called, so a language costs no start-up time until it is chosen.
 */
export const LOCALES: Locale[] = [
    {
        tag: 'en',
        nativeName: 'English',
        loadCatalog: () => require<Catalog>('./messages/en.json'),
        loadRelativeTimeData: () => require<LocaleData>('relative-time-format/locale/en.json'),
    },
    {
        tag: 'id',
        nativeName: 'Bahasa Indonesia',
        loadCatalog: () => require<Catalog>('./messages/id.json'),
        loadRelativeTimeData: () => require<LocaleData>('relative-time-format/locale/id.json'),
    },
    {
        tag: 'de',
        nativeName: 'Deutsch',
        loadCatalog: () => require<Catalog>('./messages/de.json'),
        loadRelativeTimeData: () => require<LocaleData>('relative-time-format/locale/de.json'),
    },
    {
        tag: 'es',
        nativeName: 'Español',
        loadCatalog: () => require<Catalog>('./messages/es.json'),
        loadRelativeTimeData: () => require<LocaleData>('relative-time-format/locale/es.json'),
    },
    {
        tag: 'fr',
        nativeName: 'Français',
        loadCatalog: () => require<Catalog>('./messages/fr.json'),
        loadRelativeTimeData: () => require<LocaleData>('relative-time-format/locale/fr.json'),
    },
    {
        tag: 'it',
        nativeName: 'Italiano',
        loadCatalog: () => require<Catalog>('./messages/it.json'),
        loadRelativeTimeData: () => require<LocaleData>('relative-time-format/locale/it.json'),
    },
    {
        tag: 'nl',
        nativeName: 'Nederlands',
        loadCatalog: () => require<Catalog>('./messages/nl.json'),
        loadRelativeTimeData: () => require<LocaleData>('relative-time-format/locale/nl.json'),
    },
    {
        tag: 'pl',
        nativeName: 'Polski',
        loadCatalog: () => require<Catalog>('./messages/pl.json'),
        loadRelativeTimeData: () => require<LocaleData>('relative-time-format/locale/pl.json'),
    },
    {
        tag: 'pt-BR',
        nativeName: 'Português (Brasil)',
        loadCatalog: () => require<Catalog>('./messages/pt-BR.json'),
        loadRelativeTimeData: () => require<LocaleData>('relative-time-format/locale/pt.json'),
    },
    {
        tag: 'tr',
        nativeName: 'Türkçe',
        loadCatalog: () => require<Catalog>('./messages/tr.json'),
        loadRelativeTimeData: () => require<LocaleData>('relative-time-format/locale/tr.json'),
    },
    {
        tag: 'ru',
        nativeName: 'Русский',
        loadCatalog: () => require<Catalog>('./messages/ru.json'),
        loadRelativeTimeData: () => require<LocaleData>('relative-time-format/locale/ru.json'),
    },
    {
        tag: 'uk',
        nativeName: 'Українська',
        loadCatalog: () => require<Catalog>('./messages/uk.json'),
        loadRelativeTimeData: () => require<LocaleData>('relative-time-format/locale/uk.json'),
    },
    {
        tag: 'ja',
        nativeName: '日本語',
        usesSystemHeadingFont: true,
        loadCatalog: () => require<Catalog>('./messages/ja.json'),
        loadRelativeTimeData: () => require<LocaleData>('relative-time-format/locale/ja.json'),
    },
    {
        tag: 'ko',
        nativeName: '한국어',
        usesSystemHeadingFont: true,
        loadCatalog: () => require<Catalog>('./messages/ko.json'),
        loadRelativeTimeData: () => require<LocaleData>('relative-time-format/locale/ko.json'),
    },
    {
        tag: 'zh-Hans',
        nativeName: '简体中文',
        usesSystemHeadingFont: true,
        loadCatalog: () => require<Catalog>('./messages/zh-Hans.json'),
        loadRelativeTimeData: () => require<LocaleData>('relative-time-format/locale/zh.json'),
    },
];

export const FALLBACK_LOCALE = LOCALES[0];
