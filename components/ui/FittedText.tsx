import { StyleSheet } from 'react-native';

import { estimateLongestWordWidthEm, estimateTextWidthEm } from '@/core/text/estimateTextWidth';

import { AppText, type TextVariant } from './AppText';
import { useFittingFontSize } from './useFittingFontSize';

type FittedTextProps = {
    variant: TextVariant;
    color?: string;
    isCentered?: boolean;
    isSingleLine?: boolean;
    children: string;
};

const MIN_FONT_SIZE = 9;

/**
 * A label as wide as its cell, which shrinks until no word breaks. `adjustsFontSizeToFit` prevents that only on a
 * single line.
 */
export function FittedText({ variant, isSingleLine, children, ...textProps }: FittedTextProps) {
    const widthEm = isSingleLine ? estimateTextWidthEm(children) : estimateLongestWordWidthEm(children);
    const { fontSize, handleLayout } = useFittingFontSize(variant, widthEm);

    return (
        <AppText
            variant={variant}
            numberOfLines={isSingleLine ? 1 : undefined}
            onLayout={handleLayout}
            style={[styles.text, { fontSize: Math.max(MIN_FONT_SIZE, fontSize) }]}
            {...textProps}
        >
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    text: { alignSelf: 'stretch' },
});
