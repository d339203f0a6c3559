import { StyleSheet } from 'react-native';

import { BUTTON_COLORS, type ButtonVariant } from './buttonColors';
import { Icon, type IconSource } from './Icon';
import { layout, radii } from './theme';
import { Touchable } from './Touchable';

type IconButtonProps = {
    label: string;
    icon: IconSource;
    onPress: () => void;
    onLongPress?: () => void;
    onPressOut?: () => void;
    variant?: ButtonVariant;
    /** Matches the height of a regular `Button`. */
    isLarge?: boolean;
    /** Makes the button a toggle with this state. */
    isActive?: boolean;
    isDisabled?: boolean;
};

export function IconButton({
    label,
    icon,
    onPress,
    onLongPress,
    onPressOut,
    variant = 'plain',
    isLarge,
    isActive,
    isDisabled,
}: IconButtonProps) {
    const { backgroundColor, color } = BUTTON_COLORS[isActive ? 'primary' : variant];

    return (
        <Touchable
            label={label}
            role={isActive === undefined ? 'button' : 'switch'}
            aria-checked={isActive}
            onPress={onPress}
            onLongPress={onLongPress}
            onPressOut={onPressOut}
            disabled={isDisabled}
            style={[styles.button, isLarge && styles.large, { backgroundColor }]}
        >
            <Icon source={icon} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: layout.minTouchSize,
        minHeight: layout.minTouchSize,
        borderRadius: radii.medium,
        alignItems: 'center',
        justifyContent: 'center',
    },
    large: { width: 56, minHeight: 52 },
});
