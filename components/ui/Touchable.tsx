import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { joinSpokenTexts } from './announcements';

type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
    /** What a screen reader announces. */
    label: string;
    /** The control's other visible text. It is part of the name, because users can turn hints off. */
    description?: string;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
};

/** The base of everything pressable: it requires a label, and shows the pressed and disabled states. */
export function Touchable({
    label,
    description,
    onPress,
    role = 'button',
    disabled,
    style,
    ...pressableProps
}: TouchableProps) {
    return (
        <Pressable
            role={role}
            aria-label={joinSpokenTexts(label, description)}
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
