import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';

import { createTestServices } from '../../support/createTestServices';
import { pressButton, pressControl, renderApp, typeText } from '../../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));
jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { expoConfig: { version: '2.3.4', extra: { ideaEmail: 'ideas@example.com' } } },
}));
jest.mock('@/i18n/locales', () => {
    const { FALLBACK_LOCALE } = jest.requireActual('@/i18n/locales');
    const partialLocale = {
        tag: 'pt-BR',
        nativeName: 'Português',
        loadCatalog: () => ({ 'tab.profile': 'Perfil', 'backup.last': 'Salvo {time}' }),
        loadRelativeTimeData: () => jest.requireActual('relative-time-format/locale/pt'),
    };
    return { FALLBACK_LOCALE, LOCALES: [FALLBACK_LOCALE, partialLocale] };
});

function restartApp(services, initialUrl) {
    screen.unmount();
    return renderApp({ services, initialUrl });
}

async function selectPortuguese() {
    await pressButton('Language');
    await pressControl('radio', 'Português');
}

describe('language', () => {
    it('follows the phone on the first launch', async () => {
        const services = createTestServices();
        services.listPreferredLanguageTags.mockReturnValue(['pt-PT']);

        await renderApp({ services });

        expect(screen.getByRole('tab', { name: 'Perfil' })).toBeOnTheScreen();
    });

    it('switches messages and relative times at once', async () => {
        const services = createTestServices();
        await services.settingsStore.setItem('lastBackupAt', JSON.stringify(new Date(Date.now() - 190 * 60_000)));
        await renderApp({ services, initialUrl: '/profile' });

        await selectPortuguese();

        expect(screen.getByText('Salvo há 3 horas')).toBeOnTheScreen();
    });

    it('keeps the choice after a restart', async () => {
        const services = await renderApp({ initialUrl: '/profile' });
        await selectPortuguese();

        await restartApp(services, '/');

        expect(screen.getByRole('tab', { name: 'Perfil' })).toBeOnTheScreen();
    });
});

describe('suggest an idea', () => {
    it('needs text before the mail can open', async () => {
        await renderApp({ initialUrl: '/idea' });

        await typeText('Your idea', '  ');

        expect(screen.getByRole('button', { name: 'Open mail' })).toBeDisabled();
    });

    it('prefills a mail to the configured recipient', async () => {
        const { mailComposer } = await renderApp({ initialUrl: '/idea' });
        await pressControl('radio', 'Items');
        await typeText('Your idea', 'A {magic} wand');

        await pressButton('Open mail');

        expect(mailComposer.composeMail).toHaveBeenCalledWith({
            recipient: 'ideas@example.com',
            subject: 'Mobsmith idea: Items',
            body: 'A {magic} wand\n\nWritten in Mobsmith 2.3.4',
        });
    });

    it('copies the text', async () => {
        await renderApp({ initialUrl: '/idea' });
        await typeText('Your idea', 'A phoenix');

        await pressButton('Copy');

        expect(setStringAsync).toHaveBeenCalledWith('A phoenix');
    });

    it('keeps the text after a restart', async () => {
        const services = await renderApp({ initialUrl: '/idea' });
        await typeText('Your idea', 'A phoenix');

        await restartApp(services, '/idea');

        expect(screen.getByDisplayValue('A phoenix')).toBeOnTheScreen();
    });
});

describe('about', () => {
    it.each(['Version 2.3.4', /not approved by or affiliated with Mojang or Microsoft/])('shows %s', async (text) => {
        await renderApp({ initialUrl: '/about' });

        expect(screen.getByText(text)).toBeOnTheScreen();
    });

    it('shows the licence text of a package', async () => {
        await renderApp({ initialUrl: '/licenses' });

        await pressButton('@babel/core');

        expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
    });
});
