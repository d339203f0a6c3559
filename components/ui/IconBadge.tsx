import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { radii } from './theme';
import { TONE_COLORS, type Tone } from './toneColors';

type IconBadgeProps = { icon: IconSource; tone: Tone; size: number };

export function IconBadge({ icon, tone, size }: IconBadgeProps) {
    const { backgroundColor, color } = TONE_COLORS[tone];

    return (
        <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
            <Icon source={icon} size={size * 0.55} color={color} />
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
