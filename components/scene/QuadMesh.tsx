import { useEffect, useMemo } from 'react';
import { DoubleSide } from 'three';

import { accentColors } from '@/components/ui/theme';
import type { Quad } from '@/core/model/quads';
import type { Bitmap } from '@/core/paint/bitmap';

import { createQuadGeometry } from './createQuadGeometry';
import { useBitmapTexture } from './useBitmapTexture';

type QuadMeshProps = {
    quads: Quad[];
    bitmap: Bitmap;
    /** Adds the purple shine of an enchanted item. */
    hasGlint?: boolean;
};

const GLINT_INTENSITY = 0.16;

/** One static mesh whose texels are opaque or holes. */
export function QuadMesh({ quads, bitmap, hasGlint }: QuadMeshProps) {
    const { width, height } = bitmap;
    const texture = useBitmapTexture(bitmap);
    const geometry = useMemo(() => createQuadGeometry(quads, width, height), [quads, width, height]);

    useEffect(() => () => geometry.dispose(), [geometry]);

    return (
        <mesh geometry={geometry}>
            <meshLambertMaterial
                map={texture}
                side={DoubleSide}
                alphaTest={0.5}
                emissive={accentColors.purple}
                emissiveIntensity={hasGlint ? GLINT_INTENSITY : 0}
            />
        </mesh>
    );
}
