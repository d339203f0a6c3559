import { useFrame } from '@react-three/fiber/native';
import { useEffect, useMemo, useRef } from 'react';
import { DoubleSide, RepeatWrapping, type LineSegments, type Texture } from 'three';

import { createBitmapTexture } from '@/components/scene/useBitmapTexture';
import { colors } from '@/components/ui/theme';
import type { Rect } from '@/core/paint/bitmap';
import { parseHexColor } from '@/core/paint/color';
import type { PaintDocument } from '@/core/paint/editor/PaintDocument';

import type { FlatCamera } from './FlatCamera';
import { createGridGeometry, createOutlineGeometry, createRectGeometry } from './flatGeometry';
import { usePaintState, type PaintDocumentProps } from '../usePaintState';

type FlatSceneProps = PaintDocumentProps & { texture: Texture; flatCamera: FlatCamera };

const MIN_GRID_POINTS_PER_TEXEL = 5;
// The layers share one plane and are drawn by `renderOrder`. The camera's downward y axis reverses the winding.
const LAYER_MATERIAL = { transparent: true, depthTest: false, side: DoubleSide, forceSinglePass: true };

export function FlatScene({ paintDocument, texture, flatCamera }: FlatSceneProps) {
    const isMirrored = usePaintState(paintDocument, (state) => state.settings.isMirrored);
    const gridRef = useRef<LineSegments>(null);
    const resources = useMemo(() => createResources(paintDocument, flatCamera.frame), [paintDocument, flatCamera]);
    const hasModel = paintDocument.model !== null;

    useEffect(() => () => Object.values(resources).forEach((resource) => resource.dispose()), [resources]);

    useFrame(() => {
        if (gridRef.current) gridRef.current.visible = flatCamera.getPointsPerTexel() >= MIN_GRID_POINTS_PER_TEXEL;
    });

    return (
        <>
            <mesh geometry={resources.backdrop} renderOrder={0}>
                <meshBasicMaterial {...LAYER_MATERIAL} map={resources.checkerboard} opacity={0.25} />
            </mesh>
            <mesh geometry={resources.faces} renderOrder={1}>
                <meshBasicMaterial {...LAYER_MATERIAL} map={resources.checkerboard} />
            </mesh>
            <mesh geometry={resources.faces} renderOrder={2}>
                <meshBasicMaterial {...LAYER_MATERIAL} map={texture} />
            </mesh>
            <lineSegments ref={gridRef} geometry={resources.grid} renderOrder={3}>
                <lineBasicMaterial {...LAYER_MATERIAL} color={colors.background} opacity={0.3} />
            </lineSegments>
            <lineSegments geometry={resources.outlines} renderOrder={4} visible={hasModel}>
                <lineBasicMaterial {...LAYER_MATERIAL} color={colors.text} opacity={0.7} />
            </lineSegments>
            <lineSegments geometry={resources.mirrorAxis} renderOrder={4} visible={isMirrored && !hasModel}>
                <lineBasicMaterial {...LAYER_MATERIAL} color={colors.link} />
            </lineSegments>
        </>
    );
}

function createResources({ regions, liveBitmap: { width, height } }: PaintDocument, frame: Rect) {
    const rects = regions.map(({ rect }) => rect);
    return {
        checkerboard: createCheckerboard(width, height),
        backdrop: createRectGeometry([frame], width, height),
        faces: createRectGeometry(rects, width, height),
        grid: createGridGeometry(rects),
        outlines: createOutlineGeometry(rects),
        mirrorAxis: createOutlineGeometry([{ x: width / 2, y: 0, width: 0, height }]),
    };
}

function createCheckerboard(width: number, height: number): Texture {
    const [darkColor, lightColor] = [colors.control, colors.border].map(parseHexColor);
    const pixels = Uint32Array.of(darkColor, lightColor, lightColor, darkColor);
    const texture = createBitmapTexture({ width: 2, height: 2, pixels });
    texture.wrapS = RepeatWrapping;
    texture.wrapT = RepeatWrapping;
    texture.repeat.set(width / 2, height / 2);
    return texture;
}
