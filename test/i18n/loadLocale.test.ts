import { loadLocale } from '@/i18n/loadLocale';

it('uses English for a missing message', () => {
    const messages = loadLocale({ loadCatalog: () => ({ 'common.back': 'Atrás' }) });

    expect(messages).toMatchObject({ 'common.back': 'Atrás', 'common.cancel': 'Cancel' });
});
