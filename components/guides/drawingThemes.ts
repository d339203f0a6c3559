import { colors, radii } from '@/components/ui/theme';

import type { Drawing, DrawnControl } from './guide';

type ControlColors = { backgroundColor: string; edgeColor: string; color: string };

export type DrawingTheme = {
    backgroundColor: string;
    borderRadius: number;
    header: { backgroundColor: string; color: string };
    control: ControlColors;
    target: ControlColors;
};

/** Each theme looks different, so that a drawing shows at a glance in which app its step happens. */
export const DRAWING_THEMES: Record<Drawing['theme'], DrawingTheme> = {
    app: {
        backgroundColor: colors.background,
        borderRadius: radii.small,
        header: { backgroundColor: colors.primaryTint, color: colors.text },
        control: { backgroundColor: colors.surfaceRaised, edgeColor: colors.surfaceRaised, color: colors.text },
        target: { backgroundColor: colors.primary, edgeColor: colors.primary, color: colors.text },
    },
    game: {
        backgroundColor: '#3B3F45',
        borderRadius: 0,
        header: { backgroundColor: '#23262A', color: colors.text },
        control: { backgroundColor: '#D3D6DB', edgeColor: '#7C828A', color: colors.background },
        target: { backgroundColor: '#2F7D32', edgeColor: '#1B4D1E', color: colors.text },
    },
    system: {
        backgroundColor: '#DDE3EE',
        borderRadius: radii.large,
        header: { backgroundColor: '#F4F6FA', color: colors.background },
        control: { backgroundColor: '#FFFFFF', edgeColor: '#FFFFFF', color: colors.background },
        target: { backgroundColor: colors.primaryTint, edgeColor: colors.primaryTint, color: colors.text },
    },
};

export function getControlColors({ variant, isTarget }: DrawnControl, theme: DrawingTheme): ControlColors {
    if (variant === 'play') return { backgroundColor: colors.play, edgeColor: colors.play, color: colors.onPlay };
    if (variant === 'bare')
        return { backgroundColor: 'transparent', edgeColor: 'transparent', color: theme.header.color };
    return isTarget ? theme.target : theme.control;
}
