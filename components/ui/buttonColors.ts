import { colors } from './theme';

export const BUTTON_COLORS = {
    primary: { backgroundColor: colors.primary, color: colors.text },
    secondary: { backgroundColor: colors.control, color: colors.text },
    raised: { backgroundColor: colors.surfaceRaised, color: colors.text },
    play: { backgroundColor: colors.play, color: colors.onPlay },
    danger: { backgroundColor: colors.dangerFill, color: colors.text },
    overlay: { backgroundColor: colors.overlay, color: colors.text },
    plain: { backgroundColor: 'transparent', color: colors.text },
    muted: { backgroundColor: 'transparent', color: colors.textMuted },
    link: { backgroundColor: 'transparent', color: colors.link },
};

export type ButtonVariant = keyof typeof BUTTON_COLORS;
