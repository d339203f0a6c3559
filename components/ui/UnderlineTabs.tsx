import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { Option } from './Chip';
import { TabList } from './TabList';
import { colors, layout, radii } from './theme';
import { Touchable } from './Touchable';

type UnderlineTabsProps<Value> = {
    options: Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
};

export function UnderlineTabs<Value extends string>({ options, value, onChange }: UnderlineTabsProps<Value>) {
    return (
        <TabList style={styles.tabs}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        label={option.label}
                        aria-selected={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.tab}
                    >
                        <AppText variant="label" color={isSelected ? colors.text : colors.textOnTint} numberOfLines={1}>
                            {option.label}
                        </AppText>
                        {isSelected && <View style={styles.underline} />}
                    </Touchable>
                );
            })}
        </TabList>
    );
}

const styles = StyleSheet.create({
    tabs: { flexDirection: 'row', paddingHorizontal: 4 },
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        minHeight: layout.minTouchSize,
        paddingHorizontal: 4,
        alignItems: 'center',
        justifyContent: 'center',
    },
    underline: {
        position: 'absolute',
        left: 6,
        right: 6,
        bottom: 0,
        height: 4,
        borderRadius: radii.pill,
        backgroundColor: colors.link,
    },
});
