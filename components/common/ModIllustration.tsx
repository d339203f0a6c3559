import { Illustration } from '@/components/ui/Illustration';
import { useOpenMod } from '@/context/OpenModContext';

import { ElementImage } from './ElementImage';

export function ModIllustration({ size }: { size: number }) {
    const firstElement = useOpenMod().elements.at(0);
    return (
        <Illustration tone="success">
            {firstElement && <ElementImage element={firstElement} size={size} />}
        </Illustration>
    );
}
