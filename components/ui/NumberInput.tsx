import { memo, useState } from 'react';
import { useIntl } from 'react-intl';
import { StyleSheet } from 'react-native';

import type { NumberRange } from '@/core/mod/numberRange';
import { parseNumberInput } from '@/core/text/parseNumberInput';
import { useTranslate } from '@/hooks/useTranslate';

import { AppText } from './AppText';
import { TextField } from './TextField';
import { colors, layout, radii } from './theme';
import { Touchable } from './Touchable';

type NumberInputProps = {
    label: string;
    value: number;
    /** The value with its unit. */
    valueText: string;
    range: NumberRange;
    /** Leaves out the padding around the value. */
    isCompact?: boolean;
    /** Called on every keystroke. While the text is invalid, `value` is the one from before typing began. */
    onChange: (value: number, isValid: boolean) => void;
};

/** Shows a value, and turns into a text field when it is tapped. */
export const NumberInput = memo(function NumberInput({
    label,
    value,
    valueText,
    range,
    isCompact,
    onChange,
}: NumberInputProps) {
    const intl = useIntl();
    const translate = useTranslate();
    const [initialValue, setInitialValue] = useState<number | null>(null);

    if (initialValue === null) {
        return (
            <Touchable
                label={translate('number.type', { label, value: valueText })}
                onPress={() => setInitialValue(value)}
                style={styles.touchArea}
            >
                <AppText variant="label" style={[styles.value, isCompact && styles.compactValue]}>
                    {valueText}
                </AppText>
            </Touchable>
        );
    }

    return (
        <TextField
            autoFocus
            selectTextOnFocus
            isCentered
            label={label}
            defaultValue={intl.formatNumber(initialValue, { useGrouping: false })}
            // The decimal pad has no minus sign on iOS.
            keyboardType={range.min < 0 ? 'numbers-and-punctuation' : 'decimal-pad'}
            enterKeyHint="done"
            maxLength={8}
            onChangeText={(text) => {
                const typedValue = parseNumberInput(text, range);
                onChange(typedValue ?? initialValue, typedValue !== null || text === '');
            }}
            onBlur={() => setInitialValue(null)}
            style={styles.field}
        />
    );
});

const styles = StyleSheet.create({
    touchArea: { minWidth: layout.minTouchSize, minHeight: layout.minTouchSize, justifyContent: 'center' },
    value: {
        paddingHorizontal: 10,
        paddingVertical: 5,
        borderRadius: radii.small,
        overflow: 'hidden',
        textAlign: 'center',
        backgroundColor: colors.surfaceRaised,
    },
    compactValue: { paddingHorizontal: 0 },
    field: { width: 96, flexShrink: 1, height: layout.minTouchSize },
});
