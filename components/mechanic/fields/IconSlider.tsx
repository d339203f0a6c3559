import { useIntl } from 'react-intl';

import { Icon } from '@/components/ui/Icon';
import type { ColoredIcon } from '@/components/ui/IconTile';
import { SliderField } from '@/components/ui/SliderField';
import type { NumberRange } from '@/core/mod/numberRange';
import type { MessageId } from '@/core/text/message';
import { useTranslate } from '@/hooks/useTranslate';

type IconSliderProps = ColoredIcon & {
    labelId: MessageId;
    /** A message that formats the value `count` with its unit. Without it, the number stands alone. */
    valueId?: MessageId;
    range: NumberRange;
    value: number;
    onChange: (value: number) => void;
};

const MAX_LINEAR_VALUE = 32;

export function IconSlider({ labelId, valueId, icon, color, range, value, onChange }: IconSliderProps) {
    const intl = useIntl();
    const translate = useTranslate();

    return (
        <SliderField
            label={translate(labelId)}
            leading={<Icon source={icon} color={color} />}
            color={color}
            range={range}
            curveExponent={range.max > MAX_LINEAR_VALUE ? 2 : 1}
            value={value}
            formatValue={(count) => (valueId ? translate(valueId, { count }) : intl.formatNumber(count))}
            onChange={onChange}
        />
    );
}
