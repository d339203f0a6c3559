import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '@/services/FileSharer';

import { resolveFile } from './resolveStorePath';

export const deviceFileSharer: FileSharer = {
    // Only Android reads `mimeType`. Some messengers drop an attachment that has none, and `application/zip` can make
    // the receiver append ".zip", which the game does not import.
    shareFile: async (path) => shareAsync(resolveFile(path).uri, { mimeType: 'application/octet-stream' }),
};
