import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { BUTTON_COLORS } from '@/components/ui/buttonColors';
import { colors } from '@/components/ui/theme';
import { TONE_COLORS } from '@/components/ui/toneColors';

extend([a11yPlugin]);

const FILLED_BUTTON_COLORS = Object.values(BUTTON_COLORS).filter(
    ({ backgroundColor }) => backgroundColor !== 'transparent',
);
const MUTED_TEXT_COLORS = [
    colors.background,
    colors.surface,
    colors.surfaceRaised,
    colors.control,
    colors.primaryTint,
].map((backgroundColor) => ({ backgroundColor, color: colors.textMuted }));

it.each([...FILLED_BUTTON_COLORS, ...Object.values(TONE_COLORS), ...MUTED_TEXT_COLORS])(
    'has a contrast of at least 4.5 for $color on $backgroundColor',
    ({ color, backgroundColor }) => {
        expect(colord(color).contrast(backgroundColor)).toBeGreaterThanOrEqual(4.5);
    },
);
