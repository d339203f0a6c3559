import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Row } from './Row';
import { radii } from './theme';
import { TONE_COLORS, type Tone } from './toneColors';

type BadgeProps = { label: string; icon: IconSource; tone: Tone };

export function Badge({ label, icon, tone }: BadgeProps) {
    const { backgroundColor, color } = TONE_COLORS[tone];

    return (
        <Row gap={4} style={[styles.badge, { backgroundColor }]}>
            <Icon source={icon} size={14} color={color} />
            <AppText variant="smallLabel" color={color}>
                {label}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    badge: { alignSelf: 'flex-start', paddingHorizontal: 8, paddingVertical: 2, borderRadius: radii.pill },
});
