import { StyleSheet } from 'react-native';

import { colors, layout, radii } from '@/components/ui/theme';

export const dockStyles = StyleSheet.create({
    button: {
        minWidth: layout.minTouchSize,
        height: layout.minTouchSize,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: radii.small,
        backgroundColor: colors.surfaceRaised,
    },
    active: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
