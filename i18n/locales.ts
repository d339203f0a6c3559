import type { MessageId } from '@/core/text/message';

type Catalog = Partial<Record<MessageId, string>>;

export type Locale = {
    /** The BCP 47 tag, which also names the file in `messages/`. */
    tag: string;
    nativeName: string;
    /** Set for a language whose script the display font lacks, or draws too heavily to read. */
    usesSystemHeadingFont?: boolean;
    loadCatalog: () => Catalog;
    /** Registers the data of the Intl polyfills. Plural rules are named by language alone, such as `pt` and `zh`. */
    loadIntlData: () => void;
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
        loadIntlData() {
            require('@formatjs/intl-pluralrules/locale-data/en.js');
            require('@formatjs/intl-relativetimeformat/locale-data/en.js');
        },
    },
    {
        tag: 'id',
        nativeName: 'Bahasa Indonesia',
        loadCatalog: () => require<Catalog>('./messages/id.json'),
        loadIntlData() {
            require('@formatjs/intl-pluralrules/locale-data/id.js');
            require('@formatjs/intl-relativetimeformat/locale-data/id.js');
        },
    },
    {
        tag: 'de',
        nativeName: 'Deutsch',
        loadCatalog: () => require<Catalog>('./messages/de.json'),
        loadIntlData() {
            require('@formatjs/intl-pluralrules/locale-data/de.js');
            require('@formatjs/intl-relativetimeformat/locale-data/de.js');
        },
    },
    {
        tag: 'es',
        nativeName: 'Español',
        loadCatalog: () => require<Catalog>('./messages/es.json'),
        loadIntlData() {
            require('@formatjs/intl-pluralrules/locale-data/es.js');
            require('@formatjs/intl-relativetimeformat/locale-data/es.js');
        },
    },
    {
        tag: 'fr',
        nativeName: 'Français',
        loadCatalog: () => require<Catalog>('./messages/fr.json'),
        loadIntlData() {
            require('@formatjs/intl-pluralrules/locale-data/fr.js');
            require('@formatjs/intl-relativetimeformat/locale-data/fr.js');
        },
    },
    {
        tag: 'it',
        nativeName: 'Italiano',
        loadCatalog: () => require<Catalog>('./messages/it.json'),
        loadIntlData() {
            require('@formatjs/intl-pluralrules/locale-data/it.js');
            require('@formatjs/intl-relativetimeformat/locale-data/it.js');
        },
    },
    {
        tag: 'nl',
        nativeName: 'Nederlands',
        loadCatalog: () => require<Catalog>('./messages/nl.json'),
        loadIntlData() {
            require('@formatjs/intl-pluralrules/locale-data/nl.js');
            require('@formatjs/intl-relativetimeformat/locale-data/nl.js');
        },
    },
    {
        tag: 'pl',
        nativeName: 'Polski',
        loadCatalog: () => require<Catalog>('./messages/pl.json'),
        loadIntlData() {
            require('@formatjs/intl-pluralrules/locale-data/pl.js');
            require('@formatjs/intl-relativetimeformat/locale-data/pl.js');
        },
    },
    {
        tag: 'pt-BR',
        nativeName: 'Português (Brasil)',
        loadCatalog: () => require<Catalog>('./messages/pt-BR.json'),
        loadIntlData() {
            require('@formatjs/intl-pluralrules/locale-data/pt.js');
            require('@formatjs/intl-relativetimeformat/locale-data/pt.js');
        },
    },
    {
        tag: 'tr',
        nativeName: 'Türkçe',
        loadCatalog: () => require<Catalog>('./messages/tr.json'),
        loadIntlData() {
            require('@formatjs/intl-pluralrules/locale-data/tr.js');
            require('@formatjs/intl-relativetimeformat/locale-data/tr.js');
        },
    },
    {
        tag: 'ru',
        nativeName: 'Русский',
        loadCatalog: () => require<Catalog>('./messages/ru.json'),
        loadIntlData() {
            require('@formatjs/intl-pluralrules/locale-data/ru.js');
            require('@formatjs/intl-relativetimeformat/locale-data/ru.js');
        },
    },
    {
        tag: 'uk',
        nativeName: 'Українська',
        loadCatalog: () => require<Catalog>('./messages/uk.json'),
        loadIntlData() {
            require('@formatjs/intl-pluralrules/locale-data/uk.js');
            require('@formatjs/intl-relativetimeformat/locale-data/uk.js');
        },
    },
    {
        tag: 'ja',
        nativeName: '日本語',
        usesSystemHeadingFont: true,
        loadCatalog: () => require<Catalog>('./messages/ja.json'),
        loadIntlData() {
            require('@formatjs/intl-pluralrules/locale-data/ja.js');
            require('@formatjs/intl-relativetimeformat/locale-data/ja.js');
        },
    },
    {
        tag: 'ko',
        nativeName: '한국어',
        usesSystemHeadingFont: true,
        loadCatalog: () => require<Catalog>('./messages/ko.json'),
        loadIntlData() {
            require('@formatjs/intl-pluralrules/locale-data/ko.js');
            require('@formatjs/intl-relativetimeformat/locale-data/ko.js');
        },
    },
    {
        tag: 'zh-Hans',
        nativeName: '简体中文',
        usesSystemHeadingFont: true,
        loadCatalog: () => require<Catalog>('./messages/zh-Hans.json'),
        loadIntlData() {
            require('@formatjs/intl-pluralrules/locale-data/zh.js');
            require('@formatjs/intl-relativetimeformat/locale-data/zh-Hans.js');
        },
    },
];

export const FALLBACK_LOCALE = LOCALES[0];
