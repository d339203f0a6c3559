import type { StorePath } from './FileStore';

export type GameLauncher = {
    /** True where `openFile` shows the share sheet, in which the user has to pick the game. */
    usesShareSheet: boolean;
    isGameInstalled: () => Promise<boolean>;
    /** Hands the file to the game. Neither platform reports whether the import succeeded. */
    openFile: (path: StorePath) => Promise<void>;
};
