import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinSpokenTexts } from './announcements';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { colors } from './theme';
import { Touchable } from './Touchable';

type ListRowProps = {
    title: string;
    subtitle?: string;
    titleColor?: string;
    /** An icon or a thumbnail. */
    leading?: ReactNode;
    /** A separate control that replaces the chevron. Null shows neither. */
    trailing?: ReactNode;
    /** Shown under the subtitle. */
    children?: ReactNode;
    /** What a screen reader announces for `children`. */
    childrenLabel?: string;
    isDisabled?: boolean;
    onPress: () => void;
};

export function ListRow({
    title,
    subtitle,
    titleColor,
    leading,
    trailing,
    children,
    childrenLabel,
    isDisabled,
    onPress,
}: ListRowProps) {
    return (
        <View style={styles.row}>
            <Touchable
                label={title}
                description={joinSpokenTexts(subtitle, childrenLabel)}
                disabled={isDisabled}
                onPress={onPress}
                style={styles.touchable}
            >
                {leading}
                <View style={styles.texts}>
                    <AppText variant="rowTitle" color={titleColor}>
                        {title}
                    </AppText>
                    {subtitle !== undefined && (
                        <AppText variant="caption" color={colors.textMuted}>
                            {subtitle}
                        </AppText>
                    )}
                    {children}
                </View>
                {trailing === undefined && <Icon source={ChevronRight} color={colors.textMuted} />}
            </Touchable>
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
    touchable: {
        flex: 1,
        minHeight: 56,
        paddingHorizontal: 10,
        paddingVertical: 8,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
    },
    texts: { flex: 1, gap: 1 },
});
