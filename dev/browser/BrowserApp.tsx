import { attemptAsync } from 'es-toolkit';
import { use } from 'react';

import { AppRoot } from '@/AppRoot';
import { Notice } from '@/components/ui/Notice';
import type { Services } from '@/services/Services';

import { FakeAdOverlay } from '../FakeAdOverlay';
import { createBrowserServices } from './browserServices';

const servicesPromise = attemptAsync<Services, Error>(() => createBrowserServices(window.location.search));

export default function BrowserApp() {
    const [error, services] = use(servicesPromise);

    return (
        <>
            {error ? <Notice tone="error" text={error.message} /> : <AppRoot services={services} />}
            <FakeAdOverlay />
        </>
    );
}
