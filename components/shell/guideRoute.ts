import type { Href } from 'expo-router';

export type GuideId =
    'firstMod' | 'newWorld' | 'activate' | 'findElements' | 'update' | 'share' | 'backup' | 'troubleshoot';

export function getGuideRoute(guideId: GuideId): Href {
    return { pathname: '/guide/[guideId]', params: { guideId } };
}
