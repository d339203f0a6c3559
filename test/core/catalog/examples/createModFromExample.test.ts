import { createModFromExample } from '@/core/catalog/examples/createModFromExample';
import { EXAMPLE_IDS } from '@/core/catalog/examples/exampleIds';
import { checkMod } from '@/core/check/checkMod';
import { isMechanic } from '@/core/mod/mechanic/isMechanic';
import { MECHANIC_TEMPLATES } from '@/core/mod/mechanic/mechanicSchema';
import { modSchema } from '@/core/mod/modSchema';
import { createExampleSample } from '@/dev/samples/exampleSamples';
import { createSampleContext } from '@/dev/samples/sampleMod';
import { loadLocale } from '@/i18n/loadLocale';
import { LOCALES } from '@/i18n/locales';

import { buildSampleAddon } from '../../../support/testSample';
import { validateAddon } from '../../../support/validateAddon';

describe.each(EXAMPLE_IDS)('the example %s', (exampleId) => {
    it('has no errors or warnings', () => {
        expect(checkMod(createExampleSample(exampleId).mod)).toEqual([]);
    });

    it('exports a valid add-on', async () => {
        expect(validateAddon(await buildSampleAddon(createExampleSample(exampleId)))).toEqual([]);
    });
});

describe('the examples together', () => {
    const elements = EXAMPLE_IDS.flatMap((exampleId) => createExampleSample(exampleId).mod.elements);

    it('use every element kind', () => {
        expect(new Set(elements.map(({ kind }) => kind))).toEqual(
            new Set([
                'mob',
                'creature',
                'weapon',
                'tool',
                'shield',
                'armor',
                'questItem',
                'food',
                'block',
                'mechanic',
                'structure',
            ]),
        );
    });

    it('use every mechanic template', () => {
        const templates = elements.filter(isMechanic).map(({ template }) => template);

        expect(new Set(templates)).toEqual(new Set(MECHANIC_TEMPLATES));
    });

    it.each(LOCALES)('fit the mod schema in locale $tag', (locale) => {
        const messages = loadLocale(locale);
        const context = { ...createSampleContext('examples'), translate: (id) => messages[id] };

        const mods = EXAMPLE_IDS.map((exampleId) => createModFromExample(exampleId, new Date(), context));

        expect(modSchema.array().safeParse(mods).error).toBeUndefined();
    });
});
