import { useState, type ReactNode } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { snapToRange, type NumberRange } from '@/core/mod/numberRange';
import { useTranslate } from '@/hooks/useTranslate';

import { Card } from './Card';
import { FieldLabel } from './FieldLabel';
import { playSelectionHaptic } from './haptics';
import { Notice } from './Notice';
import { NumberInput } from './NumberInput';
import { Row } from './Row';
import { SliderTrack } from './SliderTrack';
import { StepButton } from './StepButton';
import { colors } from './theme';

type SliderFieldProps = {
    label: string;
    leading?: ReactNode;
    color?: string;
    range: NumberRange;
    /** Above 1, low values take more of the track, which makes them easy to hit in a wide range. */
    curveExponent?: number;
    value: number;
    /** Returns the value with its unit. */
    formatValue: (value: number) => string;
    /** Returns a comparison with something in the game. */
    describeValue?: (value: number) => string;
    /** A drag calls this once, on release. */
    onChange: (value: number) => void;
};

const ADJUSTABLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function SliderField({
    label,
    leading,
    color = colors.link,
    range,
    curveExponent = 1,
    value,
    formatValue,
    describeValue,
    onChange,
}: SliderFieldProps) {
    const translate = useTranslate();
    const [draggedValue, setDraggedValue] = useState<number | null>(null);
    const [isInputValid, setIsInputValid] = useState(true);
    const shownValue = draggedValue ?? value;
    const span = range.max - range.min;

    const getValueAtRatio = (ratio: number) => snapToRange(range.min + span * ratio ** curveExponent, range);

    // These callbacks keep their identity, so that a drag renders neither the track nor the step buttons.
    const commitValue = useLatestCallback((nextValue: number, isValid: boolean = true) => {
        // `onChange` comes first, so that the new `value` renders no later than the cleared `draggedValue`.
        onChange(nextValue);
        setDraggedValue(null);
        setIsInputValid(isValid);
    });
    const handleSlide = useLatestCallback((ratio: number) => {
        if (getValueAtRatio(ratio) === shownValue) return;
        playSelectionHaptic();
        setDraggedValue(getValueAtRatio(ratio));
    });
    const handleRelease = useLatestCallback((ratio: number) => commitValue(getValueAtRatio(ratio)));
    const handleAccessibilityAction = useLatestCallback(({ nativeEvent }: AccessibilityActionEvent) => {
        const step = nativeEvent.actionName === 'increment' ? range.step : -range.step;
        commitValue(snapToRange(value + step, range));
    });

    return (
        <Card style={styles.card}>
            <FieldLabel
                label={label}
                hint={describeValue?.(shownValue)}
                leading={leading}
                trailing={
                    <NumberInput
                        label={label}
                        value={value}
                        valueText={formatValue(shownValue)}
                        range={range}
                        onChange={commitValue}
                    />
                }
            />
            <Row gap={12}>
                <StepButton direction="decrease" label={label} range={range} value={value} onChange={commitValue} />
                <SliderTrack
                    accessible
                    accessibilityRole="adjustable"
                    accessibilityActions={ADJUSTABLE_ACTIONS}
                    onAccessibilityAction={handleAccessibilityAction}
                    aria-label={label}
                    // The native accessibility value accepts only integers, so it counts steps.
                    aria-valuemin={Math.round(range.min / range.step)}
                    aria-valuemax={Math.round(range.max / range.step)}
                    aria-valuenow={Math.round(value / range.step)}
                    aria-valuetext={formatValue(value)}
                    ratio={((value - range.min) / span) ** (1 / curveExponent)}
                    color={color}
                    onSlide={handleSlide}
                    onRelease={handleRelease}
                />
                <StepButton direction="increase" label={label} range={range} value={value} onChange={commitValue} />
            </Row>
            {!isInputValid && <Notice tone="error" text={translate('number.outOfRange', range)} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: 4, paddingBottom: 10, gap: 2 },
});
