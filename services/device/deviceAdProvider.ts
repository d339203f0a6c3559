import type { AdProvider } from '@/services/AdProvider';

/** The app contains no ad SDK, so no ad is ever available. docs/release.md describes how to add one. */
export const deviceAdProvider: AdProvider = {
    loadRewardedVideo: () => Promise.resolve(null),
};
