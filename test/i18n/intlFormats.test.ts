import PluralRules from 'intl-pluralrules/plural-rules';

import { getRelativeTimeFormat } from '@/i18n/getRelativeTimeFormat';
import { LOCALES } from '@/i18n/locales';

const COUNTS = [0, 1, 1.5, 2, 5, 11, 21, 22, 25];

describe.each(LOCALES)('$tag', (locale) => {
    it('selects the same plural categories as Node', () => {
        const selectCategories = (rules) => COUNTS.map((count) => rules.select(count));

        expect(selectCategories(new PluralRules(locale.tag))).toEqual(
            selectCategories(new Intl.PluralRules(locale.tag)),
        );
    });

    it('formats the same relative times as Node', () => {
        const formatDays = (formatter) => [-1, -2, -5, -21].map((dayCount) => formatter.format(dayCount, 'day'));
        const nodeFormatter = new Intl.RelativeTimeFormat(locale.tag, { numeric: 'auto' });

        expect(formatDays(getRelativeTimeFormat(locale))).toEqual(formatDays(nodeFormatter));
    });
});
