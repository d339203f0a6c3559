import { Mutex } from 'es-toolkit';

import type { Mod } from '@/core/mod/modSchema';
import { StorageFullError } from '@/services/FileStore';

const SAVE_DELAY_MS = 400;
const RETRY_DELAY_MS = 3000;

export type SaveFailure = 'storageFull' | 'unknown';

export type Autosaver = {
    /** Saves `mod` shortly. A later draft of the same mod replaces one that is still waiting. */
    scheduleSave: (mod: Mod) => void;
    /** Saves one mod's waiting draft now, and rejects if that fails. The draft is kept and retried. */
    flushMod: (modId: string) => Promise<void>;
    /** Saves every waiting draft now. Failures are reported through `getFailure`. */
    flushAll: () => Promise<void>;
    /** Lists the drafts that are not on disk yet. */
    listDrafts: () => Mod[];
    /** Forgets a draft that could not be saved. */
    discardDraft: (modId: string) => void;
    getFailure: () => SaveFailure | null;
    subscribeToFailure: (listener: () => void) => () => void;
};

export function createAutosaver(writeMod: (mod: Mod) => Promise<void>): Autosaver {
    const drafts = new Map<string, Mod>();
    const failures = new Map<string, SaveFailure>();
    const listeners = new Set<() => void>();
    const writeMutex = new Mutex();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function setFailure(modId: string, failure: SaveFailure | null): void {
        if (failure) failures.set(modId, failure);
        else failures.delete(modId);
        listeners.forEach((listener) => listener());
    }

    function scheduleFlush(delayMs: number): void {
        timer ??= setTimeout(() => void flushAll(), delayMs);
    }

    async function flushMod(modId: string): Promise<void> {
        await writeMutex.acquire();
        try {
            const draft = drafts.get(modId);
            if (!draft) return;
            await writeMod(draft);
            if (drafts.get(modId) === draft) drafts.delete(modId);
            setFailure(modId, null);
        } catch (error) {
            setFailure(modId, error instanceof StorageFullError ? 'storageFull' : 'unknown');
            scheduleFlush(RETRY_DELAY_MS);
            throw error;
        } finally {
            writeMutex.release();
        }
    }

    async function flushAll(): Promise<void> {
        clearTimeout(timer);
        timer = undefined;
        await Promise.allSettled([...drafts.keys()].map(flushMod));
    }

    return {
        flushMod,
        flushAll,
        scheduleSave(mod) {
            drafts.set(mod.id, mod);
            scheduleFlush(SAVE_DELAY_MS);
        },
        listDrafts: () => [...drafts.values()],
        discardDraft(modId) {
            drafts.delete(modId);
            setFailure(modId, null);
        },
        getFailure: () => [...failures.values()].at(0) ?? null,
        subscribeToFailure(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
