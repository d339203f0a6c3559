import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { StampId } from '@/core/catalog/stamps/stamps';
import { useTranslate } from '@/hooks/useTranslate';

import { StampImage } from '../StampImage';

type StampPanelProps = { stampId: StampId; rowCount: number; onPress: () => void };

export function StampPanel({ stampId, rowCount, onPress }: StampPanelProps) {
    const translate = useTranslate();
    const name = translate(`paint.stamp.${stampId}`);
    const hint = translate('paint.stamps.hint');
    const isCompact = rowCount === 1;

    return (
        <Touchable
            label={translate('paint.stamps.change', { name })}
            description={hint}
            onPress={onPress}
            style={styles.panel}
        >
            <StampImage stampId={stampId} size={rowCount * 34} />
            <View style={styles.texts}>
                {!isCompact && (
                    <AppText variant="label" numberOfLines={1}>
                        {name}
                    </AppText>
                )}
                <AppText
                    variant={isCompact ? 'iconLabel' : 'caption'}
                    color={colors.textMuted}
                    numberOfLines={2}
                    adjustsFontSizeToFit
                >
                    {hint}
                </AppText>
            </View>
            <Icon source={ChevronUp} color={colors.textMuted} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    panel: {
        flex: 1,
        paddingHorizontal: 10,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        borderRadius: radii.small,
        backgroundColor: colors.surfaceRaised,
    },
    texts: { flex: 1 },
});
