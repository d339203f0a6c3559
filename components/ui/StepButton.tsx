import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useState } from 'react';
import { useIntl } from 'react-intl';

import { snapToRange, type NumberRange } from '@/core/mod/numberRange';
import { useTranslate } from '@/hooks/useTranslate';

import { announceText } from './announcements';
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

const REPEAT_INTERVAL_MS = 120;

/** Steps once on a tap, and repeatedly while it is held. */
export const StepButton = memo(function StepButton({ direction, label, range, value, onChange }: StepButtonProps) {
    const intl = useIntl();
    const translate = useTranslate();
    const nextValue = snapToRange(direction === 'increase' ? value + range.step : value - range.step, range);
    const isAtLimit = nextValue === value;
    const [isHeld, setIsHeld] = useState(false);
    if (isHeld && isAtLimit) setIsHeld(false);

    function handlePress(): void {
        playSelectionHaptic();
        onChange(nextValue);
        if (!isHeld) announceText(intl.formatNumber(nextValue));
    }

    // Each step renders the button again, which schedules the next one.
    useEffect(() => {
        if (!isHeld) return;
        const timeoutId = setTimeout(handlePress, REPEAT_INTERVAL_MS);
        return () => clearTimeout(timeoutId);
    });

    return (
        <IconButton
            label={translate(`number.${direction}`, { label })}
            icon={direction === 'increase' ? Plus : Minus}
            variant="raised"
            isDisabled={isAtLimit}
            onPress={handlePress}
            onLongPress={() => setIsHeld(true)}
            onPressOut={() => setIsHeld(false)}
        />
    );
});
