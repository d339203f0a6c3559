import { useLocalSearchParams } from 'expo-router';

import { GUIDES } from '@/components/guides/content/guides';
import { GuideScreen } from '@/components/guides/GuideScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';

export default function GuideRoute() {
    const { guideId } = useLocalSearchParams<{ guideId: string }>();
    const guide = GUIDES.find(({ id }) => id === guideId);

    return guide ? <GuideScreen key={guide.id} guide={guide} /> : <NotFoundScreen />;
}
