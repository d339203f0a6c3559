import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Loaded lazily, because the device services need native modules and the preview needs the DOM.
const DevApp = lazy(() => (Platform.OS === 'web' ? import('./browser/BrowserApp') : import('./PhoneApp')));

function App() {
    return <DevApp />;
}

registerRootComponent(App);
