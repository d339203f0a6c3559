import { Mutex } from 'es-toolkit/promise/mutex';

import type { Mod } from '@/core/mod/modSchema';
import { StorageFullError } from '@/services/FileStore';

const SAVE_DELAY_MS = 400;
const RETRY_DELAY_MS = 3000;

type SaveFailure = 'storageFull' | 'unknown';

export type Autosaver = {
    /** Saves `mod` shortly. A later draft of the same mod replaces one that is still waiting. */
    scheduleSave: (mod: Mod) => void;
    /** Saves one mod's waiting draft now, and rejects if that fails. The draft is kept and retried. */
    flushMod: (modId: string) => Promise<void>;
    /** Saves every waiting draft now. Failures are reported through `getFailure`. */
    flushAll: () => Promise<void>;
    /** Runs `operation` while no save is in progress. It must not wait for a flush, which would deadlock. */
    runExclusive: <Result>(operation: () => Promise<Result>) => Promise<Result>;
    /** Holds back scheduled saves, which would stall a stroke. Explicit flushes still run. */
    pauseSaving: () => void;
    /** Runs any save that became due during the pause. */
    resumeSaving: () => void;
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
    let isPaused = false;

    function setFailure(modId: string, failure: SaveFailure | null): void {
        if (failure) failures.set(modId, failure);
        else failures.delete(modId);
        listeners.forEach((listener) => listener());
    }

    function scheduleFlush(delayMs: number): void {
        timer ??= setTimeout(() => {
            timer = undefined;
            if (!isPaused) void flushAll();
        }, delayMs);
    }

    async function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
        await writeMutex.acquire();
        try {
            return await operation();
        } finally {
            writeMutex.release();
        }
    }

    async function saveDraft(modId: string): Promise<void> {
        const draft = drafts.get(modId);
        if (!draft) return;
        try {
            await writeMod(draft);
            if (drafts.get(modId) === draft) drafts.delete(modId);
            setFailure(modId, null);
        } catch (error) {
            setFailure(modId, error instanceof StorageFullError ? 'storageFull' : 'unknown');
            scheduleFlush(RETRY_DELAY_MS);
            throw error;
        }
    }

    function flushMod(modId: string): Promise<void> {
        return runExclusive(() => saveDraft(modId));
    }

    async function flushAll(): Promise<void> {
        clearTimeout(timer);
        timer = undefined;
        await Promise.allSettled([...drafts.keys()].map(flushMod));
    }

    return {
        flushMod,
        flushAll,
        runExclusive,
        scheduleSave(mod) {
            drafts.set(mod.id, mod);
            scheduleFlush(SAVE_DELAY_MS);
        },
        pauseSaving() {
            isPaused = true;
        },
        resumeSaving() {
            isPaused = false;
            if (drafts.size > 0) scheduleFlush(0);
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
