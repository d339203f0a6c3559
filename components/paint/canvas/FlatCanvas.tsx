import { memo, useMemo } from 'react';

import { SceneViewport } from '@/components/scene/SceneViewport';
import { containsPoint } from '@/core/paint/bitmap';
import type { Region } from '@/core/paint/editor/regions';
import type { CanvasProjection } from '@/core/paint/editor/TouchController';
import { useTranslate } from '@/hooks/useTranslate';

import { createPaintGesture } from './createPaintGesture';
import type { FlatCamera } from './FlatCamera';
import { FlatControls } from './FlatControls';
import { FlatScene } from './FlatScene';
import { PartLabels } from './PartLabels';
import { useLiveTexture } from './useLiveTexture';
import type { PaintDocumentProps } from '../usePaintState';

type FlatCanvasProps = PaintDocumentProps & { flatCamera: FlatCamera };

export const FlatCanvas = memo(function FlatCanvas({ paintDocument, flatCamera }: FlatCanvasProps) {
    const translate = useTranslate();
    const texture = useLiveTexture(paintDocument, flatCamera);
    const gesture = useMemo(
        () => createPaintGesture(paintDocument, createFlatProjection(flatCamera, paintDocument.regions)),
        [paintDocument, flatCamera],
    );

    return (
        <>
            <SceneViewport label={translate('paint.canvas.flat')} viewportCamera={flatCamera} gesture={gesture}>
                <FlatScene paintDocument={paintDocument} texture={texture} flatCamera={flatCamera} />
            </SceneViewport>
            {paintDocument.model && <PartLabels model={paintDocument.model} flatCamera={flatCamera} />}
            <FlatControls paintDocument={paintDocument} flatCamera={flatCamera} />
        </>
    );
});

function createFlatProjection(camera: FlatCamera, regions: Region[]): CanvasProjection {
    return {
        findTexel(position) {
            const texel = camera.getTexel(position);
            return regions.some(({ rect }) => containsPoint(rect, texel)) ? texel : undefined;
        },
        getPointsPerTexel: () => camera.getPointsPerTexel(),
        dragBackground: (deltaX, deltaY) => camera.panBy(deltaX, deltaY),
        panBy: (deltaX, deltaY) => camera.panBy(deltaX, deltaY),
        zoomAt: (factor, focus) => camera.zoomAt(factor, focus),
    };
}
