import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { createOrbitGesture } from '@/components/scene/createOrbitGesture';
import type { OrbitCamera } from '@/components/scene/OrbitCamera';
import { playSelectionHaptic } from '@/components/ui/haptics';
import type { Body } from '@/core/mod/creature/body';
import type { Part, Vector3 } from '@/core/model/modelSchema';
import { createPickBoxes, pickTexel, type TexelHit } from '@/core/model/pickTexel';
import { getPixel } from '@/core/paint/bitmap';
import { getAlpha } from '@/core/paint/color';

import type { MoveGizmo } from './MoveGizmo';

type BuilderGestureOptions = {
    orbitCamera: OrbitCamera;
    body: Body;
    gizmo: MoveGizmo;
    onSelect: (partId: string) => void;
    onMove: (offset: Vector3) => void;
};

const TAP_SLOP_POINTS = 8;

/** A tap selects. A drag moves the selected part if it starts on it or on a handle, and otherwise the camera. */
export function createBuilderGesture({
    orbitCamera,
    body,
    gizmo,
    onSelect,
    onMove,
}: BuilderGestureOptions): ComposedGesture {
    function pickPart(x: number, y: number): Part | undefined {
        const { origin, direction } = orbitCamera.createModelRay(x, y);
        const ray = { origin: origin.toArray(), direction: direction.toArray() };
        const isVisible = (hit: TexelHit) => getAlpha(getPixel(body.skin, hit)) > 0;
        return pickTexel(createPickBoxes(body.model.parts), ray, isVisible)?.part;
    }

    const tapGesture = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(TAP_SLOP_POINTS)
        .onStart(({ x, y }) => {
            const part = pickPart(x, y);
            if (!part) return;
            playSelectionHaptic();
            onSelect(part.id);
        });

    const dragGesture = Gesture.Pan()
        .runOnJS(true)
        .minDistance(TAP_SLOP_POINTS)
        .maxPointers(1)
        .onBegin(({ x, y }) => {
            gizmo.startHandleDrag(x, y);
            // A root carries the whole creature, so a drag on it is meant to turn the view.
            const canDragBox = !gizmo.isDragging && gizmo.part.parentId !== null;
            if (canDragBox && pickPart(x, y) === gizmo.part) gizmo.startPlaneDrag(x, y);
        })
        .onUpdate(({ x, y }) => {
            if (!gizmo.updateDrag(x, y)) return;
            playSelectionHaptic();
            orbitCamera.requestRender();
        })
        .onFinalize((_, isCompleted) => {
            const offset = gizmo.finishDrag();
            if (offset && isCompleted) onMove(offset);
            orbitCamera.requestRender();
        });

    return Gesture.Simultaneous(
        tapGesture,
        dragGesture,
        createOrbitGesture(orbitCamera, () => !gizmo.isDragging),
    );
}
