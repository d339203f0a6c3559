import { useEffect } from 'react';

import type { PaintDocument } from '@/core/paint/editor/PaintDocument';
import { useWriteSetting } from '@/hooks/mutations/useWriteSetting';
import { RECENT_COLORS_SETTING } from '@/storage/settings';

import { usePaintState } from './usePaintState';

/** Stores the document's recent colours, with which the next document starts. */
export function useSaveRecentColors(paintDocument: PaintDocument): void {
    const recentColors = usePaintState(paintDocument, (state) => state.recentColors);
    const { mutate: saveColors } = useWriteSetting(RECENT_COLORS_SETTING);

    useEffect(() => {
        if (recentColors.length > 0) saveColors(recentColors);
    }, [recentColors, saveColors]);
}
