import { accentColors } from '@/components/ui/theme';

/** By axis index. A handle in the 3D view and its stepper share a colour. */
export const AXIS_STYLES = [
    { name: 'x', color: accentColors.red },
    { name: 'y', color: accentColors.green },
    { name: 'z', color: accentColors.blue },
] as const;
