import { round } from 'es-toolkit/math/round';
import Ruler from 'lucide-react-native/icons/ruler';
import Zap from 'lucide-react-native/icons/zap';
import { useMemo } from 'react';

import { INTERFACE_IMAGES } from '@/assets/generated/interfaceImages';
import { FormField } from '@/components/editor/EditorForm';
import { HealthSlider } from '@/components/editor/HealthSlider';
import { Icon } from '@/components/ui/Icon';
import { SliderField } from '@/components/ui/SliderField';
import { SquareImage } from '@/components/ui/SquareImage';
import { accentColors } from '@/components/ui/theme';
import { ATTACK_DAMAGE_RANGE, HEALTH_POINTS_PER_HEART, SCALE_RANGE, SPEED_BPS_RANGE } from '@/core/mod/mob/mobSchema';
import { PIXELS_PER_BLOCK } from '@/core/model/modelSchema';
import { calculateModelBounds } from '@/core/model/quads';
import { findComparison, type ComparisonScale } from '@/core/text/comparison';
import { useTranslate } from '@/hooks/useTranslate';

import { useEditMob, type MobProps } from './useEditMob';

type MobStatFieldsProps = MobProps & { onScaleChange: () => void };

// A player walks at 4.3 blocks per second and sprints at 5.6.
const SPEED_COMPARISONS: ComparisonScale = [
    [0, 'speed.still'],
    [0.1, 'speed.likeTurtle'],
    [1.5, 'speed.likeZombie'],
    [3.5, 'speed.likeWalking'],
    [5, 'speed.likeSprinting'],
    [7.5, 'speed.likeHorse'],
    [13, 'speed.likeRocket'],
];

export function MobStatFields({ mob, onScaleChange }: MobStatFieldsProps) {
    const translate = useTranslate();
    const { setFields } = useEditMob(mob);
    const { min, max } = useMemo(() => calculateModelBounds(mob.model.parts), [mob.model]);
    const heightBlocks = (max[1] - min[1]) / PIXELS_PER_BLOCK;

    function changeScale(scale: number): void {
        setFields({ scale });
        onScaleChange();
    }

    return (
        <>
            <HealthSlider value={mob.healthHearts} onChange={(healthHearts) => setFields({ healthHearts })} />
            <FormField name="attackDamage">
                <SliderField
                    label={translate('damage.label')}
                    leading={<SquareImage source={INTERFACE_IMAGES.sword} size={22} />}
                    color={accentColors.orange}
                    range={ATTACK_DAMAGE_RANGE}
                    curveExponent={2}
                    value={mob.attackDamage}
                    formatValue={(count) => translate('damage.value', { count })}
                    describeValue={(damage) =>
                        translate('damage.heartsPerHit', { count: damage / HEALTH_POINTS_PER_HEART })
                    }
                    onChange={(attackDamage) => setFields({ attackDamage })}
                />
            </FormField>
            <FormField name="speedBps">
                <SliderField
                    label={translate('speed.label')}
                    leading={<Icon source={Zap} color={accentColors.blue} />}
                    color={accentColors.blue}
                    range={SPEED_BPS_RANGE}
                    curveExponent={1.5}
                    value={mob.speedBps}
                    formatValue={(count) => translate('speed.value', { count })}
                    describeValue={(speedBps) => translate(findComparison(SPEED_COMPARISONS, speedBps))}
                    onChange={(speedBps) => setFields({ speedBps })}
                />
            </FormField>
            <SliderField
                label={translate('size.label')}
                leading={<Icon source={Ruler} color={accentColors.green} />}
                color={accentColors.green}
                range={SCALE_RANGE}
                curveExponent={2}
                value={mob.scale}
                formatValue={(scale) => translate('size.value', { scale })}
                describeValue={(scale) => translate('size.height', { count: round(heightBlocks * scale, 1) })}
                onChange={changeScale}
            />
        </>
    );
}
