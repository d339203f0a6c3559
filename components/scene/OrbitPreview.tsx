import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useMemo, type PropsWithChildren } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { ViewAngles } from '@/core/model/presentation';
import type { Bounds } from '@/core/model/quads';
import { useTranslate } from '@/hooks/useTranslate';

import { createOrbitGesture } from './createOrbitGesture';
import { ModelStage } from './ModelStage';
import { SceneViewport } from './SceneViewport';
import { useOrbitCamera } from './useOrbitCamera';
import { ViewportControls } from './ViewportControls';

type OrbitPreviewProps = PropsWithChildren<{ name: string; bounds: Bounds; initialView?: ViewAngles }>;

/** Shows static meshes that the user can turn and zoom. */
export function OrbitPreview({ name, bounds, initialView, children }: OrbitPreviewProps) {
    const translate = useTranslate();
    const orbitCamera = useOrbitCamera(bounds, initialView);
    const gesture = useMemo(() => createOrbitGesture(orbitCamera), [orbitCamera]);

    return (
        <>
            <SceneViewport
                label={translate('viewport.label', { name })}
                cameraController={orbitCamera}
                gesture={gesture}
            >
                <ModelStage bounds={bounds}>{children}</ModelStage>
            </SceneViewport>
            <ViewportControls side="left">
                <IconButton
                    label={translate('viewport.resetView')}
                    icon={Rotate3d}
                    variant="overlay"
                    onPress={() => orbitCamera.resetView()}
                />
            </ViewportControls>
        </>
    );
}
