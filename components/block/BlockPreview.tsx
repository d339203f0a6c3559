import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoxModelMesh } from '@/components/scene/BoxModelMesh';
import { OrbitPreview } from '@/components/scene/OrbitPreview';
import { useBitmapTexture } from '@/components/scene/useBitmapTexture';
import { RadialGlow } from '@/components/ui/RadialGlow';
import { colors } from '@/components/ui/theme';
import { LIGHT_LEVEL_RANGE } from '@/core/mod/block/blockSchema';
import { buildCubeTexture, CUBE_MODEL, CUBE_VIEW, type CubeTextures } from '@/core/model/cubeModel';
import type { Bounds } from '@/core/model/quads';

import type { BlockProps } from './useEditBlock';
import { useFaceBitmap } from './useFaceBitmap';

// Wider than the cube, whose nearest corner perspective would otherwise push out of the view.
const CUBE_BOUNDS: Bounds = { min: [-12, 0, -12], max: [12, 16, 12] };

export function BlockPreview({ block }: BlockProps) {
    const top = useFaceBitmap(block, 'top');
    const side = useFaceBitmap(block, 'side');
    const bottom = useFaceBitmap(block, 'bottom');

    return (
        <>
            <View style={[StyleSheet.absoluteFill, { opacity: block.lightLevel / LIGHT_LEVEL_RANGE.max }]}>
                <RadialGlow color={colors.warning} />
            </View>
            <OrbitPreview name={block.displayName} bounds={CUBE_BOUNDS} initialView={CUBE_VIEW}>
                {top && side && bottom && <CubeMesh top={top} side={side} bottom={bottom} />}
            </OrbitPreview>
        </>
    );
}

function CubeMesh({ top, side, bottom }: CubeTextures) {
    const bitmap = useMemo(() => buildCubeTexture({ top, side, bottom }), [top, side, bottom]);
    const texture = useBitmapTexture(bitmap);
    return <BoxModelMesh isTranslucent model={CUBE_MODEL} texture={texture} />;
}
