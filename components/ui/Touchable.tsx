import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
    /** What a screen reader announces. */
    label: string;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
};

/** The base of everything pressable: it requires a label, and shows the pressed and disabled states. */
export function Touchable({ label, onPress, role = 'button', disabled, style, ...pressableProps }: TouchableProps) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.4 },
});
