import { useIntl } from 'react-intl';

import { Card } from '@/components/ui/Card';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { Icon } from '@/components/ui/Icon';
import type { ColoredIcon } from '@/components/ui/IconTile';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { MessageId } from '@/core/text/message';
import { useTranslate } from '@/hooks/useTranslate';

type SegmentedNumberFieldProps = ColoredIcon & {
    labelId: MessageId;
    values: number[];
    value: number;
    onChange: (value: number) => void;
};

export function SegmentedNumberField({ labelId, icon, color, values, value, onChange }: SegmentedNumberFieldProps) {
    const intl = useIntl();
    const translate = useTranslate();
    const label = translate(labelId);
    const options = values.map((option) => ({ value: option, label: intl.formatNumber(option) }));

    return (
        <Card>
            <FieldLabel
                label={label}
                leading={<Icon source={icon} color={color} />}
                trailing={<SegmentedControl label={label} options={options} value={value} onChange={onChange} />}
            />
        </Card>
    );
}
