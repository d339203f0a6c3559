import { useEffect } from 'react';
import type { Texture } from 'three';

import { useBitmapTexture } from '@/components/scene/useBitmapTexture';
import type { ViewportCamera } from '@/components/scene/ViewportCamera';
import type { PaintDocument } from '@/core/paint/editor/PaintDocument';

/** Returns a GL texture that follows the stroke in progress without a React render. */
export function useLiveTexture(paintDocument: PaintDocument, camera: ViewportCamera): Texture {
    const texture = useBitmapTexture(paintDocument.liveBitmap);
    useEffect(
        () => paintDocument.addListener('pixels', () => redrawTexture(texture, camera)),
        [paintDocument, texture, camera],
    );
    return texture;
}

function redrawTexture(texture: Texture, camera: ViewportCamera): void {
    texture.needsUpdate = true;
    camera.requestRender();
}
