import { useCallback, useMemo } from 'react';

import { OrbitPreview } from '@/components/scene/OrbitPreview';
import { QuadMesh } from '@/components/scene/QuadMesh';
import { RadialGlow } from '@/components/ui/RadialGlow';
import { accentColors } from '@/components/ui/theme';
import { createDefaultItemBitmap } from '@/core/mod/item/itemTextures';
import { listExtrudedQuads } from '@/core/model/listExtrudedQuads';
import type { ViewAngles } from '@/core/model/presentation';
import type { Bounds } from '@/core/model/quads';
import { useTextureOrDefault } from '@/hooks/useTextureOrDefault';

import type { ItemProps } from './useEditItem';

const ITEM_BOUNDS: Bounds = { min: [-8, -0.5, -0.5], max: [8, 16, 0.5] };
const ITEM_VIEW: ViewAngles = { yawDegrees: 22, pitchDegrees: 12 };

export function ItemPreview({ item: { displayName, itemType, spriteId, texture, hasGlint } }: ItemProps) {
    const createDefaultBitmap = useCallback(
        () => createDefaultItemBitmap({ itemType, spriteId }),
        [itemType, spriteId],
    );
    const bitmap = useTextureOrDefault(texture, createDefaultBitmap);
    const quads = useMemo(() => (bitmap ? listExtrudedQuads(bitmap) : []), [bitmap]);

    return (
        <>
            {hasGlint && <RadialGlow color={accentColors.purple} />}
            <OrbitPreview name={displayName} bounds={ITEM_BOUNDS} initialView={ITEM_VIEW}>
                {bitmap && <QuadMesh quads={quads} bitmap={bitmap} hasGlint={hasGlint} />}
            </OrbitPreview>
        </>
    );
}
