import { StyleSheet, Text, type TextProps } from 'react-native';

import { useLocale } from '@/context/LocaleContext';

import { colors, DISPLAY_FONT_FAMILY, MAX_FONT_SCALE } from './theme';

export type TextVariant = keyof typeof variantStyles;

type AppTextProps = TextProps & {
    variant?: TextVariant;
    color?: string;
    isCentered?: boolean;
};

export function AppText({ variant = 'body', color = colors.text, isCentered, style, ...textProps }: AppTextProps) {
    const font = useTextFont(variant);

    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
                styles.text,
                variantStyles[variant],
                font === 'systemHeading' && styles.systemHeading,
                { color },
                isCentered && styles.centered,
                style,
            ]}
            {...textProps}
        />
    );
}

export function useTextFont(variant: TextVariant): 'system' | 'systemHeading' | 'display' {
    const { usesSystemHeadingFont } = useLocale();
    if (!('fontFamily' in variantStyles[variant])) return 'system';
    return usesSystemHeadingFont ? 'systemHeading' : 'display';
}

export const variantStyles = StyleSheet.create({
    pageTitle: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 26, lineHeight: 34 },
    title: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 22, lineHeight: 29 },
    sectionTitle: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 19, lineHeight: 26 },
    headerTitle: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 18, lineHeight: 25 },
    rowTitle: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
    label: { fontSize: 16, lineHeight: 20, fontWeight: '700' },
    smallLabel: { fontSize: 14, lineHeight: 18, fontWeight: '700' },
    body: { fontSize: 16, lineHeight: 22 },
    caption: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
    iconLabel: { fontSize: 12, lineHeight: 15, fontWeight: '600' },
});

const styles = StyleSheet.create({
    text: { flexShrink: 1, minWidth: 0 },
    systemHeading: { fontFamily: 'System', fontWeight: '800' },
    centered: { textAlign: 'center' },
});
