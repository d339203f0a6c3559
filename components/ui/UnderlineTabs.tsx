import { StyleSheet, View } from 'react-native';

import { estimateTextWidthEm } from '@/core/text/estimateTextWidth';

import type { Option } from './Chip';
import { FittedText } from './FittedText';
import { TabList } from './TabList';
import { colors, layout, radii } from './theme';
import { Touchable } from './Touchable';

type UnderlineTabsProps<Value> = {
    options: Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
};

const TAB_PADDING_EM = 1;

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
                        style={[styles.tab, { flexGrow: estimateTextWidthEm(option.label) + TAB_PADDING_EM }]}
                    >
                        <FittedText
                            variant="label"
                            color={isSelected ? colors.text : colors.textOnTint}
                            isSingleLine
                            isCentered
                        >
                            {option.label}
                        </FittedText>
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
        flexBasis: 0,
        minWidth: layout.minTouchSize,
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
