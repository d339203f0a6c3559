import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useOpenMod } from '@/context/OpenModContext';
import { findElement } from '@/core/mod/elementEdits';
import type { ModElement } from '@/core/mod/elementSchema';

import { ModLoader } from './ModLoader';

type ElementLoaderProps = {
    modId: string;
    elementId: string;
    children: (element: ModElement) => ReactNode;
};

export function ElementLoader({ modId, ...lookupProps }: ElementLoaderProps) {
    return (
        <ModLoader modId={modId}>
            <ElementLookup {...lookupProps} />
        </ModLoader>
    );
}

function ElementLookup({ elementId, children }: Omit<ElementLoaderProps, 'modId'>) {
    const element = findElement(useOpenMod(), elementId);
    return element ? children(element) : <NotFoundScreen />;
}
