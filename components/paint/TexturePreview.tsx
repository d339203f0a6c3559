import { useMemo } from 'react';

import { BitmapImage } from '@/components/ui/BitmapImage';
import type { Model } from '@/core/model/modelSchema';
import { renderModel } from '@/core/model/renderModel';
import type { Bitmap } from '@/core/paint/bitmap';

type TexturePreviewProps = { bitmap: Bitmap; model: Model | null; size: number };

const PIXELS_PER_POINT = 2;

/** Shows a texture on its model, or flat if it has none. */
export function TexturePreview({ bitmap, model, size }: TexturePreviewProps) {
    const image = useMemo(
        () => (model ? renderModel(model.parts, bitmap, size * PIXELS_PER_POINT) : bitmap),
        [bitmap, model, size],
    );
    return <BitmapImage bitmap={image} size={size} />;
}
