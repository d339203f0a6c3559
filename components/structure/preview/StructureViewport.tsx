import { useEffect, useMemo } from 'react';
import { DoubleSide, NearestMipmapLinearFilter } from 'three';

import { createQuadGeometry } from '@/components/scene/createQuadGeometry';
import { OrbitPreview } from '@/components/scene/OrbitPreview';
import { useBitmapTexture } from '@/components/scene/useBitmapTexture';
import type { Structure } from '@/core/mod/structure/structureSchema';
import type { ViewAngles } from '@/core/model/presentation';
import { calculateBounds, type Bounds, type Quad } from '@/core/model/quads';
import { buildBlockVolume } from '@/core/structure/blocks/buildBlockVolume';
import { getBlockAtlas } from '@/core/structure/mesh/blockAtlas';
import { listVolumeQuads } from '@/core/structure/mesh/listVolumeQuads';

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
    const atlas = getBlockAtlas(theme);
    const { width, height } = atlas;
    const texture = useBitmapTexture(atlas);
    const volume = useMemo(() => buildBlockVolume({ roofStyle, floors }), [roofStyle, floors]);
    const quads = useMemo(() => listVolumeQuads(volume, cutFloorIndex), [volume, cutFloorIndex]);
    const geometry = useMemo(() => createQuadGeometry(quads, width, height), [quads, width, height]);
    const bounds = useMemo(() => calculateFrameBounds(quads), [quads]);

    useEffect(() => () => geometry.dispose(), [geometry]);

    return (
        <OrbitPreview
            name={displayName}
            bounds={bounds}
            initialView={cutFloorIndex === undefined ? EXTERIOR_VIEW : CUT_AWAY_VIEW}
        >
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
        </OrbitPreview>
    );
}

function calculateFrameBounds(quads: Quad[]): Bounds {
    const { min, max } = calculateBounds(quads.flatMap(({ corners }) => corners));
    return {
        min: [min[0] - FRAME_PADDING_PX, min[1], min[2] - FRAME_PADDING_PX],
        max: [max[0] + FRAME_PADDING_PX, max[1], max[2] + FRAME_PADDING_PX],
    };
}
