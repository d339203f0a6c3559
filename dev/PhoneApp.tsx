import { AppRoot } from '@/AppRoot';
import { deviceServices } from '@/services/device/deviceServices';

import { FakeAdOverlay, showFakeAd } from './FakeAdOverlay';
import { createFakeAdProvider } from './services/fakeAdProvider';

const services = { ...deviceServices, adProvider: createFakeAdProvider('instant', showFakeAd) };

export default function PhoneApp() {
    return (
        <>
            <AppRoot services={services} />
            <FakeAdOverlay />
        </>
    );
}
