import Footprints from 'lucide-react-native/icons/footprints';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Swords from 'lucide-react-native/icons/swords';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { createOrbitGesture } from '@/components/scene/createOrbitGesture';
import { ModelStage } from '@/components/scene/ModelStage';
import { SceneViewport } from '@/components/scene/SceneViewport';
import { useOrbitCamera } from '@/components/scene/useOrbitCamera';
import { ViewportControls } from '@/components/scene/ViewportControls';
import { IconButton } from '@/components/ui/IconButton';
import type { PreviewMode } from '@/core/model/animation/evaluatePose';
import { calculateModelBounds } from '@/core/model/quads';
import { useTranslate } from '@/hooks/useTranslate';

import { AnimatedMobMesh } from './AnimatedMobMesh';
import { PlayerOutline, positionPlayer } from './PlayerOutline';
import type { MobProps } from './useEditMob';
import { useMobSkin } from './useMobSkin';

type MobPreviewProps = MobProps & { isPlayerShown: boolean; onTogglePlayer: () => void };

export function MobPreview({ mob, isPlayerShown, onTogglePlayer }: MobPreviewProps) {
    const translate = useTranslate();
    const { skin } = useMobSkin(mob);
    const [mode, setMode] = useState<PreviewMode>('idle');
    const isAnimating = !useReducedMotion() || mode !== 'idle';

    const mobBounds = useMemo(() => calculateModelBounds(mob.model.parts), [mob.model]);
    const player = useMemo(() => positionPlayer(mobBounds, mob.scale), [mobBounds, mob.scale]);
    const orbitCamera = useOrbitCamera(isPlayerShown ? player.sceneBounds : mobBounds);
    const gesture = useMemo(() => createOrbitGesture(orbitCamera), [orbitCamera]);

    const toggleMode = (toggledMode: PreviewMode) => setMode(mode === toggledMode ? 'idle' : toggledMode);

    return (
        <>
            <SceneViewport
                label={translate('viewport.label', { name: mob.displayName })}
                cameraController={orbitCamera}
                gesture={gesture}
                isAnimating={isAnimating}
            >
                <ModelStage bounds={mobBounds}>
                    {skin && <AnimatedMobMesh mob={mob} skin={skin} mode={isAnimating ? mode : null} />}
                    {isPlayerShown && <PlayerOutline {...player} />}
                </ModelStage>
            </SceneViewport>
            <ViewportControls side="left">
                <IconButton
                    label={translate('viewport.compareSize')}
                    icon={PersonStanding}
                    variant="overlay"
                    isActive={isPlayerShown}
                    onPress={onTogglePlayer}
                />
                <IconButton
                    label={translate('viewport.resetView')}
                    icon={Rotate3d}
                    variant="overlay"
                    onPress={() => orbitCamera.resetView()}
                />
            </ViewportControls>
            <ViewportControls side="right">
                <IconButton
                    label={translate('viewport.testWalk')}
                    icon={Footprints}
                    variant="overlay"
                    isActive={mode === 'walk'}
                    onPress={() => toggleMode('walk')}
                />
                <IconButton
                    label={translate('viewport.testAttack')}
                    icon={Swords}
                    variant="overlay"
                    isActive={mode === 'attack'}
                    onPress={() => toggleMode('attack')}
                />
            </ViewportControls>
        </>
    );
}
