import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconSource } from './Icon';
import { colors, layout, radii } from './theme';
import { Touchable } from './Touchable';

export type Option<Value> = { value: Value; label: string; icon?: IconSource };

type ChipProps = {
    label: string;
    icon?: IconSource;
    role: 'radio' | 'checkbox';
    isSelected: boolean;
    /** Shares the width of a row with the other chips in it. */
    isFlexible?: boolean;
    onPress: () => void;
};

export function Chip({ label, icon, role, isSelected, isFlexible, onPress }: ChipProps) {
    const shownIcon = role === 'checkbox' && isSelected ? Check : icon;

    function handlePress(): void {
        playSelectionHaptic();
        onPress();
    }

    return (
        <Touchable
            label={label}
            role={role}
            aria-checked={isSelected}
            onPress={handlePress}
            style={[styles.chip, isFlexible && styles.flexible, isSelected && styles.selected]}
        >
            {shownIcon && <Icon source={shownIcon} size={18} />}
            <AppText variant="smallLabel" isCentered>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        minWidth: layout.minTouchSize,
        minHeight: layout.minTouchSize,
        paddingHorizontal: 14,
        borderRadius: radii.small,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        backgroundColor: colors.surfaceRaised,
    },
    flexible: { flexGrow: 1, paddingHorizontal: 8 },
    selected: { backgroundColor: colors.primary },
});
