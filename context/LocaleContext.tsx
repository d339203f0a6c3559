import type { PropsWithChildren } from 'react';
import { IntlProvider } from 'react-intl';

import englishMessages from '@/i18n/messages/en.json';

export function LocaleProvider({ children }: PropsWithChildren) {
    return (
        <IntlProvider locale="en" messages={englishMessages}>
            {children}
        </IntlProvider>
    );
}
