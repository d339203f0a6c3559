import { useEffect, useMemo } from 'react';

import { AnimatedMobMesh } from '@/components/mob/AnimatedMobMesh';
import { BoxModelMesh } from '@/components/scene/BoxModelMesh';
import { createOrbitGesture } from '@/components/scene/createOrbitGesture';
import { ModelStage } from '@/components/scene/ModelStage';
import { ResetViewButton } from '@/components/scene/ResetViewButton';
import { SceneViewport } from '@/components/scene/SceneViewport';
import { useBitmapTexture } from '@/components/scene/useBitmapTexture';
import { useOrbitCamera } from '@/components/scene/useOrbitCamera';
import { ViewportControls } from '@/components/scene/ViewportControls';
import { RadialGlow } from '@/components/ui/RadialGlow';
import { colors } from '@/components/ui/theme';
import type { Body } from '@/core/mod/creature/body';
import type { Mob } from '@/core/mod/mob/mobSchema';
import type { Part, Vector3 } from '@/core/model/modelSchema';
import { calculateModelBounds } from '@/core/model/quads';
import { useTranslate } from '@/hooks/useTranslate';

import { calculateFrameBounds } from './calculateFrameBounds';
import { createBuilderGesture } from './createBuilderGesture';
import { MoveGizmo } from './MoveGizmo';
import { MoveGizmoMesh } from './MoveGizmoMesh';
import { SelectionOutline } from './SelectionOutline';

type BuilderSceneProps = {
    mob: Mob;
    body: Body;
    selectedPart: Part;
    isWalking: boolean;
    onSelect: (partId: string) => void;
    onMove: (offset: Vector3) => void;
};

export function BuilderScene({ mob, body, selectedPart, isWalking, onSelect, onMove }: BuilderSceneProps) {
    const translate = useTranslate();
    const { parts } = body.model;
    const bounds = useMemo(() => calculateModelBounds(parts), [parts]);
    const orbitCamera = useOrbitCamera(useMemo(() => calculateFrameBounds(parts), [parts]));
    const gizmo = useMemo(
        () => (isWalking ? null : new MoveGizmo(orbitCamera, parts, selectedPart)),
        [orbitCamera, parts, selectedPart, isWalking],
    );

    useEffect(() => orbitCamera.requestRender(), [orbitCamera, gizmo]);

    return (
        <>
            <RadialGlow color={colors.primaryGlow} />
            <SceneViewport
                label={translate('creature.viewport', { name: mob.displayName })}
                viewportCamera={orbitCamera}
                gesture={
                    gizmo
                        ? createBuilderGesture({ orbitCamera, body, gizmo, onSelect, onMove })
                        : createOrbitGesture(orbitCamera)
                }
                isAnimating={isWalking}
            >
                <ModelStage bounds={bounds}>
                    {isWalking && <AnimatedMobMesh mob={{ ...mob, model: body.model }} skin={body.skin} mode="walk" />}
                    {gizmo && <EditableBodyMesh body={body} gizmo={gizmo} />}
                </ModelStage>
            </SceneViewport>
            <ViewportControls side="left">
                <ResetViewButton onPress={() => orbitCamera.resetView()} />
            </ViewportControls>
        </>
    );
}

function EditableBodyMesh({ body, gizmo }: { body: Body; gizmo: MoveGizmo }) {
    const texture = useBitmapTexture(body.skin);
    return (
        <>
            <BoxModelMesh model={body.model} texture={texture} getPose={() => gizmo.getPose()} />
            <SelectionOutline gizmo={gizmo} />
            <MoveGizmoMesh gizmo={gizmo} />
        </>
    );
}
