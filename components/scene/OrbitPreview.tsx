import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import type { ViewAngles } from '@/core/model/presentation';
import type { Bounds } from '@/core/model/quads';
import { useTranslate } from '@/hooks/useTranslate';

import { createOrbitGesture } from './createOrbitGesture';
import { ModelStage } from './ModelStage';
import { ResetViewButton } from './ResetViewButton';
import { SceneViewport } from './SceneViewport';
import { useOrbitCamera } from './useOrbitCamera';
import { ViewportControls } from './ViewportControls';

type OrbitPreviewProps = PropsWithChildren<{
    name: string;
    /** The camera frames these bounds. */
    bounds: Bounds;
    groundBounds?: Bounds;
    initialView?: ViewAngles;
    isAnimating?: boolean;
    /** Buttons above the one that resets the view. */
    controls?: ReactNode;
}>;

/** Shows meshes that the user can turn and zoom. */
export function OrbitPreview({
    name,
    bounds,
    groundBounds = bounds,
    initialView,
    isAnimating,
    controls,
    children,
}: OrbitPreviewProps) {
    const translate = useTranslate();
    const orbitCamera = useOrbitCamera(bounds, initialView);
    const gesture = useMemo(() => createOrbitGesture(orbitCamera), [orbitCamera]);

    return (
        <>
            <SceneViewport
                label={translate('viewport.label', { name })}
                viewportCamera={orbitCamera}
                gesture={gesture}
                isAnimating={isAnimating}
            >
                <ModelStage bounds={groundBounds}>{children}</ModelStage>
            </SceneViewport>
            <ViewportControls side="left">
                {controls}
                <ResetViewButton onPress={() => orbitCamera.resetView()} />
            </ViewportControls>
        </>
    );
}
