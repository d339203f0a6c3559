import { useMemo } from 'react';

import { BoxModelMesh } from '@/components/scene/BoxModelMesh';
import { useBitmapTexture } from '@/components/scene/useBitmapTexture';
import type { Mob } from '@/core/mod/mob/mobSchema';
import { buildAnimations } from '@/core/model/animation/buildAnimations';
import { evaluatePreviewPose, type PreviewMode } from '@/core/model/animation/evaluatePose';
import type { Bitmap } from '@/core/paint/bitmap';

type AnimatedMobMeshProps = {
    mob: Mob;
    skin: Bitmap;
    /** Null shows the rest pose. */
    mode: PreviewMode | null;
};

export function AnimatedMobMesh({ mob, skin, mode }: AnimatedMobMeshProps) {
    const texture = useBitmapTexture(skin);
    const animations = useMemo(() => buildAnimations(mob.model.parts), [mob.model]);
    const getPose =
        mode === null
            ? undefined
            : (timeSeconds: number) =>
                  evaluatePreviewPose(animations, { mode, timeSeconds, medium: getMedium(mob, mode) });

    return <BoxModelMesh model={mob.model} texture={texture} getPose={getPose} />;
}

function getMedium({ canFly, locomotion }: Mob, mode: PreviewMode) {
    if (canFly) return mode === 'idle' ? 'ground' : 'air';
    return locomotion === 'swim' ? 'water' : 'ground';
}
