import { useLocalSearchParams } from 'expo-router';

import { ElementLoader } from '@/components/common/ElementLoader';
import { MobEditor } from '@/components/mob/MobEditor';
import type { ModElement } from '@/core/mod/elementSchema';

export default function ElementRoute() {
    const { modId, elementId } = useLocalSearchParams<{ modId: string; elementId: string }>();

    return (
        <ElementLoader modId={modId} elementId={elementId}>
            {renderEditor}
        </ElementLoader>
    );
}

function renderEditor(element: ModElement) {
    switch (element.kind) {
        case 'mob':
        case 'creature':
            return <MobEditor mob={element} />;
    }
}
