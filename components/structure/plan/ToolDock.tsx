import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/shell/ActionBar';
import { ToolPicker } from '@/components/ui/ToolPicker';
import { TOOLS, type Tool } from '@/core/structure/tools';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

import { TOOL_ICONS } from '../structureIcons';

type ToolDockProps = {
    tool: Tool;
    /** Shows one scrolling row. */
    isCompact: boolean;
    onSelect: (tool: Tool) => void;
};

const COMPACT_TOOL_WIDTH = 64;

export const ToolDock = memo(function ToolDock({ tool, isCompact, onSelect }: ToolDockProps) {
    const translate = useTranslate();
    const { isWide } = useWindowSizeClass();
    const picker = (
        <View style={isCompact ? styles.scrolling : styles.fitted}>
            <ToolPicker
                label={translate('structure.tools')}
                tools={TOOLS.map((value) => ({
                    value,
                    label: translate(`structure.tool.${value}`),
                    icon: TOOL_ICONS[value],
                }))}
                columnCount={isCompact || isWide ? TOOLS.length : TOOLS.length / 2}
                value={tool}
                onSelect={onSelect}
            />
        </View>
    );

    return <ActionBar>{isCompact ? <ScrollView horizontal>{picker}</ScrollView> : picker}</ActionBar>;
});

const styles = StyleSheet.create({
    scrolling: { width: TOOLS.length * COMPACT_TOOL_WIDTH },
    fitted: { flex: 1 },
});
