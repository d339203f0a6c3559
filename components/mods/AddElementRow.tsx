import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { colors, radii } from '@/components/ui/theme';
import { MAX_ELEMENT_COUNT } from '@/core/mod/modSchema';
import { useTranslate } from '@/hooks/useTranslate';

type AddElementRowProps = { isModFull: boolean; onPress: () => void };

/** The last row of the element list. */
export function AddElementRow({ isModFull, onPress }: AddElementRowProps) {
    const translate = useTranslate();

    return (
        <View style={styles.row}>
            {isModFull ? (
                <AppText color={colors.textMuted} isCentered style={styles.limitText}>
                    {translate('mod.elements.limit', { max: MAX_ELEMENT_COUNT })}
                </AppText>
            ) : (
                <Button label={translate('mod.elements.add')} icon={Plus} variant="link" onPress={onPress} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        borderBottomLeftRadius: radii.medium,
        borderBottomRightRadius: radii.medium,
        backgroundColor: colors.surface,
    },
    limitText: { padding: 16 },
});
