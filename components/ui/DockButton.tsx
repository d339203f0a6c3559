import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { colors, layout, radii } from './theme';
import { Touchable } from './Touchable';

export type DockButtonProps = {
    label: string;
    icon: IconSource;
    /** Makes the button a toggle with this state. */
    isActive?: boolean;
    isDestructive?: boolean;
    /** Takes an equal share of its row, whatever the length of its label. */
    hasEqualWidth?: boolean;
    onPress: () => void;
};

const MIN_INLINE_LABEL_WINDOW_WIDTH = 385;

/** Fills the rest of a row of tools. On a narrow phone, or with large text, its label moves below its icon. */
export function DockButton({ label, icon, isActive, isDestructive, hasEqualWidth, onPress }: DockButtonProps) {
    const { width, fontScale } = useWindowDimensions();
    const isLabelInline = width / fontScale >= MIN_INLINE_LABEL_WINDOW_WIDTH;
    const inactiveColor = isDestructive ? colors.danger : colors.text;
    const color = isActive ? colors.link : inactiveColor;

    return (
        <Touchable
            label={label}
            role={isActive === undefined ? 'button' : 'switch'}
            aria-checked={isActive}
            onPress={onPress}
            style={[
                dockStyles.button,
                hasEqualWidth ? styles.equalWidth : styles.flexible,
                isLabelInline && styles.inline,
                isActive && dockStyles.active,
            ]}
        >
            <Icon source={icon} size={18} color={color} />
            <AppText
                variant={isLabelInline ? 'smallLabel' : 'iconLabel'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
            >
                {label}
            </AppText>
        </Touchable>
    );
}

/** For the other controls in the same rows. */
export const dockStyles = StyleSheet.create({
    button: {
        minWidth: layout.minTouchSize,
        height: layout.minTouchSize,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: radii.small,
        backgroundColor: colors.surfaceRaised,
    },
    active: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});

const styles = StyleSheet.create({
    flexible: { flexGrow: 1, flexShrink: 1 },
    equalWidth: { flex: 1 },
    inline: { flexDirection: 'row', gap: 4 },
});
