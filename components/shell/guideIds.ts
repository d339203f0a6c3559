export const GUIDE_IDS = [
    'firstMod',
    'newWorld',
    'activate',
    'findElements',
    'update',
    'share',
    'backup',
    'troubleshoot',
] as const;

export type GuideId = (typeof GUIDE_IDS)[number];
