import { readdirSync } from 'node:fs';

import { parse, TYPE } from '@formatjs/icu-messageformat-parser';
import { isEqual, mapValues, pickBy, uniq } from 'es-toolkit';

import { FALLBACK_LOCALE, LOCALES } from '@/i18n/locales';
import englishMessages from '@/i18n/messages/en.json';

const TRANSLATED_LOCALES = LOCALES.filter((locale) => locale !== FALLBACK_LOCALE);

function flattenElements(elements) {
    return elements.flatMap((element) => [
        element,
        ...flattenElements(element.children ?? Object.values(element.options ?? {}).flatMap(({ value }) => value)),
    ]);
}

/** Throws if `message` is not valid ICU. */
function listElements(message, ...types) {
    return flattenElements(parse(message)).filter(({ type }) => types.includes(type));
}

function listPlaceholders(message) {
    const names = listElements(message, TYPE.argument, TYPE.number, TYPE.date, TYPE.time, TYPE.plural, TYPE.tag).map(
        ({ value }) => value,
    );
    const selects = listElements(message, TYPE.select).map(
        ({ value, options }) => `${value}:${Object.keys(options).sort()}`,
    );
    return uniq([...names, ...selects]).sort();
}

function hasPluralForms(message, pluralCategories) {
    return listElements(message, TYPE.plural).every(({ options }) =>
        isEqual(new Set(Object.keys(options).filter((form) => !form.startsWith('='))), new Set(pluralCategories)),
    );
}

/** True if `message` inserts as plain text a value that `englishMessage` treats as a number. */
function hasUnformattedNumber(message, englishMessage) {
    const numberNames = listElements(englishMessage, TYPE.number, TYPE.plural).map(({ value }) => value);
    return listElements(message, TYPE.argument).some(({ value }) => numberNames.includes(value));
}

function isSentence(message) {
    return listElements(message, TYPE.literal).some(({ value }) => /(\p{L}+ ){3}\p{L}/u.test(value));
}

it('offers the fifteen languages', () => {
    expect(
        LOCALES.map(({ tag }) => tag)
            .sort()
            .join(' '),
    ).toBe('de en es fr id it ja ko nl pl pt-BR ru tr uk zh-Hans');
});

it('has no catalog without a language', () => {
    expect(readdirSync('i18n/messages').sort()).toEqual(LOCALES.map(({ tag }) => `${tag}.json`).sort());
});

it('has a singular and a plural in each English plural', () => {
    expect(
        pickBy(englishMessages, (message) => !hasPluralForms(message.replaceAll('=1 {', 'one {'), ['one', 'other'])),
    ).toEqual({});
});

it.each(TRANSLATED_LOCALES)('$tag has the plural forms of its language', ({ tag, loadCatalog }) => {
    const { pluralCategories } = new Intl.PluralRules(tag).resolvedOptions();

    expect(pickBy(loadCatalog(), (message) => !hasPluralForms(message, pluralCategories))).toEqual({});
});

describe.each(TRANSLATED_LOCALES)('$tag', ({ loadCatalog }) => {
    const messages = loadCatalog();
    const unchangedMessages = Object.values(pickBy(messages, (message, id) => message === englishMessages[id]));

    it('has exactly the English keys', () => {
        expect(Object.keys(messages).sort()).toEqual(Object.keys(englishMessages).sort());
    });

    it('parses as ICU with the English placeholders', () => {
        expect(mapValues(messages, listPlaceholders)).toEqual(mapValues(englishMessages, listPlaceholders));
    });

    it('formats every number', () => {
        expect(pickBy(messages, (message, id) => hasUnformattedNumber(message, englishMessages[id] ?? ''))).toEqual({});
    });

    it('leaves no sentence in English', () => {
        expect(unchangedMessages.filter(isSentence)).toEqual([]);
    });

    it('shares less than a tenth of its messages with English', () => {
        expect(unchangedMessages.length / Object.keys(messages).length).toBeLessThan(0.1);
    });
});
