import { useCallback, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { parseCellField } from '@/core/mod/structure/cellField';
import type { Floor } from '@/core/mod/structure/structureSchema';
import { EMPTY_TILES } from '@/core/structure/tiles';
import type { Tool } from '@/core/structure/tools';

import { EMPTY_VIEW, PlanCamera } from './PlanCamera';

export type PlanControls = ReturnType<typeof usePlanControls>;

/** The plan's camera, tool and selection, which their owner keeps while the 3D view is shown. */
export function usePlanControls(floors: Floor[], highlightedField: string) {
    const isBlank = floors.every(({ tiles }) => tiles === EMPTY_TILES);
    const view = useSharedValue(EMPTY_VIEW);
    const [camera] = useState(() => new PlanCamera((nextView) => view.set(nextView)));
    const [tool, setTool] = useState<Tool>(isBlank ? 'room' : 'select');
    const [selection, setSelection] = useState(parseCellField(highlightedField));

    const selectTool = useCallback((nextTool: Tool) => {
        setTool(nextTool);
        setSelection(undefined);
    }, []);

    return { isBlank, view, camera, tool, selectTool, selection, setSelection };
}
