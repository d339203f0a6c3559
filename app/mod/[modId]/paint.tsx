import { Stack, useLocalSearchParams } from 'expo-router';

import { ModLoader } from '@/components/common/ModLoader';
import { PaintLoader } from '@/components/paint/PaintLoader';

export default function PaintRoute() {
    const { modId, elementId, field } = useLocalSearchParams<{ modId: string; elementId?: string; field?: string }>();

    return (
        <>
            {/* On iOS, a stroke from the left edge would otherwise start the back swipe. */}
            <Stack.Screen options={{ gestureEnabled: false }} />
            <ModLoader modId={modId}>
                <PaintLoader key={[modId, elementId, field].join()} elementId={elementId} field={field} />
            </ModLoader>
        </>
    );
}
