import { randomUUID } from 'node:crypto';

import { createMemoryFileStore } from '@/dev/services/memoryFileStore';

/** Creates in-memory services: the game is installed, the phone is online and no ad is available. */
export function createTestServices() {
    const settings = new Map();
    return {
        fileStore: createMemoryFileStore(),
        settingsStore: {
            getItem: async (key) => settings.get(key) ?? null,
            setItem: async (key, value) => void settings.set(key, value),
            removeItem: async (key) => void settings.delete(key),
        },
        gameLauncher: {
            usesShareSheet: false,
            isGameInstalled: jest.fn().mockResolvedValue(true),
            openFile: jest.fn().mockResolvedValue(undefined),
        },
        fileSharer: { shareFile: jest.fn().mockResolvedValue(undefined) },
        fileDialog: { pickFile: jest.fn().mockResolvedValue(null), saveZipFile: jest.fn().mockResolvedValue('saved') },
        mailComposer: { composeMail: jest.fn().mockResolvedValue(undefined) },
        adProvider: { loadRewardedVideo: jest.fn().mockResolvedValue(null) },
        networkMonitor: { isOffline: jest.fn().mockResolvedValue(false) },
        listPreferredLanguageTags: jest.fn().mockReturnValue(['en-GB']),
        generateId: randomUUID,
    };
}
