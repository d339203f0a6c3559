import Package from 'lucide-react-native/icons/package';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SquareImage } from '@/components/ui/SquareImage';
import { colors, radii } from '@/components/ui/theme';
import { useModIconUri } from '@/hooks/queries/useModIconUri';
import type { ModSummary } from '@/storage/modIndex';

type ModIconProps = { summary: ModSummary; size: number };

export function ModIcon({ summary, size }: ModIconProps) {
    return <ModIconFrame uri={useModIconUri(summary)} size={size} />;
}

type ModIconFrameProps = { uri: string | undefined; size: number };

/** Shows a placeholder while `uri` is undefined. */
export function ModIconFrame({ uri, size }: ModIconFrameProps) {
    return (
        <View style={[styles.frame, { width: size, height: size }]}>
            {uri ? (
                <SquareImage source={{ uri }} size={size} />
            ) : (
                <Icon source={Package} size={size * 0.4} color={colors.textMuted} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        borderRadius: radii.small,
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.control,
    },
});
