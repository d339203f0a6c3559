import { delay } from 'es-toolkit';

import type { AdProvider } from '@/services/AdProvider';

export const FAKE_AD_MODES = ['instant', 'slow', 'none', 'failing'] as const;

const SLOW_LOAD_DURATION_MS = 6000;

export function createFakeAdProvider(mode: (typeof FAKE_AD_MODES)[number], showAd: () => Promise<void>): AdProvider {
    return {
        async loadRewardedVideo() {
            switch (mode) {
                case 'instant':
                    return { show: showAd };
                case 'slow':
                    await delay(SLOW_LOAD_DURATION_MS);
                    return { show: showAd };
                case 'none':
                    return null;
                case 'failing':
                    return { show: () => Promise.reject(new Error('the fake ad is set to fail while showing')) };
            }
        },
    };
}
