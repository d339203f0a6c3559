import Footprints from 'lucide-react-native/icons/footprints';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Swords from 'lucide-react-native/icons/swords';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { OrbitPreview } from '@/components/scene/OrbitPreview';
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
    const skin = useMobSkin(mob);
    const [mode, setMode] = useState<PreviewMode>('idle');
    const isAnimating = !useReducedMotion() || mode !== 'idle';

    const mobBounds = useMemo(() => calculateModelBounds(mob.model.parts), [mob.model]);
    const player = useMemo(() => positionPlayer(mobBounds, mob.scale), [mobBounds, mob.scale]);

    const toggleMode = (toggledMode: PreviewMode) => setMode(mode === toggledMode ? 'idle' : toggledMode);

    return (
        <>
            <OrbitPreview
                name={mob.displayName}
                bounds={isPlayerShown ? player.sceneBounds : mobBounds}
                groundBounds={mobBounds}
                isAnimating={isAnimating}
                controls={
                    <IconButton
                        label={translate('viewport.compareSize')}
                        icon={PersonStanding}
                        variant="overlay"
                        isActive={isPlayerShown}
                        onPress={onTogglePlayer}
                    />
                }
            >
                {skin && <AnimatedMobMesh mob={mob} skin={skin} mode={isAnimating ? mode : null} />}
                {isPlayerShown && <PlayerOutline {...player} />}
            </OrbitPreview>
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
