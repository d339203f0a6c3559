import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/components/ui/theme';

export const TILE_PICTURE_SIZE = 48;

/** The background of the picture at the start of a row. */
export function PictureTile({ children }: PropsWithChildren) {
    return <View style={styles.tile}>{children}</View>;
}

const styles = StyleSheet.create({
    tile: {
        width: TILE_PICTURE_SIZE + 8,
        height: TILE_PICTURE_SIZE + 8,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.small,
        backgroundColor: colors.surfaceRaised,
    },
});
