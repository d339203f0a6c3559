import { useLocalSearchParams } from 'expo-router';

import { CheckScreen } from '@/components/check/CheckScreen';
import { ModLoader } from '@/components/common/ModLoader';

export default function CheckRoute() {
    const { modId } = useLocalSearchParams<{ modId: string }>();

    return (
        <ModLoader modId={modId}>
            <CheckScreen />
        </ModLoader>
    );
}
