import { useLocalSearchParams } from 'expo-router';

import { ModLoader } from '@/components/common/ModLoader';
import { ModEditor } from '@/components/mods/ModEditor';

export default function ModRoute() {
    const { modId, field } = useLocalSearchParams<{ modId: string; field?: string }>();

    return (
        <ModLoader modId={modId}>
            <ModEditor highlightedField={field} />
        </ModLoader>
    );
}
