import { StyleSheet, View } from 'react-native';

import type { Option } from './Chip';
import { FittedText } from './FittedText';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { colors, radii } from './theme';
import { Touchable } from './Touchable';

type ToolPickerProps<Tool> = {
    label: string;
    tools: Required<Option<Tool>>[];
    columnCount: number;
    value: Tool;
    /** Also called when the selected tool is tapped again. */
    onSelect: (tool: Tool) => void;
};

export function ToolPicker<Tool extends string>({ label, tools, columnCount, value, onSelect }: ToolPickerProps<Tool>) {
    function handleSelect(tool: Tool): void {
        playSelectionHaptic();
        onSelect(tool);
    }

    return (
        <View role="radiogroup" aria-label={label} style={styles.grid}>
            {tools.map((tool) => (
                <Touchable
                    key={tool.value}
                    role="radio"
                    label={tool.label}
                    aria-checked={tool.value === value}
                    onPress={() => handleSelect(tool.value)}
                    style={[
                        styles.tool,
                        { flexBasis: `${Math.floor(100 / columnCount)}%` },
                        tool.value === value && styles.selected,
                    ]}
                >
                    <Icon source={tool.icon} />
                    <FittedText variant="iconLabel" isSingleLine isCentered>
                        {tool.label}
                    </FittedText>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    tool: {
        flexGrow: 1,
        height: 52,
        paddingHorizontal: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        borderRadius: radii.small,
    },
    selected: { backgroundColor: colors.primary },
});
