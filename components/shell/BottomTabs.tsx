import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { TabList } from '@/components/ui/TabList';
import { colors, layout, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslate } from '@/hooks/useTranslate';

const TABS = [
    { routeName: 'index', labelId: 'tab.create', icon: Plus },
    { routeName: 'mods', labelId: 'tab.mods', icon: Package },
    { routeName: 'guides', labelId: 'tab.guides', icon: BookOpen },
    { routeName: 'profile', labelId: 'tab.profile', icon: User },
] as const;

export function BottomTabs({ state, navigation, insets }: BottomTabBarProps) {
    const translate = useTranslate();

    return (
        <View style={[styles.container, { paddingBottom: insets.bottom + layout.screenInset }]}>
            <TabList style={styles.bar}>
                {TABS.map(({ routeName, labelId, icon }) => {
                    const isSelected = state.routes[state.index].name === routeName;
                    const color = isSelected ? colors.text : colors.textMuted;
                    return (
                        <Touchable
                            key={routeName}
                            role="tab"
                            label={translate(labelId)}
                            aria-selected={isSelected}
                            onPress={() => navigation.navigate(routeName)}
                            style={styles.tab}
                        >
                            <View style={[styles.iconArea, isSelected && styles.selectedIconArea]}>
                                <Icon source={icon} size={20} color={color} />
                            </View>
                            <FittedText variant="iconLabel" color={color} isSingleLine isCentered>
                                {translate(labelId)}
                            </FittedText>
                        </Touchable>
                    );
                })}
            </TabList>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        width: '100%',
        maxWidth: layout.maxContentWidth,
        alignSelf: 'center',
        paddingTop: 4,
        paddingHorizontal: layout.screenInset,
    },
    bar: {
        height: layout.tabBarHeight,
        flexDirection: 'row',
        borderRadius: radii.medium,
        backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
    iconArea: { paddingHorizontal: 16, paddingVertical: 3, borderRadius: radii.small, overflow: 'hidden' },
    selectedIconArea: { backgroundColor: colors.primary },
});
