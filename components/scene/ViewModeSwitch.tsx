import Box from 'lucide-react-native/icons/box';
import Grid from 'lucide-react-native/icons/grid-3x3';
import { useWindowDimensions } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';

export type ViewMode = 'flat' | 'model';

type ViewModeSwitchProps = {
    label: string;
    options: { value: ViewMode; label: string }[];
    value: ViewMode;
    onChange: (viewMode: ViewMode) => void;
};

const VIEW_MODE_ICONS = { flat: Grid, model: Box };
const MIN_ICON_WINDOW_WIDTH = 380;

/** Switches between a 2D and a 3D view. On a narrow phone, or with large text, it omits its icons. */
export function ViewModeSwitch({ options, ...controlProps }: ViewModeSwitchProps) {
    const { width, fontScale } = useWindowDimensions();
    const hasIcons = width / fontScale >= MIN_ICON_WINDOW_WIDTH;

    return (
        <SegmentedControl
            options={options.map((option) => ({
                ...option,
                icon: hasIcons ? VIEW_MODE_ICONS[option.value] : undefined,
            }))}
            {...controlProps}
        />
    );
}
