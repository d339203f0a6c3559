import type { ModElement } from '@/core/mod/elementSchema';
import { getElementCategory } from '@/core/thumbnail/elementCategory';

import { CategoryGradient } from './CategoryGradient';
import { ElementImage } from './ElementImage';

type ElementThumbnailProps = { element: ModElement; size: number };

export function ElementThumbnail({ element, size }: ElementThumbnailProps) {
    return (
        <CategoryGradient category={getElementCategory(element)} style={{ width: size, height: size }}>
            <ElementImage element={element} size={size * 0.82} />
        </CategoryGradient>
    );
}
