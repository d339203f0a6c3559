import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceMailComposer } from '@/services/device/deviceMailComposer';
import type { Services } from '@/services/Services';

import { showFakeAd } from '../FakeAdOverlay';
import { createBrowserFileDialog, downloadFile, loadBrowserFileStore } from './browserFiles';
import { parsePreviewOptions } from './previewOptions';
import { installSample } from '../samples/installSample';
import { SAMPLE_FACTORIES } from '../samples/sampleFactories';
import { createFakeAdProvider } from '../services/fakeAdProvider';
import { createFaultyFileStore } from '../services/faultyFileStore';

export async function createBrowserServices(queryString: string): Promise<Services> {
    const options = parsePreviewOptions(queryString);
    const fileStore = await loadBrowserFileStore();

    if (options.samples) {
        const stores = { fileStore, settingsStore: AsyncStorage };
        await Promise.all(Object.values(SAMPLE_FACTORIES).map((createSample) => installSample(stores, createSample())));
    }

    return {
        fileStore: createFaultyFileStore(fileStore, options.disk),
        settingsStore: AsyncStorage,
        gameLauncher: {
            usesShareSheet: false,
            isGameInstalled: () => Promise.resolve(options.game === 'installed'),
            openFile: (path) => downloadFile(fileStore, path),
        },
        fileSharer: { shareFile: (path) => downloadFile(fileStore, path) },
        fileDialog: createBrowserFileDialog(fileStore),
        mailComposer: deviceMailComposer,
        adProvider: createFakeAdProvider(options.ad, showFakeAd),
        networkMonitor: { isOffline: () => Promise.resolve(options.network === 'offline') },
        listPreferredLanguageTags: () => [...navigator.languages],
        generateId: () => crypto.randomUUID(),
    };
}
