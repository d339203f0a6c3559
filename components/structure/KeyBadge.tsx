import KeyRound from 'lucide-react-native/icons/key-round';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors, radii } from '@/components/ui/theme';
import { LOCK_HEX_COLORS } from '@/core/catalog/structures/structureSprites';
import type { LockColor } from '@/core/mod/structure/structureSchema';

type KeyBadgeProps = { color: LockColor; size: number };

export function KeyBadge({ color, size }: KeyBadgeProps) {
    return (
        <View style={[styles.badge, { padding: size * 0.2, backgroundColor: LOCK_HEX_COLORS[color] }]}>
            <Icon source={KeyRound} size={size * 0.6} color={colors.background} />
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { borderRadius: radii.pill },
});
