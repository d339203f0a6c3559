import type { ExpoConfig } from 'expo/config';

import packageJson from '../package.json';

// Configures only the development server and the browser preview. Native builds use ../app.config.ts.
const config: ExpoConfig = {
    name: 'Mobsmith (dev)',
    slug: 'mobsmith',
    scheme: 'mobsmith-dev',
    version: packageJson.version,
    platforms: ['android', 'ios', 'web'],
    userInterfaceStyle: 'dark',
    backgroundColor: '#121212',
    extra: { ideaEmail: process.env.IDEA_EMAIL },
    web: { output: 'single' },
};

export default config;
