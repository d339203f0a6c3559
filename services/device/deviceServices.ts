import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Services } from '@/services/Services';

import { androidGameLauncher } from './androidGameLauncher';
import { deviceAdProvider } from './deviceAdProvider';
import { deviceFileDialog } from './deviceFileDialog';
import { deviceFileSharer } from './deviceFileSharer';
import { deviceFileStore } from './deviceFileStore';
import { deviceNetworkMonitor } from './deviceNetworkMonitor';
import { deviceSettingsStore } from './deviceSettingsStore';
import { iosGameLauncher } from './iosGameLauncher';

export const deviceServices: Services = {
    fileStore: deviceFileStore,
    settingsStore: deviceSettingsStore,
    gameLauncher: Platform.OS === 'android' ? androidGameLauncher : iosGameLauncher,
    fileSharer: deviceFileSharer,
    fileDialog: deviceFileDialog,
    adProvider: deviceAdProvider,
    networkMonitor: deviceNetworkMonitor,
    generateId: randomUUID,
};
