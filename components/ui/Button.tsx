import { StyleSheet } from 'react-native';

import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

import { AppText, type TextVariant } from './AppText';
import { BUTTON_COLORS, type ButtonVariant } from './buttonColors';
import { Icon, type IconSource } from './Icon';
import { layout, radii } from './theme';
import { Touchable } from './Touchable';

type ButtonSize = 'small' | 'regular' | 'large';

type ButtonProps = {
    label: string;
    onPress: () => void;
    icon?: IconSource;
    variant?: ButtonVariant;
    size?: ButtonSize;
    /** Shares the width of a row with the other buttons in it. */
    isFlexible?: boolean;
    /** Fixes the button's part of a row, as the `flex` style does, so that a long label beside it cannot squeeze it. */
    flexWeight?: number;
    isDisabled?: boolean;
};

const TEXT_VARIANTS: Record<ButtonSize, TextVariant> = {
    small: 'smallLabel',
    regular: 'rowTitle',
    large: 'headerTitle',
};

export function Button({
    label,
    onPress,
    icon,
    variant = 'secondary',
    size = 'regular',
    isFlexible,
    flexWeight,
    isDisabled,
}: ButtonProps) {
    const { backgroundColor, color } = BUTTON_COLORS[variant];
    const isCompact = useWindowSizeClass().isNarrow && size === 'regular';

    return (
        <Touchable
            label={label}
            onPress={onPress}
            disabled={isDisabled}
            style={[
                styles.button,
                size === 'small' && styles.small,
                isFlexible && styles.flexible,
                flexWeight !== undefined && [styles.weighted, { flexGrow: flexWeight }],
                { backgroundColor },
            ]}
        >
            {icon && <Icon source={icon} size={size === 'small' || isCompact ? 18 : 22} color={color} />}
            <AppText variant={isCompact ? 'label' : TEXT_VARIANTS[size]} color={color} isCentered>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 52,
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderRadius: radii.medium,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    small: { minHeight: layout.minTouchSize, paddingHorizontal: 14, borderRadius: radii.small },
    flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6, gap: 6 },
    weighted: { flexBasis: 0, gap: 6, borderRadius: radii.medium },
});
