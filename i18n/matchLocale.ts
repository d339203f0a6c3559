import { FALLBACK_LOCALE, type Locale } from './locales';

/** Returns the locale of the first of `preferredTags` whose language is in `locales`, whatever its region or script. */
export function matchLocale(preferredTags: string[], locales: Locale[]): Locale {
    const matches = preferredTags.flatMap((preferredTag) =>
        locales.filter(({ tag }) => getLanguageCode(tag) === getLanguageCode(preferredTag)),
    );
    return matches.at(0) ?? FALLBACK_LOCALE;
}

function getLanguageCode(tag: string): string {
    return tag.split('-')[0];
}
