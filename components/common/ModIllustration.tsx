import { Illustration } from '@/components/ui/Illustration';
import { useOpenMod } from '@/context/OpenModContext';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

import { ElementImage } from './ElementImage';

const SHORT_WINDOW_SIZE = 72;

export function ModIllustration({ size }: { size: number }) {
    const firstElement = useOpenMod().elements.at(0);
    const { isShort } = useWindowSizeClass();
    return (
        <Illustration tone="success">
            {firstElement && <ElementImage element={firstElement} size={isShort ? SHORT_WINDOW_SIZE : size} />}
        </Illustration>
    );
}
