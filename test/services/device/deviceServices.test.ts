import { Platform } from 'react-native';

import { androidGameLauncher } from '@/services/device/androidGameLauncher';
import { deviceServices } from '@/services/device/deviceServices';
import { iosGameLauncher } from '@/services/device/iosGameLauncher';

// These two libraries throw on import without their native modules.
jest.mock('@react-native-documents/picker', () => ({ types: {} }));
jest.mock('expo-intent-launcher', () => ({}));

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'es-MX' }, { languageTag: 'en-US' }] }));
jest.mock('expo-crypto', () => ({ randomUUID: () => '3b241101-e2bb-4255-8caf-4136c566a962' }));

it('uses the game launcher of the platform', () => {
    expect(deviceServices.gameLauncher).toBe(Platform.select({ android: androidGameLauncher, ios: iosGameLauncher }));
});

it('reports that the hand-off uses the share sheet only on iOS', () => {
    expect(deviceServices.gameLauncher.usesShareSheet).toBe(Platform.select({ android: false, ios: true }));
});

it('generates ids with expo-crypto', () => {
    expect(deviceServices.generateId()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});

it('loads no ad', async () => {
    expect(await deviceServices.adProvider.loadRewardedVideo()).toBeNull();
});

it('lists the languages of the phone in order', () => {
    expect(deviceServices.listPreferredLanguageTags()).toEqual(['es-MX', 'en-US']);
});
