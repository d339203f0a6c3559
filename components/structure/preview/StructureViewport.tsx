import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useEffect, useMemo } from 'react';
import { DoubleSide } from 'three';

import { createOrbitGesture } from '@/components/scene/createOrbitGesture';
import { createQuadGeometry } from '@/components/scene/createQuadGeometry';
import { ModelStage } from '@/components/scene/ModelStage';
import { SceneViewport } from '@/components/scene/SceneViewport';
import { useBitmapTexture } from '@/components/scene/useBitmapTexture';
import { useOrbitCamera } from '@/components/scene/useOrbitCamera';
import { ViewportControls } from '@/components/scene/ViewportControls';
import { IconButton } from '@/components/ui/IconButton';
import type { Structure } from '@/core/mod/structure/structureSchema';
import type { ViewAngles } from '@/core/model/presentation';
import { calculateBounds } from '@/core/model/quads';
import { buildBlockVolume } from '@/core/structure/blocks/buildBlockVolume';
import { getBlockAtlas } from '@/core/structure/mesh/blockAtlas';
import { listVolumeQuads } from '@/core/structure/mesh/listVolumeQuads';
import { useTranslate } from '@/hooks/useTranslate';

type StructureViewportProps = {
    structure: Structure;
    /** The floor to look into. Without it, the whole building is shown. */
    cutFloorIndex?: number;
};

const INITIAL_VIEW: ViewAngles = { yawDegrees: 30, pitchDegrees: 38 };

export function StructureViewport({ structure, cutFloorIndex }: StructureViewportProps) {
    const { displayName, theme, roofStyle, floors } = structure;
    const translate = useTranslate();
    const atlas = getBlockAtlas(theme);
    const { width, height } = atlas;
    const texture = useBitmapTexture(atlas);
    const volume = useMemo(() => buildBlockVolume({ roofStyle, floors }), [roofStyle, floors]);
    const quads = useMemo(() => listVolumeQuads(volume, cutFloorIndex), [volume, cutFloorIndex]);
    const geometry = useMemo(() => createQuadGeometry(quads, width, height), [quads, width, height]);
    const bounds = useMemo(() => calculateBounds(quads.flatMap(({ corners }) => corners)), [quads]);
    const orbitCamera = useOrbitCamera(bounds, INITIAL_VIEW);
    const gesture = useMemo(() => createOrbitGesture(orbitCamera), [orbitCamera]);

    useEffect(() => () => geometry.dispose(), [geometry]);

    return (
        <>
            <SceneViewport
                label={translate('viewport.label', { name: displayName })}
                cameraController={orbitCamera}
                gesture={gesture}
            >
                <ModelStage bounds={bounds}>
                    <mesh geometry={geometry}>
                        <meshLambertMaterial map={texture} side={DoubleSide} alphaTest={0.5} />
                    </mesh>
                </ModelStage>
            </SceneViewport>
            <ViewportControls side="right">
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
