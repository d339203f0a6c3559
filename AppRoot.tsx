import './polyfills';

import { ExpoRoot } from 'expo-router';

import { ServicesContext } from '@/context/ServicesContext';
import type { Services } from '@/services/Services';

import { routeContext } from './routeContext';

type AppRootProps = { services: Services };

export function AppRoot({ services }: AppRootProps) {
    return (
        <ServicesContext value={services}>
            <ExpoRoot context={routeContext} />
        </ServicesContext>
    );
}
