import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconSource } from '@/components/ui/Icon';
import { colors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';

import { dockStyles } from './dockStyles';

type DockButtonProps = {
    label: string;
    icon: IconSource;
    /** Makes the button a toggle with this state. */
    isActive?: boolean;
    onPress: () => void;
};

const MIN_INLINE_LABEL_WINDOW_WIDTH = 385;

/** Fills the rest of a dock row. On a narrow phone, or with large text, its label moves below its icon. */
export function DockButton({ label, icon, isActive, onPress }: DockButtonProps) {
    const { width, fontScale } = useWindowDimensions();
    const isLabelInline = width / fontScale >= MIN_INLINE_LABEL_WINDOW_WIDTH;
    const color = isActive ? colors.link : colors.text;

    return (
        <Touchable
            label={label}
            role={isActive === undefined ? 'button' : 'switch'}
            aria-checked={isActive}
            onPress={onPress}
            style={[dockStyles.button, styles.flexible, isLabelInline && styles.inline, isActive && dockStyles.active]}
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

const styles = StyleSheet.create({
    flexible: { flexGrow: 1, flexShrink: 1 },
    inline: { flexDirection: 'row', gap: 4 },
});
