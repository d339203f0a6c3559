import { Platform, View, type ViewProps } from 'react-native';

// On iOS `tablist` and `tab` map to no trait. VoiceOver reads the children of a `tabbar` as tabs.
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

/** The parent of controls with the role `tab`. */
export function TabList(viewProps: ViewProps) {
    return <View accessibilityRole={TAB_LIST_ROLE} collapsable={false} {...viewProps} />;
}
