import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';

type CompactSwitchProps = { label: string; value: boolean; onToggle: () => void };

/** A labelled switch that shares the action bar with a button. */
export function CompactSwitch({ label, value, onToggle }: CompactSwitchProps) {
    return (
        <Touchable role="switch" label={label} aria-checked={value} onPress={onToggle} style={styles.switch}>
            <Icon source={value ? ToggleRight : ToggleLeft} size={32} color={value ? colors.link : colors.textMuted} />
            <AppText variant="smallLabel">{label}</AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    switch: { width: '52%', paddingLeft: 4, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
