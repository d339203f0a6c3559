import type { MessageId } from '@/core/text/message';

type Catalog = Partial<Record<MessageId, string>>;

export type Locale = {
    /** The BCP 47 tag, which also names the file in `messages/`. */
    tag: string;
    nativeName: string;
    /** Set for a language whose script the display font does not cover. */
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
];

export const FALLBACK_LOCALE = LOCALES[0];
