import { useMemo, useState } from 'react';

import type { OrbitCamera } from '@/components/scene/OrbitCamera';
import { useOrbitCamera } from '@/components/scene/useOrbitCamera';
import type { Model, Part } from '@/core/model/modelSchema';
import { calculateBounds, listPosedQuads, type Bounds } from '@/core/model/quads';

export type ModelView = {
    /** The bounds of the parts that are shown. The camera frames them. */
    bounds: Bounds;
    orbitCamera: OrbitCamera;
    hiddenPartIds: string[];
    setHiddenPartIds: (hiddenPartIds: string[]) => void;
};

const QUADS_PER_PART = 6;
// Leaves background to drag on, and room for the near corner of a small box.
const FRAME_PADDING_PX = 1;

/** The state of the 3D view, which its owner keeps while the flat view is shown. */
export function useModelView(model: Model | null): ModelView {
    const [hiddenPartIds, setHiddenPartIds] = useState<string[]>([]);
    const bounds = useMemo(() => calculateShownBounds(model?.parts ?? [], hiddenPartIds), [model, hiddenPartIds]);
    const orbitCamera = useOrbitCamera(useMemo(() => padBounds(bounds, FRAME_PADDING_PX), [bounds]));
    return { bounds, orbitCamera, hiddenPartIds, setHiddenPartIds };
}

function padBounds({ min, max }: Bounds, padding: number): Bounds {
    return {
        min: [min[0] - padding, min[1] - padding, min[2] - padding],
        max: [max[0] + padding, max[1] + padding, max[2] + padding],
    };
}

/** Poses every part first, because a hidden parent still rotates its children. */
function calculateShownBounds(parts: Part[], hiddenPartIds: string[]): Bounds {
    const shownQuads = listPosedQuads(parts).filter(
        (_, index) => !hiddenPartIds.includes(parts[Math.floor(index / QUADS_PER_PART)].id),
    );
    return calculateBounds(shownQuads.flatMap(({ corners }) => corners));
}
