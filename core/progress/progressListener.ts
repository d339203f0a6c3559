/** Receives the finished share of a long operation, from 0 to 1. The operation awaits it, which lets the UI render. */
export type ProgressListener = (progress: number) => Promise<void>;
