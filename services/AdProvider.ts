type RewardedVideo = {
    /** Resolves when the ad closes, and rejects if it fails while showing. */
    show: () => Promise<void>;
};

export type AdProvider = {
    /** Resolves null if no ad is available. */
    loadRewardedVideo: () => Promise<RewardedVideo | null>;
};
