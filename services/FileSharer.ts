import type { StorePath } from './FileStore';

export type FileSharer = {
    /** Shows the system's share sheet. Resolves alike whether the user sends or cancels. */
    shareFile: (path: StorePath) => Promise<void>;
};
