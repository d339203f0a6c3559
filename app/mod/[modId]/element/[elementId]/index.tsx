import { useLocalSearchParams } from 'expo-router';

import { BlockEditor } from '@/components/block/BlockEditor';
import { ElementLoader } from '@/components/common/ElementLoader';
import { ItemEditor } from '@/components/item/ItemEditor';
import { MechanicEditor } from '@/components/mechanic/MechanicEditor';
import { MobEditor } from '@/components/mob/MobEditor';
import { StructureEditor } from '@/components/structure/StructureEditor';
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
        case 'weapon':
        case 'tool':
        case 'shield':
        case 'armor':
        case 'questItem':
        case 'food':
            return <ItemEditor item={element} />;
        case 'block':
            return <BlockEditor block={element} />;
        case 'mechanic':
            return <MechanicEditor mechanic={element} />;
        case 'structure':
            return <StructureEditor structure={element} />;
    }
}
