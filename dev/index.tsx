import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

const DESKTOP_MEDIA_QUERY = '(min-width: 600px) and (pointer: fine)';

// Loaded lazily, because the device services need native modules and the preview needs the DOM.
const DevApp = lazy(() => {
    if (Platform.OS !== 'web') return import('./PhoneApp');
    const isDesktop = window.matchMedia(DESKTOP_MEDIA_QUERY).matches;
    return isDesktop ? import('./browser/DesktopFrame') : import('./browser/BrowserApp');
});

function App() {
    return <DevApp />;
}

registerRootComponent(App);
