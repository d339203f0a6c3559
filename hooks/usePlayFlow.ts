import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { isError, type Problem } from '@/core/check/problem';
import { StorageFullError, type StorePath } from '@/services/FileStore';
import { showAdIfAvailable } from '@/services/showAdIfAvailable';

import { useExportMod } from './mutations/useExportMod';
import { useRunCheck } from './mutations/useRunCheck';

/** `game` sends the game an add-on and `world` a world that contains it. Sharing needs no game and shows no ad. */
export type PlayTarget = 'game' | 'world' | 'share';

export type PlayFailure = 'gameMissing' | 'storageFull' | 'buildFailed' | 'handOverFailed';

export type PlayState = { target: PlayTarget } & (
    | { step: 'blocked'; errors: Problem[] }
    | { step: 'preparing' | 'building' | 'handingOver' }
    | { step: 'built' | 'sent'; filePath: StorePath }
    // `filePath` is set if the file was built, so that a retry needs neither an ad nor a new version.
    | { step: 'failed'; failure: PlayFailure; filePath?: StorePath }
);

export type PlayFlow = {
    /** Null while no flow is running. */
    state: PlayState | null;
    /** The finished share of the `building` step, from 0 to 1. */
    buildProgress: number;
    /** Runs the steps up to `built`. A call during those steps or the hand-over is ignored. */
    startFlow: (target: PlayTarget) => void;
    /** Continues from `built`, or repeats the hand-over. The caller dismisses its sheet first. */
    handOverFile: (target: PlayTarget, filePath: StorePath) => void;
    closeFlow: () => void;
};

export function usePlayFlow(modId: string): PlayFlow {
    const services = useServices();
    const runCheck = useRunCheck(modId);
    const { mutateAsync: exportMod, progress: buildProgress } = useExportMod(modId);
    const [state, setState] = useState<PlayState | null>(null);
    const activeRunRef = useRef<AbortController>(null);
    // No sheet covers the Play button during the hand-over.
    const isHandingOverRef = useRef(false);

    useEffect(() => () => activeRunRef.current?.abort(), []);

    /** Resolves the state in which the run ends, or null if it was cancelled. */
    async function buildFile(target: PlayTarget, signal: AbortSignal): Promise<PlayState | null> {
        const errors = runCheck().filter(isError);
        if (errors.length > 0) return { target, step: 'blocked', errors };

        if (target !== 'share') {
            setState({ target, step: 'preparing' });
            if (!(await services.gameLauncher.isGameInstalled()))
                return { target, step: 'failed', failure: 'gameMissing' };
            await showAdIfAvailable(services, signal);
            if (signal.aborted) return null;
        }

        setState({ target, step: 'building' });
        return { target, step: 'built', filePath: await exportMod(target === 'world' ? 'world' : 'addon') };
    }

    async function runFlow(target: PlayTarget): Promise<void> {
        if (activeRunRef.current || isHandingOverRef.current) return;
        const run = new AbortController();
        activeRunRef.current = run;

        const finalState = await buildFile(target, run.signal).catch((error: unknown): PlayState => {
            if (error instanceof StorageFullError) return { target, step: 'failed', failure: 'storageFull' };
            console.error(`export of mod ${modId} failed`, error);
            return { target, step: 'failed', failure: 'buildFailed' };
        });
        if (run.signal.aborted) return;
        activeRunRef.current = null;
        setState(finalState);
    }

    function handOverFile(target: PlayTarget, filePath: StorePath): void {
        isHandingOverRef.current = true;
        setState({ target, step: 'handingOver' });
        const handOver =
            target === 'share' ? services.fileSharer.shareFile(filePath) : services.gameLauncher.openFile(filePath);
        handOver.then(
            () => finishHandOver(target === 'share' ? null : { target, step: 'sent', filePath }),
            () => finishHandOver({ target, step: 'failed', failure: 'handOverFailed', filePath }),
        );
    }

    function finishHandOver(finalState: PlayState | null): void {
        isHandingOverRef.current = false;
        setState(finalState);
    }

    function closeFlow(): void {
        activeRunRef.current?.abort();
        activeRunRef.current = null;
        setState(null);
    }

    return { state, buildProgress, startFlow: (target) => void runFlow(target), handOverFile, closeFlow };
}
