import { useState } from 'react';
import { useIntl } from 'react-intl';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { NumberRange } from '@/core/mod/numberRange';
import { useTranslate } from '@/hooks/useTranslate';

import { useAnnouncement } from './announcements';
import { AppText } from './AppText';
import { NumberInput } from './NumberInput';
import { Row } from './Row';
import { StepButton } from './StepButton';
import { colors, radii } from './theme';

type StepperFieldProps = {
    label: string;
    range: NumberRange;
    value: number;
    onChange: (value: number) => void;
};

/** A compact number field that shares the width of a row with others. */
export function StepperField({ label, range, value, onChange }: StepperFieldProps) {
    const intl = useIntl();
    const translate = useTranslate();
    const [isInputValid, setIsInputValid] = useState(true);
    const errorText = isInputValid ? '' : translate('number.outOfRange', range);
    useAnnouncement(errorText);

    const commitValue = useLatestCallback((nextValue: number, isValid: boolean = true) => {
        setIsInputValid(isValid);
        onChange(nextValue);
    });

    return (
        <View style={styles.field}>
            <AppText variant="caption" color={colors.textMuted} isCentered>
                {label}
            </AppText>
            <Row gap={0} style={styles.controls}>
                <StepButton direction="decrease" label={label} range={range} value={value} onChange={commitValue} />
                <NumberInput
                    isCompact
                    label={label}
                    value={value}
                    valueText={intl.formatNumber(value)}
                    range={range}
                    onChange={commitValue}
                />
                <StepButton direction="increase" label={label} range={range} value={value} onChange={commitValue} />
            </Row>
            {!isInputValid && (
                <AppText role="alert" variant="caption" color={colors.danger} isCentered>
                    {errorText}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { flex: 1, alignSelf: 'flex-start', gap: 4 },
    controls: { justifyContent: 'space-between', borderRadius: radii.medium, backgroundColor: colors.surfaceRaised },
});
