import { round } from 'es-toolkit/math/round';

import { INTERFACE_IMAGES } from '@/assets/generated/interfaceImages';
import { SliderField } from '@/components/ui/SliderField';
import { SquareImage } from '@/components/ui/SquareImage';
import { accentColors } from '@/components/ui/theme';
import { HEALTH_HEARTS_RANGE } from '@/core/mod/mob/mobSchema';
import { findComparison, type ComparisonScale } from '@/core/text/comparison';
import { useTranslate } from '@/hooks/useTranslate';

type HealthSliderProps = { value: number; onChange: (healthHearts: number) => void };

const PLAYER_HEALTH_HEARTS = 10;
const HEALTH_COMPARISONS: ComparisonScale = [
    [0, 'health.likeChicken'],
    [3, 'health.belowPlayer'],
    [PLAYER_HEALTH_HEARTS, 'health.likePlayer'],
    [PLAYER_HEALTH_HEARTS + 1, 'health.timesPlayer'],
];

export function HealthSlider({ value, onChange }: HealthSliderProps) {
    const translate = useTranslate();

    return (
        <SliderField
            label={translate('health.label')}
            leading={<SquareImage source={INTERFACE_IMAGES.heart} size={22} />}
            color={accentColors.red}
            range={HEALTH_HEARTS_RANGE}
            curveExponent={3}
            value={value}
            formatValue={(count) => translate('health.value', { count })}
            describeValue={(hearts) =>
                translate(findComparison(HEALTH_COMPARISONS, hearts), {
                    ratio: round(hearts / PLAYER_HEALTH_HEARTS, 1),
                })
            }
            onChange={onChange}
        />
    );
}
