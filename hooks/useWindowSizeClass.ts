import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** Tells whether the window is small enough to need a compact layout. */
export function useWindowSizeClass(): { isNarrow: boolean; isShort: boolean } {
    const { width, height } = useWindowDimensions();
    return { isNarrow: width < MIN_REGULAR_WIDTH, isShort: height < MIN_REGULAR_HEIGHT };
}
