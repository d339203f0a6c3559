import { Stack, useLocalSearchParams } from 'expo-router';

import { ElementLoader } from '@/components/common/ElementLoader';
import { CreatureBuilder } from '@/components/creature/CreatureBuilder';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { isMob } from '@/core/mod/mob/isMob';

export default function BodyRoute() {
    const { modId, elementId } = useLocalSearchParams<{ modId: string; elementId: string }>();

    return (
        <>
            {/* On iOS, a drag from the left edge would otherwise close the builder and discard its undo history. */}
            <Stack.Screen options={{ gestureEnabled: false }} />
            <ElementLoader modId={modId} elementId={elementId}>
                {(element) => (isMob(element) ? <CreatureBuilder mob={element} /> : <NotFoundScreen />)}
            </ElementLoader>
        </>
    );
}
