import { canOpenURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';

import type { GameLauncher } from '@/services/GameLauncher';

import { resolveFile } from './resolveStorePath';

// plugins/withGameDetection.ts declares this scheme; `canOpenURL` rejects for an undeclared one.
const GAME_URL = 'minecraft://';

/** iOS cannot send a file to a chosen app. Its share sheet offers the game because of the file's extension. */
export const iosGameLauncher: GameLauncher = {
    usesShareSheet: true,
    isGameInstalled: () => canOpenURL(GAME_URL),
    openFile: async (path) => shareAsync(resolveFile(path).uri),
};
