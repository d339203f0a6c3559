import { useLocalSearchParams } from 'expo-router';

import { ElementLoader } from '@/components/common/ElementLoader';
import { CreatureBuilder } from '@/components/creature/CreatureBuilder';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';

export default function BodyRoute() {
    const { modId, elementId } = useLocalSearchParams<{ modId: string; elementId: string }>();

    return (
        <ElementLoader modId={modId} elementId={elementId}>
            {(element) => (element.kind === 'creature' ? <CreatureBuilder mob={element} /> : <NotFoundScreen />)}
        </ElementLoader>
    );
}
