import { useState } from 'react';
import { PixelRatio, type LayoutChangeEvent } from 'react-native';

import { useTextFont, variantStyles, type TextVariant } from './AppText';
import { MAX_FONT_SCALE } from './theme';

const DISPLAY_FONT_WIDTH_RATIO = 1.3;

/**
 * Returns the largest font size, up to that of `variant`, at which a text of `widthEm` fits the view that gets
 * `handleLayout`. That view's width must not depend on the text.
 */
export function useFittingFontSize(variant: TextVariant, widthEm: number) {
    const [availableWidth, setAvailableWidth] = useState(Infinity);
    const font = useTextFont(variant);
    const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
    const scaledWidthEm = widthEm * fontScale * (font === 'display' ? DISPLAY_FONT_WIDTH_RATIO : 1);

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        // A hidden screen reports a width of 0.
        if (layout.width > 0) setAvailableWidth(layout.width);
    }

    return { fontSize: Math.min(variantStyles[variant].fontSize, availableWidth / scaledWidthEm), handleLayout };
}
