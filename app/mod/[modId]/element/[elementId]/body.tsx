import { Stack, useLocalSearchParams } from 'expo-router';

import { ElementLoader } from '@/components/common/ElementLoader';
import { CreatureBuilder } from '@/components/creature/CreatureBuilder';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';

export default function BodyRoute() {
    const { modId, elementId } = useLocalSearchParams<{ modId: string; elementId: string }>();

    return (
        <>
            {/* On iOS, a drag from the left edge would otherwise close the builder and discard its undo history. */}
            <Stack.Screen options={{ gestureEnabled: false }} />
            <ElementLoader modId={modId} elementId={elementId}>
                {(element) => (element.kind === 'creature' ? <CreatureBuilder mob={element} /> : <NotFoundScreen />)}
            </ElementLoader>
        </>
    );
}
