import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { Services } from '@/services/Services';

import { androidGameLauncher } from './androidGameLauncher';
import { deviceAdProvider } from './deviceAdProvider';
import { deviceFileDialog } from './deviceFileDialog';
import { deviceFileSharer } from './deviceFileSharer';
import { deviceFileStore } from './deviceFileStore';
import { deviceMailComposer } from './deviceMailComposer';
import { deviceNetworkMonitor } from './deviceNetworkMonitor';
import { deviceSettingsStore } from './deviceSettingsStore';
import { iosGameLauncher } from './iosGameLauncher';

export const deviceServices: Services = {
    fileStore: deviceFileStore,
    settingsStore: deviceSettingsStore,
    gameLauncher: Platform.OS === 'android' ? androidGameLauncher : iosGameLauncher,
    fileSharer: deviceFileSharer,
    fileDialog: deviceFileDialog,
    mailComposer: deviceMailComposer,
    adProvider: deviceAdProvider,
    networkMonitor: deviceNetworkMonitor,
    listPreferredLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    generateId: randomUUID,
};
