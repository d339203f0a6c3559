import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_WIDE_WIDTH = 600;
const MIN_REGULAR_HEIGHT = 700;

/** Tells whether the window needs a compact layout or has room for a tablet layout. */
export function useWindowSizeClass(): { isNarrow: boolean; isWide: boolean; isShort: boolean } {
    const { width, height } = useWindowDimensions();
    return {
        isNarrow: width < MIN_REGULAR_WIDTH,
        isWide: width >= MIN_WIDE_WIDTH,
        isShort: height < MIN_REGULAR_HEIGHT,
    };
}
