import { StyleSheet, View } from 'react-native';

import { BitmapImage } from '@/components/ui/BitmapImage';
import { colors, radii } from '@/components/ui/theme';
import { getStampBitmap, type StampId } from '@/core/catalog/stamps/stamps';

type StampImageProps = { stampId: StampId; size: number };

/** A stamp on a mid-grey tile, against which both its black and its white pixels show. */
export function StampImage({ stampId, size }: StampImageProps) {
    return (
        <View style={[styles.tile, { width: size, height: size }]}>
            <BitmapImage bitmap={getStampBitmap(stampId)} size={size * 0.75} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.small,
        backgroundColor: colors.textMuted,
    },
});
