import { useLayoutEffect, useState } from 'react';

import type { ViewAngles } from '@/core/model/presentation';
import type { Bounds } from '@/core/model/quads';

import { OrbitCamera } from './OrbitCamera';

/** Returns a camera that keeps `bounds` framed. */
export function useOrbitCamera(bounds: Bounds, initialView?: ViewAngles): OrbitCamera {
    const [orbitCamera] = useState(() => new OrbitCamera(initialView));
    useLayoutEffect(() => orbitCamera.frameBounds(bounds), [orbitCamera, bounds]);
    return orbitCamera;
}
