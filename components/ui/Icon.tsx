import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { colors, ICON_STROKE_WIDTH } from './theme';

export type IconSource = LucideIcon;

type IconProps = { source: IconSource; size?: number; color?: string };

export const Icon = memo(function Icon({ source: Source, size = 22, color = colors.text }: IconProps) {
    return <Source aria-hidden size={size} color={color} strokeWidth={ICON_STROKE_WIDTH} style={styles.icon} />;
});

const styles = StyleSheet.create({
    icon: { flexShrink: 0 },
});
