import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useEffect, useMemo } from 'react';
import { DoubleSide, NearestMipmapLinearFilter } from 'three';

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
import { calculateBounds, type Bounds, type Quad } from '@/core/model/quads';
import { buildBlockVolume } from '@/core/structure/blocks/buildBlockVolume';
import { getBlockAtlas } from '@/core/structure/mesh/blockAtlas';
import { listVolumeQuads } from '@/core/structure/mesh/listVolumeQuads';
import { useTranslate } from '@/hooks/useTranslate';

type StructureViewportProps = {
    structure: Structure;
    /** The floor to look into. Without it, the whole building is shown. */
    cutFloorIndex?: number;
};

const EXTERIOR_VIEW: ViewAngles = { yawDegrees: 35, pitchDegrees: 22 };
const CUT_AWAY_VIEW: ViewAngles = { yawDegrees: 20, pitchDegrees: 58 };
const FRAME_PADDING_PX = 16;

export function StructureViewport({ structure, cutFloorIndex }: StructureViewportProps) {
    const { displayName, theme, roofStyle, floors } = structure;
    const translate = useTranslate();
    const atlas = getBlockAtlas(theme);
    const { width, height } = atlas;
    const texture = useBitmapTexture(atlas);
    const volume = useMemo(() => buildBlockVolume({ roofStyle, floors }), [roofStyle, floors]);
    const quads = useMemo(() => listVolumeQuads(volume, cutFloorIndex), [volume, cutFloorIndex]);
    const geometry = useMemo(() => createQuadGeometry(quads, width, height), [quads, width, height]);
    const bounds = useMemo(() => calculateFrameBounds(quads), [quads]);
    const orbitCamera = useOrbitCamera(bounds, cutFloorIndex === undefined ? EXTERIOR_VIEW : CUT_AWAY_VIEW);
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
                        {/* A texel is smaller than a pixel here, and would flicker without mipmaps. */}
                        <meshLambertMaterial
                            map={texture}
                            map-generateMipmaps
                            map-minFilter={NearestMipmapLinearFilter}
                            key={theme}
                            side={DoubleSide}
                            alphaTest={0.5}
                        />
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

function calculateFrameBounds(quads: Quad[]): Bounds {
    const { min, max } = calculateBounds(quads.flatMap(({ corners }) => corners));
    return {
        min: [min[0] - FRAME_PADDING_PX, min[1], min[2] - FRAME_PADDING_PX],
        max: [max[0] + FRAME_PADDING_PX, max[1], max[2] + FRAME_PADDING_PX],
    };
}
