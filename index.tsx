import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { deviceServices } from '@/services/device/deviceServices';

function App() {
    return <AppRoot services={deviceServices} />;
}

registerRootComponent(App);
