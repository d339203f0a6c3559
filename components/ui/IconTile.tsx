import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { colors, radii } from './theme';

export type ColoredIcon = { icon: IconSource; color: string };

/** A dark icon on a square of `color`. */
export function IconTile({ icon, color, size }: ColoredIcon & { size: number }) {
    return (
        <View style={[styles.tile, { width: size, height: size, backgroundColor: color }]}>
            <Icon source={icon} size={size * 0.6} color={colors.background} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.medium },
});
