import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, useMemo, useState } from 'react';

import { BoxModelMesh } from '@/components/scene/BoxModelMesh';
import { ModelStage } from '@/components/scene/ModelStage';
import type { OrbitCamera } from '@/components/scene/OrbitCamera';
import { ResetViewButton } from '@/components/scene/ResetViewButton';
import { SceneViewport } from '@/components/scene/SceneViewport';
import { ViewportControls } from '@/components/scene/ViewportControls';
import { IconButton } from '@/components/ui/IconButton';
import { RadialGlow } from '@/components/ui/RadialGlow';
import { colors } from '@/components/ui/theme';
import type { Model } from '@/core/model/modelSchema';
import { createPickBoxes, type PickBox } from '@/core/model/pickTexel';
import type { PaintDocument } from '@/core/paint/editor/PaintDocument';
import { pickPaintTexel } from '@/core/paint/editor/pickPaintTexel';
import type { CanvasProjection } from '@/core/paint/editor/TouchController';
import { useTranslate } from '@/hooks/useTranslate';

import { createPaintGesture } from './createPaintGesture';
import { useLiveTexture } from './useLiveTexture';
import type { ModelView } from './useModelView';
import { PartsSheet } from '../sheets/PartsSheet';
import type { PaintDocumentProps } from '../usePaintState';

type ModelCanvasProps = PaintDocumentProps & ModelView & { model: Model };

export const ModelCanvas = memo(function ModelCanvas({
    paintDocument,
    model,
    bounds,
    orbitCamera,
    hiddenPartIds,
    setHiddenPartIds,
}: ModelCanvasProps) {
    const translate = useTranslate();
    const texture = useLiveTexture(paintDocument, orbitCamera);
    const [isPartsSheetOpen, setIsPartsSheetOpen] = useState(false);
    const hasHiddenParts = hiddenPartIds.length > 0;

    const gesture = useMemo(() => {
        const boxes = createPickBoxes(model.parts).filter(({ part }) => !hiddenPartIds.includes(part.id));
        return createPaintGesture(paintDocument, createModelProjection(paintDocument, orbitCamera, boxes));
    }, [paintDocument, model, orbitCamera, hiddenPartIds]);

    return (
        <>
            <RadialGlow color={colors.cardGlow} />
            <SceneViewport label={translate('paint.canvas.model')} viewportCamera={orbitCamera} gesture={gesture}>
                <ModelStage bounds={bounds}>
                    <BoxModelMesh
                        model={model}
                        texture={texture}
                        hiddenPartIds={hiddenPartIds}
                        showsTransparentTexels
                    />
                </ModelStage>
            </SceneViewport>
            <ViewportControls side="right">
                <IconButton
                    label={translate('paint.parts.title')}
                    icon={hasHiddenParts ? EyeOff : Eye}
                    variant={hasHiddenParts ? 'primary' : 'raised'}
                    onPress={() => setIsPartsSheetOpen(true)}
                />
                <ResetViewButton variant="raised" onPress={() => orbitCamera.resetView()} />
            </ViewportControls>
            {isPartsSheetOpen && (
                <PartsSheet
                    model={model}
                    bitmap={paintDocument.getState().bitmap}
                    hiddenPartIds={hiddenPartIds}
                    onChange={setHiddenPartIds}
                    onClose={() => setIsPartsSheetOpen(false)}
                />
            )}
        </>
    );
});

function createModelProjection(paintDocument: PaintDocument, camera: OrbitCamera, boxes: PickBox[]): CanvasProjection {
    return {
        findTexel({ x, y }) {
            const { origin, direction } = camera.createModelRay(x, y);
            const ray = { origin: origin.toArray(), direction: direction.toArray() };
            return pickPaintTexel(boxes, ray, paintDocument.getState().bitmap);
        },
        getPointsPerTexel: () => camera.getPointsPerUnit(),
        dragBackground: (deltaX, deltaY) => camera.orbitBy(deltaX, deltaY),
        panBy: (deltaX, deltaY) => camera.panBy(deltaX, deltaY),
        zoomAt: (factor, focus) => camera.zoomAt(factor, focus),
    };
}
