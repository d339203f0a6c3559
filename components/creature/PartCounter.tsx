import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcements';
import { AppText } from '@/components/ui/AppText';
import { colors, radii } from '@/components/ui/theme';
import { MAX_PART_COUNT } from '@/core/model/modelSchema';
import { useTranslate } from '@/hooks/useTranslate';

export function PartCounter({ partCount }: { partCount: number }) {
    const translate = useTranslate();
    const isFull = partCount === MAX_PART_COUNT;
    const text = translate(isFull ? 'creature.partCount.full' : 'creature.partCount', {
        count: partCount,
        max: MAX_PART_COUNT,
    });
    useAnnouncement(text, { skipsInitialText: true });

    return (
        <View accessible style={[styles.counter, isFull && styles.full]}>
            <AppText variant="smallLabel" color={isFull ? colors.warning : colors.text}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    counter: {
        flexShrink: 1,
        paddingHorizontal: 12,
        paddingVertical: 7,
        borderRadius: radii.small,
        backgroundColor: colors.overlay,
        pointerEvents: 'none',
    },
    full: { backgroundColor: colors.warningTint },
});
