import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const BACKGROUND_COLOR = '#121212';
const ICON_BACKGROUND_COLOR = '#3568F0';
const LOCALE_TAGS = readdirSync(join(__dirname, 'i18n/messages'))
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => basename(fileName, '.json'));

// The development variant has its own identity, so that it installs beside the store app.
const isDevelopmentVariant = process.env.APP_VARIANT === 'development';
const { name, scheme, applicationId } = isDevelopmentVariant
    ? { name: 'Mobsmith (dev)', scheme: 'mobsmith-dev', applicationId: 'app.mobsmith.dev' }
    : { name: 'Mobsmith', scheme: 'mobsmith', applicationId: 'app.mobsmith' };

const config: ExpoConfig = {
    name,
    slug: 'mobsmith',
    scheme,
    version: packageJson.version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/generated/app/icon.png',
    android: {
        package: applicationId,
        adaptiveIcon: {
            foregroundImage: './assets/generated/app/adaptiveIcon.png',
            backgroundColor: ICON_BACKGROUND_COLOR,
        },
        // Android's backup would upload the user's mods.
        allowBackup: false,
        // Expo's template and modules request these, and the app needs none of them.
        blockedPermissions: [
            'android.permission.ACCESS_WIFI_STATE',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.WRITE_EXTERNAL_STORAGE',
        ],
    },
    ios: {
        bundleIdentifier: applicationId,
        supportsTablet: true,
        // An iPad app that supports multitasking cannot be locked to portrait.
        requireFullScreen: true,
        // Answers the export compliance question that App Store Connect otherwise asks for each upload.
        config: { usesNonExemptEncryption: false },
    },
    // The recipient of "Suggest an idea". Without it, the user fills in the address.
    extra: { ideaEmail: process.env.IDEA_EMAIL },
    plugins: [
        'expo-router',
        ['expo-dev-client', { addGeneratedScheme: isDevelopmentVariant }],
        // No supported language is right-to-left, so the English fallback must not be mirrored.
        ['expo-localization', { supportsRTL: false, supportedLocales: LOCALE_TAGS }],
        ['expo-splash-screen', { image: './assets/generated/app/logo.png', backgroundColor: BACKGROUND_COLOR }],
        './plugins/withGameDetection.ts',
    ],
};

export default config;
