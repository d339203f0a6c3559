import Dices from 'lucide-react-native/icons/dices';
import { useIntl } from 'react-intl';

import { Icon } from '@/components/ui/Icon';
import { SliderField } from '@/components/ui/SliderField';
import { accentColors } from '@/components/ui/theme';
import { CHANCE_PERCENT_RANGE } from '@/core/mod/dropSchema';
import { findComparison, type ComparisonScale } from '@/core/text/comparison';
import { useTranslate } from '@/hooks/useTranslate';

type ChanceSliderProps = { value: number; onChange: (chancePercent: number) => void };

const CHANCE_COMPARISONS: ComparisonScale = [
    [1, 'chance.rarely'],
    [15, 'chance.sometimes'],
    [60, 'chance.usually'],
    [100, 'chance.always'],
];

export function ChanceSlider({ value, onChange }: ChanceSliderProps) {
    const intl = useIntl();
    const translate = useTranslate();

    return (
        <SliderField
            label={translate('chance.label')}
            leading={<Icon source={Dices} color={accentColors.purple} />}
            color={accentColors.purple}
            range={CHANCE_PERCENT_RANGE}
            value={value}
            formatValue={(percent) => intl.formatNumber(percent / 100, { style: 'percent' })}
            describeValue={(percent) => translate(findComparison(CHANCE_COMPARISONS, percent))}
            onChange={onChange}
        />
    );
}
