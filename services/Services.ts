import type { IdGenerator } from '@/core/mod/createMod';

import type { AdProvider } from './AdProvider';
import type { FileDialog } from './FileDialog';
import type { FileSharer } from './FileSharer';
import type { FileStore } from './FileStore';
import type { GameLauncher } from './GameLauncher';
import type { MailComposer } from './MailComposer';
import type { NetworkMonitor } from './NetworkMonitor';
import type { SettingsStore } from './SettingsStore';

/** Everything that the app needs from the phone. An entry point injects the implementations. */
export type Services = {
    fileStore: FileStore;
    settingsStore: SettingsStore;
    gameLauncher: GameLauncher;
    fileSharer: FileSharer;
    fileDialog: FileDialog;
    mailComposer: MailComposer;
    adProvider: AdProvider;
    networkMonitor: NetworkMonitor;
    /** Returns the BCP 47 tags of the phone's languages, most preferred first. */
    listPreferredLanguageTags: () => string[];
    /** Returns a random version 4 UUID. */
    generateId: IdGenerator;
};
