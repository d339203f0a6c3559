import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from './FittedText';
import { RadialGlow } from './RadialGlow';
import { colors, radii } from './theme';
import { Touchable } from './Touchable';

type PictureCardProps = PropsWithChildren<{
    label: string;
    isSelected?: boolean;
    /** For narrow cells: a smaller label and no glow. */
    isCompact?: boolean;
    onPress: () => void;
}>;

/** One cell of a picker grid: a picture above its name. */
export function PictureCard({ label, isSelected = false, isCompact, onPress, children }: PictureCardProps) {
    return (
        <Touchable
            label={label}
            accessibilityState={{ selected: isSelected }}
            onPress={onPress}
            style={[styles.card, isSelected && styles.selected]}
        >
            {!isCompact && <RadialGlow color={colors.cardGlow} />}
            {children}
            <View style={styles.labelArea}>
                <FittedText variant={isCompact ? 'iconLabel' : 'smallLabel'} isCentered>
                    {label}
                </FittedText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {
        flexGrow: 1,
        margin: 4,
        paddingTop: 8,
        paddingHorizontal: 2,
        alignItems: 'center',
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: radii.medium,
        backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary },
    labelArea: { minHeight: 36, paddingBottom: 4, alignSelf: 'stretch', justifyContent: 'center' },
});
