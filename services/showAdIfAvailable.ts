import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import type { Services } from './Services';

const AD_LOAD_TIMEOUT_MS = 5000;

/** Shows an ad if one loads in time. It never rejects, because no ad may keep the user from playing. */
export async function showAdIfAvailable(
    { adProvider, networkMonitor }: Pick<Services, 'adProvider' | 'networkMonitor'>,
    signal: AbortSignal,
): Promise<void> {
    // Reading the network state can itself take seconds on iOS, so it counts towards the timeout.
    const loadVideo = async () => ((await networkMonitor.isOffline()) ? null : adProvider.loadRewardedVideo());

    const [, video] = await attemptAsync(() => withTimeout(loadVideo, AD_LOAD_TIMEOUT_MS));
    if (video && !signal.aborted) await attemptAsync(() => video.show());
}
