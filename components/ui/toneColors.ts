import { colors } from './theme';

export const TONE_COLORS = {
    neutral: { backgroundColor: colors.control, color: colors.text },
    info: { backgroundColor: colors.primaryTint, color: colors.link },
    success: { backgroundColor: colors.successTint, color: colors.success },
    warning: { backgroundColor: colors.warningTint, color: colors.warning },
    error: { backgroundColor: colors.dangerTint, color: colors.danger },
};

export type Tone = keyof typeof TONE_COLORS;
