import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import { snapToRange, type NumberRange } from '@/core/mod/numberRange';
import { useTranslate } from '@/hooks/useTranslate';

import { playSelectionHaptic } from './haptics';
import { IconButton } from './IconButton';

type StepButtonProps = {
    direction: 'decrease' | 'increase';
    /** The name of the field. */
    label: string;
    range: NumberRange;
    value: number;
    onChange: (value: number) => void;
};

export function StepButton({ direction, label, range, value, onChange }: StepButtonProps) {
    const translate = useTranslate();
    const nextValue = snapToRange(direction === 'increase' ? value + range.step : value - range.step, range);

    function handlePress(): void {
        playSelectionHaptic();
        onChange(nextValue);
    }

    return (
        <IconButton
            label={translate(`number.${direction}`, { label })}
            icon={direction === 'increase' ? Plus : Minus}
            variant="raised"
            isDisabled={nextValue === value}
            onPress={handlePress}
        />
    );
}
