import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { Row } from './Row';
import { SheetOpeningContext } from './SheetOpeningContext';
import { colors, layout, MAX_FONT_SCALE, radii } from './theme';

type TextFieldProps = Omit<TextInputProps, 'style'> & {
    /** What a screen reader announces. */
    label: string;
    leading?: ReactNode;
    trailing?: ReactNode;
    isInvalid?: boolean;
    /** Centres the text and gives it the whole width, for a narrow field. */
    isCentered?: boolean;
    style?: StyleProp<ViewStyle>;
};

export function TextField({
    label,
    leading,
    trailing,
    isInvalid,
    isCentered,
    style,
    autoFocus,
    onBlur,
    ...inputProps
}: TextFieldProps) {
    const [isFocused, setIsFocused] = useState(false);
    const inputRef = useRef<TextInput>(null);
    const isSheetOpening = use(SheetOpeningContext);

    // TrueSheet's keyboard guide: a keyboard that appears during the presentation breaks the sheet's layout.
    useEffect(() => {
        if (autoFocus && !isSheetOpening) inputRef.current?.focus();
    }, [autoFocus, isSheetOpening]);

    return (
        <Row
            style={[
                styles.field,
                isCentered && styles.centeredField,
                isFocused && styles.focused,
                isInvalid && styles.invalid,
                style,
            ]}
        >
            {leading}
            <TextInput
                ref={inputRef}
                aria-label={label}
                keyboardAppearance="dark"
                placeholderTextColor={colors.textMuted}
                cursorColor={colors.link}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                onFocus={() => setIsFocused(true)}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                style={[
                    styles.input,
                    isCentered && styles.centeredInput,
                    inputProps.multiline && styles.multilineInput,
                ]}
                {...inputProps}
            />
            {trailing}
        </Row>
    );
}

const styles = StyleSheet.create({
    field: {
        paddingLeft: 12,
        borderWidth: 2,
        borderColor: colors.border,
        borderRadius: radii.medium,
        backgroundColor: colors.surfaceRaised,
    },
    centeredField: { paddingLeft: 0 },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: layout.minTouchSize,
        paddingVertical: 0,
        paddingRight: 12,
        fontSize: 17,
        color: colors.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    centeredInput: { paddingLeft: 0, paddingRight: 0, textAlign: 'center' },
    multilineInput: { height: 104, paddingTop: 10, paddingBottom: 10, verticalAlign: 'top' },
});
