import { matchLocale } from '@/i18n/matchLocale';

const LOCALES = [{ tag: 'en' }, { tag: 'es' }, { tag: 'pt-BR' }, { tag: 'zh-Hans' }];

it.each([
    [['es-MX'], 'es'],
    [['pt-PT'], 'pt-BR'],
    [['zh-Hans-CN'], 'zh-Hans'],
    [['ca-ES', 'es-ES', 'en-GB'], 'es'],
    [['ar-EG'], 'en'],
    [[], 'en'],
])('matches %j to %s', (preferredTags, expectedTag) => {
    expect(matchLocale(preferredTags, LOCALES).tag).toBe(expectedTag);
});
