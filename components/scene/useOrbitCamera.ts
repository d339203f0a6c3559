import { useLayoutEffect, useState } from 'react';

import { THREE_QUARTER_VIEW } from '@/core/model/presentation';
import type { Bounds } from '@/core/model/quads';

import { OrbitCamera } from './OrbitCamera';

/** Returns a camera that keeps `bounds` framed. */
export function useOrbitCamera(bounds: Bounds, initialView = THREE_QUARTER_VIEW): OrbitCamera {
    const [orbitCamera] = useState(() => new OrbitCamera());
    useLayoutEffect(() => orbitCamera.setInitialView(initialView), [orbitCamera, initialView]);
    useLayoutEffect(() => orbitCamera.frameBounds(bounds), [orbitCamera, bounds]);
    return orbitCamera;
}
