import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

/** Returns the sizes of a picker's cards for the current window. */
export function useCardSizes(isCompact = false): { minCardWidth: number; pictureSize: number } {
    const { isNarrow, isWide } = useWindowSizeClass();
    if (isCompact) return isWide ? { minCardWidth: 104, pictureSize: 56 } : { minCardWidth: 88, pictureSize: 48 };
    if (isWide) return { minCardWidth: 156, pictureSize: 128 };
    return { minCardWidth: 120, pictureSize: isNarrow ? 72 : 88 };
}
