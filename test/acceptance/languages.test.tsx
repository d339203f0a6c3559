import { uniq } from 'es-toolkit';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
    getBodyRoute,
    getCheckRoute,
    getElementRoute,
    getModRoute,
    getPaintRoute,
    getRecipeRoute,
} from '@/components/shell/navigation';
import { SAMPLE_FACTORIES } from '@/dev/samples/sampleFactories';
import englishMessages from '@/i18n/messages/en.json';
import spanishMessages from '@/i18n/messages/es.json';

import { flushUpdates, pressButton, pressControl, renderApp, typeText } from '../support/renderApp';

const SPANISH_TEXTS = new Set(Object.values(spanishMessages));
const ENGLISH_ONLY_TEXTS = new Set(Object.values(englishMessages).filter((text) => !SPANISH_TEXTS.has(text)));

async function openRoute(route) {
    act(() => router.navigate(route));
    await flushUpdates();
}

async function switchToSpanish() {
    await pressButton('Language');
    await pressControl('radio', 'Español');
}

/** Starts in English with the sample `sampleName` stored, switches to Spanish and returns the sample's mod. */
async function renderSpanishApp(sampleName = 'zombie') {
    const sample = SAMPLE_FACTORIES[sampleName]();
    await renderApp({ initialUrl: '/profile', samples: [sample] });
    await switchToSpanish();
    return sample.mod;
}

function listShownTexts() {
    return [
        ...screen.getAllByText(/./).map(({ props }) => props.children),
        ...screen
            .getAllByLabelText(/./)
            .flatMap(({ props }) => (props.accessibilityLabel ?? props['aria-label']).split(', ')),
    ];
}

/** Visits each tab of the open screen. The names in `mod` are the user's own, so they stay as they were typed. */
async function collectEnglishTexts(mod) {
    const texts = listShownTexts();
    for (const tab of screen.queryAllByRole('tab')) {
        fireEvent.press(tab);
        await flushUpdates();
        texts.push(...listShownTexts());
    }
    const modJson = JSON.stringify(mod);
    return uniq(texts).filter((text) => ENGLISH_ONLY_TEXTS.has(text) && !modJson.includes(JSON.stringify(text)));
}

describe('switching the language to Spanish', () => {
    it('names the tabs in Spanish', async () => {
        await renderSpanishApp();

        expect(screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel)).toEqual([
            'Crear',
            'Mis mods',
            'Guías',
            'Perfil',
        ]);
    });

    it('leaves no English text in the tabs', async () => {
        const mod = await renderSpanishApp();

        expect(await collectEnglishTexts(mod)).toEqual([]);
    });

    it.each([
        ['mob', 'zombie'],
        ['creature', 'creature'],
        ['weapon', 'all-items'],
        ['armor', 'all-items'],
        ['questItem', 'all-items'],
        ['food', 'all-items'],
        ['block', 'all-items'],
        ['mechanic', 'all-mechanics'],
        ['structure', 'structures'],
    ])('shows the %s editor in Spanish', async (kind, sampleName) => {
        const mod = await renderSpanishApp(sampleName);

        await openRoute(getElementRoute(mod.id, mod.elements.find((element) => element.kind === kind).id));

        expect(screen.getByRole('button', { name: 'Listo' })).toBeOnTheScreen();
        expect(await collectEnglishTexts(mod)).toEqual([]);
    });

    it.each([
        ['Mod Editor', 'zombie', (mod) => getModRoute(mod.id), 'En este mod'],
        ['Check screen', 'zombie', (mod) => getCheckRoute(mod.id), 'Revisar'],
        ['Paint screen', 'zombie', (mod) => getPaintRoute(mod.id), 'Llenar'],
        ['Creature Builder', 'creature', (mod) => getBodyRoute(mod.id, mod.elements[0].id), 'Girar'],
        ['Recipe Editor', 'all-items', (mod) => getRecipeRoute(mod.id, mod.elements[1].id), 'Horno'],
    ])('shows the %s in Spanish', async (_, sampleName, getRoute, expectedText) => {
        const mod = await renderSpanishApp(sampleName);

        await openRoute(getRoute(mod));

        expect(listShownTexts()).toContain(expectedText);
        expect(await collectEnglishTexts(mod)).toEqual([]);
    });

    it('keeps an edit made just before', async () => {
        const sample = SAMPLE_FACTORIES.zombie();
        await renderApp({ initialUrl: '/profile', samples: [sample] });
        await openRoute(getElementRoute(sample.mod.id, sample.mod.elements[0].id));
        await typeText('Name', 'Rex');
        await pressButton('Back');

        await switchToSpanish();

        await openRoute(getModRoute(sample.mod.id));
        expect(screen.getByRole('button', { name: 'Rex' })).toBeOnTheScreen();
    });

    it.each(['lobo', 'wolf'])('finds a mob by %j', async (query) => {
        await renderSpanishApp();
        await openRoute('/new/mob');

        await typeText('Buscar mobs', query);

        expect(screen.getByRole('button', { name: 'Lobo' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Esqueleto' })).toBeNull();
    });
});
