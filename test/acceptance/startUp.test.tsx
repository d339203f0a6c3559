// `renderApp` is not used here, because it imports the samples, which import the mob catalog.

import path from 'node:path';

import { renderRouter, screen } from 'expo-router/testing-library';

import '@/polyfills';
import { ServicesContext } from '@/context/ServicesContext';
import { createMod } from '@/core/mod/createMod';
import { saveMod } from '@/storage/saveMod';

import { createTestServices } from '../support/createTestServices';

/** Lists the evaluated modules below the directory of `moduleName`. Throws if there is no such module. */
function listLoadedFiles(moduleName) {
    const directory = path.dirname(require.resolve(moduleName));
    return Object.keys(require.cache)
        .filter((filePath) => filePath.startsWith(directory + path.sep))
        .map((filePath) => path.relative(directory, filePath))
        .sort();
}

describe('start-up on a German phone with a stored mod', () => {
    beforeEach(async () => {
        const services = createTestServices();
        services.listPreferredLanguageTags.mockReturnValue(['de-DE']);
        await saveMod(services, createMod('Drachen', new Date(), services.generateId), jest.fn());
        renderRouter('./app', {
            wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
        });
        await screen.findAllByRole('tab');
    });

    it.each([
        ['three', 'three'],
        ['the compiler', '@/core/compiler/compileMod'],
        ['the mob catalog', '@/core/catalog/mobs/mobBases'],
        ['relative-time data', 'relative-time-format/locale/en'],
    ])('does not evaluate %s', (_, moduleName) => {
        expect(listLoadedFiles(moduleName)).toEqual([]);
    });

    it('evaluates only the German messages and their English fallback', () => {
        expect(listLoadedFiles('@/i18n/messages/en.json')).toEqual(['de.json', 'en.json']);
    });
});
