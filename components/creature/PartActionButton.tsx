import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconSource } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { colors, layout, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';

type PartActionButtonProps = {
    label: string;
    icon: IconSource;
    /** Makes the button a toggle with this state. */
    isActive?: boolean;
    isDestructive?: boolean;
    /** Shows only the icon, styled to float over the 3D view. */
    isCompact?: boolean;
    onPress: () => void;
};

export function PartActionButton({ label, icon, isActive, isDestructive, isCompact, onPress }: PartActionButtonProps) {
    if (isCompact)
        return <IconButton label={label} icon={icon} variant="overlay" isActive={isActive} onPress={onPress} />;

    const color = isDestructive ? colors.danger : colors.text;
    return (
        <Touchable
            label={label}
            role={isActive === undefined ? 'button' : 'switch'}
            aria-checked={isActive}
            onPress={onPress}
            style={[styles.button, isActive && styles.active]}
        >
            <Icon source={isActive ? Check : icon} size={18} color={color} />
            <AppText variant="smallLabel" color={color} numberOfLines={1}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flex: 1,
        minHeight: layout.minTouchSize,
        paddingHorizontal: 4,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        borderRadius: radii.small,
        backgroundColor: colors.control,
    },
    active: { backgroundColor: colors.primary },
});
